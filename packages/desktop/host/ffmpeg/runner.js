// Spawns ffmpeg and ffprobe with restricted input, and guarantees that each process is terminated.
import { spawn } from 'node:child_process'
import { createCancelledError } from '@pleat/core/cancellation'
import { PleatError } from '@pleat/core/drivers'
import { findProgram } from '../programs.js'
import { startSourceRelay } from './source-relay.js'

// FFmpeg detects formats by content. Playlist demuxers (hls, dash, concat, sdp) open other URLs,
// so only self-contained formats are allowed.
const ALLOWED_FORMATS = [
  'matroska,mov,avi,asf,flv,mpegts,mpeg,mpegvideo,ogg,rm,mxf,dv,wtv,h264,hevc,m4v',
  'mp3,aac,flac,wav,w64,aiff,caf,au,ape,wv,tta,tak,mpc,mpc8,dsf,iff,amr,ac3,eac3,dts,truehd',
].join(',')

const INPUT_ARGUMENTS = [
  ['-hide_banner'],
  ['-format_whitelist', ALLOWED_FORMATS],
  ['-protocol_whitelist', 'http,tcp'],
  // The relay ends each response early; FFmpeg then requests the next range without a delay.
  ['-reconnect', '1', '-reconnect_delay_max', '0'],
].flat()

const MAX_LOG_LENGTH = 256 * 1024

export const createBadFileError = (cause) =>
  new PleatError('bad-file', 'This file is damaged or is not a video or audio file.', { cause })

// Names are case-insensitive on Windows, where a user's HTTP_PROXY would override the relay's.
const getEnvWithoutProxySettings = () =>
  Object.fromEntries(Object.entries(process.env).filter(([name]) => !/_proxy$/i.test(name)))

/** Distinguishes an FFmpeg build that rejects the arguments from a file that it cannot read. */
function createExitError(log) {
  const cause = new Error(log)
  if (!/Unrecognized option '|Unknown encoder '/.test(log)) return createBadFileError(cause)
  const message = 'This needs FFmpeg 5.1 or newer, with libx264. Update it, then reopen Pleat.'
  return new PleatError('missing-program', message, { cause })
}

/**
 * @typedef {{ ffmpeg: string | null, ffprobe: string | null }} ProgramPaths Null if not installed.
 *
 * @typedef {object} RunOptions
 * @property {string} url The only input.
 * @property {string[]} inputArguments
 * @property {string[]} outputArguments
 * @property {AbortSignal} signal Kills the process.
 *
 * @typedef {object} Run
 * @property {import('node:stream').Readable} stdout
 * @property {import('node:stream').Readable} secondaryOutput The output named "pipe:3".
 * @property {Promise<{ error: PleatError | null, log: string }>} result
 *   Resolves once the process has exited and its outputs have closed. Never rejects.
 */

/** @param {ProgramPaths} [programPaths] */
export function createFfmpegRunner(
  programPaths = { ffmpeg: findProgram('ffmpeg'), ffprobe: findProgram('ffprobe') },
) {
  const isInstalled = Boolean(programPaths.ffmpeg && programPaths.ffprobe)
  const activeRuns = new Set()
  let isClosed = false

  /** @type {(program: 'ffmpeg' | 'ffprobe', options: RunOptions) => Promise<Run>} */
  async function startRun(program, { url, inputArguments, outputArguments, signal }) {
    if (!isInstalled) {
      throw new PleatError('missing-program', 'This needs FFmpeg. Install it, then reopen Pleat.')
    }
    const relay = await startSourceRelay(url, killProcess)
    if (signal.aborted || isClosed) {
      await relay.close()
      throw createCancelledError()
    }

    const child = spawn(
      programPaths[program],
      [...INPUT_ARGUMENTS, ...inputArguments, '-i', relay.url, ...outputArguments],
      {
        stdio: ['ignore', 'pipe', 'pipe', 'pipe'],
        env: { ...getEnvWithoutProxySettings(), ...relay.env },
        windowsHide: true,
      },
    )
    const [, stdout, stderr, secondaryOutput] = child.stdio
    let error = null
    let log = ''

    function killProcess(reason) {
      error ??= reason
      // FFmpeg ignores SIGTERM while it is blocked on a pipe or a socket.
      child.kill('SIGKILL')
    }

    function cancelRun() {
      killProcess(createCancelledError())
      // Unread output would delay the 'close' event indefinitely.
      stdout.destroy()
    }

    async function waitForExit() {
      const exitCode = await new Promise((resolve) => child.once('close', resolve))
      signal.removeEventListener('abort', cancelRun)
      if (exitCode !== 0) error ??= createExitError(log)
      const outcome = { error, log }
      await relay.close()
      activeRuns.delete(run)
      return outcome
    }

    signal.addEventListener('abort', cancelRun)
    child.on('error', (cause) => {
      error ??= new PleatError('missing-program', 'FFmpeg could not be started.', { cause })
    })
    stderr.setEncoding('utf8').on('data', (text) => {
      if (log.length < MAX_LOG_LENGTH) log += text
    })

    const run = { stdout, secondaryOutput, result: waitForExit(), cancel: cancelRun }
    activeRuns.add(run)
    return run
  }

  return {
    isInstalled,
    startRun,

    /** Like `startRun`, but buffers stdout and rejects if the run fails. */
    async runToCompletion(program, options) {
      const run = await startRun(program, options)
      const chunks = []
      run.stdout.on('data', (chunk) => chunks.push(chunk))
      const { error, log } = await run.result
      if (error) throw error
      return { output: Buffer.concat(chunks), log }
    },

    async close() {
      isClosed = true
      const runs = [...activeRuns]
      for (const run of runs) run.cancel()
      await Promise.all(runs.map((run) => run.result))
    },
  }
}
