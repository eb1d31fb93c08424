// The window's client for the host's transcoder.
import { PleatError } from '@pleat/core/drivers'
import { decodePackets } from '../../host/ffmpeg/protocol.js'

const deserializeError = ({ code, message }) => new PleatError(code, message)

/** @param {string} transcoderUrl */
export function createTranscoderClient(transcoderUrl) {
  async function postRequest(path, request, signal) {
    const body = JSON.stringify(request)
    const response = await fetch(`${transcoderUrl}${path}`, { method: 'POST', body, signal })
    if (!response.ok) throw new Error(`POST ${path} failed with status ${response.status}`)
    return response
  }

  return {
    /** @returns {Promise<import('../../host/ffmpeg/protocol.js').MediaInfo>} */
    async probeMedia(url, signal) {
      const response = await postRequest('/probe', { url }, signal)
      const { info, error } = await response.json()
      if (error) throw deserializeError(error)
      return info
    },

    /**
     * Yields 'media' and 'cues' packets. Completes only at the end of the file.
     *
     * @param {import('../../host/ffmpeg/protocol.js').StreamRequest} request
     */
    async *streamMedia(request, signal) {
      const response = await postRequest('/stream', request, signal)
      for await (const packet of decodePackets(response.body)) {
        if (packet.type !== 'end') yield packet
        else if (packet.error) throw deserializeError(packet.error)
        else return
      }
      throw new Error("The stream closed without an 'end' packet")
    },
  }
}
