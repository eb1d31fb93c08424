// Runs the Chromium process that displays the window.
import { spawn } from 'node:child_process'
import { addAbortListener, once } from 'node:events'
import { rm } from 'node:fs/promises'
import { PleatError } from '@pleat/core/drivers'
import { createProfileDirectory, getChromiumArgs } from './chromium-config.js'
import { findProgram } from './programs.js'

const MAX_ERROR_OUTPUT_LENGTH = 4096

function createExitError(errorOutput, exitStatus) {
  const createError = (message) => new PleatError('failed', message)
  if (errorOutput.includes('as root')) {
    return createError(
      'Chromium’s sandbox does not run as root. Use an ordinary user, or: npm start -- --no-sandbox',
    )
  }
  if (/\$DISPLAY|Wayland display/.test(errorOutput)) {
    return createError('There is no display to open Pleat’s window on.')
  }
  const lastLine = errorOutput.trim().split('\n').at(-1)
  return createError(`Chromium stopped unexpectedly (${exitStatus}): ${lastLine}`)
}

/** On macOS, Chromium keeps running without windows, so its pages are tracked over DevTools. */
function watchForLastPageClose({ commandPipe, eventPipe }, onLastPageClose) {
  const pageIds = new Set()
  let partialMessage = ''

  function handleEvent({ method, params }) {
    if (method === 'Target.targetCreated' && params.targetInfo.type === 'page') {
      pageIds.add(params.targetInfo.targetId)
    } else if (method === 'Target.targetDestroyed' && pageIds.has(params.targetId)) {
      pageIds.delete(params.targetId)
      if (pageIds.size === 0) onLastPageClose()
    }
  }

  // Messages are NUL-terminated JSON.
  eventPipe.setEncoding('utf8').on('data', (chunk) => {
    const messages = (partialMessage + chunk).split('\0')
    partialMessage = messages.pop()
    for (const message of messages) handleEvent(JSON.parse(message))
  })
  const command = { id: 1, method: 'Target.setDiscoverTargets', params: { discover: true } }
  commandPipe.write(`${JSON.stringify(command)}\0`)
}

async function runChromium(executablePath, args, signal) {
  // Chromium exits when its DevTools pipe closes, so it cannot outlive even a killed host.
  const chromium = spawn(executablePath, [...args, '--remote-debugging-pipe'], {
    stdio: ['ignore', 'ignore', 'pipe', 'pipe', 'pipe'],
  })
  const [, , stderr, commandPipe, eventPipe] = chromium.stdio
  let errorOutput = ''
  stderr.on('data', (chunk) => {
    errorOutput = (errorOutput + chunk).slice(-MAX_ERROR_OUTPUT_LENGTH)
  })

  const quitChromium = () => commandPipe.destroy()
  commandPipe.on('error', quitChromium)
  addAbortListener(signal, quitChromium)
  watchForLastPageClose({ commandPipe, eventPipe }, quitChromium)

  const [exitCode, exitSignal] = await once(chromium, 'close')
  if (exitCode !== 0 && !signal.aborted) throw createExitError(errorOutput, exitCode ?? exitSignal)
}

/**
 * Resolves when Chromium has exited, after the user closes the window or `signal` aborts.
 *
 * @param {{ url: string, extraFlags: string[], signal: AbortSignal }} options
 */
export async function runAppWindow({ url, extraFlags, signal }) {
  const executablePath = findProgram('chromium')
  if (!executablePath) {
    const message = 'Chromium was not found. Install it, or set PLEAT_CHROMIUM to its path.'
    throw new PleatError('missing-program', message)
  }

  const profileDirectory = await createProfileDirectory()
  const args = [...getChromiumArgs({ url, profileDirectory }), ...extraFlags]
  try {
    await runChromium(executablePath, args, signal)
  } finally {
    await rm(profileDirectory, { recursive: true, force: true, maxRetries: 5 })
  }
}
