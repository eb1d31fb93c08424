// The HTTP endpoints through which the window probes and converts media. See protocol.js.
import { z } from 'zod'
import { identifyCodecs } from './codec-identifier.js'
import { probeMedia } from './probe.js'
import { encodePacket } from './protocol.js'
import { createFfmpegRunner } from './runner.js'
import { streamMedia } from './stream.js'

const RESPONSE_HEADERS = {
  'access-control-allow-origin': '*',
  // Chromium also applies back-pressure to a fetch only if the response is not cacheable.
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
}

const nonNegativeInteger = z.int().nonnegative()
const trackSchema = z.object({ index: nonNegativeInteger, isCopied: z.boolean() }).nullable()
const probeRequestSchema = z.object({ url: z.string() })
const streamRequestSchema = probeRequestSchema.extend({
  startMs: nonNegativeInteger,
  hasKeyframeIndex: z.boolean(),
  video: trackSchema,
  audio: trackSchema,
  subtitleIndex: nonNegativeInteger.nullable(),
})

const serializeError = ({ code = 'failed', message }) => ({ code, message })

const createErrorResponse = (status) => ({ status, headers: RESPONSE_HEADERS })

const createResponse = (contentType, body) => ({
  status: 200,
  headers: { ...RESPONSE_HEADERS, 'content-type': contentType },
  body,
})

/** Returns null if `body` is not JSON or does not match `schema`. */
function parseBody(body, schema) {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(body)))
  } catch {
    return null
  }
}

/**
 * @param {object} options
 * @param {(url: string) => Promise<boolean>} options.isMediaUrl Any other URL is rejected.
 * @param {import('./runner.js').ProgramPaths} [options.programPaths]
 */
export function createTranscoder({ isMediaUrl, programPaths }) {
  const runner = createFfmpegRunner(programPaths)

  async function handleProbe({ url }, signal) {
    const probe = runner.isInstalled ? probeMedia(runner, url, signal) : identifyCodecs(url, signal)
    const result = await probe.then(
      (info) => ({ info }),
      (error) => ({ error: serializeError(error) }),
    )
    return createResponse('application/json', Buffer.from(JSON.stringify(result)))
  }

  async function* encodeStream(request, signal) {
    let error = null
    try {
      for await (const packet of streamMedia(runner, request, signal)) yield encodePacket(packet)
    } catch (cause) {
      error = serializeError(cause)
    }
    yield encodePacket({ type: 'end', error })
  }

  const handleStream = (request, signal) =>
    createResponse('application/octet-stream', encodeStream(request, signal))

  const routes = new Map([
    ['POST /probe', { schema: probeRequestSchema, handler: handleProbe }],
    ['POST /stream', { schema: streamRequestSchema, handler: handleStream }],
  ])

  return {
    /** @param {import('@pleat/core/drivers').HttpRequest} httpRequest */
    async handleRequest({ method, url, body, signal }) {
      const route = routes.get(`${method} ${url}`)
      if (!route) return createErrorResponse(404)
      const request = parseBody(body, route.schema)
      if (!request) return createErrorResponse(400)
      if (!(await isMediaUrl(request.url))) return createErrorResponse(403)
      return route.handler(request, signal)
    },

    /** Resolves once every FFmpeg process has exited. */
    close: runner.close,
  }
}
