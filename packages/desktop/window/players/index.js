// The desktop's video and audio engines.
import { createAudioEngine } from './audio-engine.js'
import { createTranscoderClient } from './transcoder-client.js'
import { createVideoComponent } from './Video.jsx'

/**
 * @param {{ transcoderUrl: string }} options
 * @returns {Omit<import('@pleat/app/src/platform-interfaces.js').Players, 'Pdf'>}
 */
export function createMediaPlayers({ transcoderUrl }) {
  const transcoder = createTranscoderClient(transcoderUrl)
  return { Video: createVideoComponent(transcoder), audio: createAudioEngine(transcoder) }
}
