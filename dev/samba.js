// A private smbd on loopback. It runs as root or as an ordinary user, and adds no system user.
import { execFile, spawn } from 'node:child_process'
import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import { mkdtemp, readFile, writeFile } from 'node:fs/promises'
import { createServer } from 'node:net'
import { userInfo } from 'node:os'
import { resolve } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'
import { probeHost } from '@pleat/desktop/host/drivers/probe-host.js'
import { findProgram } from '@pleat/desktop/host/programs.js'
import { SAMPLE_LOGIN } from './logins.js'
import { formatSambaConfig } from './samba-config.js'

export { SUPPORTED_VARIANTS } from './samba-config.js'

// Below the ephemeral range, where the OS could assign the port to another socket before smbd binds.
const MIN_PORT = 20_000
const MAX_PORT = 32_000
const START_TIMEOUT_MS = 30_000
const POLL_INTERVAL_MS = 20

// Reads the server's process group ID from stdin. Stdin closes when the parent exits, even on
// SIGKILL; the script then kills that group and removes the state directory.
const WATCHDOG_SCRIPT = `
  while read line; do group=$line; done
  [ -n "$group" ] && kill -s KILL -- "-$group"
  rm -rf "$1"`

/**
 * @typedef {object} Samba
 * @property {object} fields The argument for `addRoot`.
 * @property {import('@pleat/core/drivers').SmbTarget} target The argument for `connect`.
 * @property {number} port
 * @property {() => Promise<void>} kill SIGKILL: connections drop and the port closes.
 * @property {() => Promise<void>} restart On the same port, whether or not it is running.
 * @property {() => void} suspend SIGSTOP: connections stay open and get no response.
 * @property {() => void} resume SIGCONT.
 * @property {(password: string) => Promise<void>} setPassword Open sessions stay valid.
 * @property {() => Promise<number>} countAuthFailures
 * @property {() => Promise<void>} stop Kills the server and removes its state.
 */

/**
 * @param {object} options
 * @param {string} options.directory The directory to share, read-only.
 * @param {string} [options.variant] A variant name from samba-config.js.
 * @param {'127.0.0.1' | '::1'} [options.host]
 * @param {number} [options.port] Defaults to a free port.
 * @param {string} [options.share]
 * @param {string} [options.username]
 * @param {string} [options.password]
 * @param {boolean} [options.isUnprivileged] Under root, accesses files as "nobody" so that file
 *   modes apply. `directory` and its ancestors must then be world-readable.
 * @param {Record<string, string | number>} [options.settings] Additional [global] settings.
 * @returns {Promise<Samba>}
 */
export async function startSamba({
  directory,
  variant = 'default',
  host = '127.0.0.1',
  port,
  share = 'media',
  username = SAMPLE_LOGIN.username,
  password = SAMPLE_LOGIN.password,
  isUnprivileged = false,
  settings,
}) {
  const [smbd, pdbedit] = ['smbd', 'pdbedit'].map((name) => findProgram(name))
  if (!smbd || !pdbedit) throw new Error('Samba is not installed: smbd or pdbedit is missing')
  port ??= await findFreePort(host)
  const unixUser = isUnprivileged && process.getuid() === 0 ? 'nobody' : userInfo().username

  // It contains Unix sockets, whose paths are limited to about 100 bytes.
  const stateDirectory = await mkdtemp('/tmp/pleat-smbd-')
  const configFile = `${stateDirectory}/smb.conf`
  const watchdog = spawn('/bin/sh', ['-c', WATCHDOG_SCRIPT, 'smbd-watchdog', stateDirectory], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  })
  const watchdogExit = once(watchdog, 'exit')
  let server = null

  const readLog = () => readFile(`${stateDirectory}/log.smbd`, 'utf8')

  function sendSignal(signal) {
    if (server) process.kill(-server.pid, signal)
  }

  async function setPassword(newPassword) {
    const run = promisify(execFile)(pdbedit, ['-s', configFile, '-a', '-t', '-u', unixUser])
    run.child.stdin.end(`${newPassword}\n${newPassword}\n`)
    await run
  }

  async function startServer() {
    server = spawn(smbd, ['-F', '--no-process-group', '-s', configFile, '-l', stateDirectory], {
      detached: true,
      stdio: 'ignore',
    })
    watchdog.stdin.write(`${server.pid}\n`)
    server.once('exit', () => {
      server = null
      watchdog.stdin.write('\n')
    })
    const deadline = Date.now() + START_TIMEOUT_MS
    while (!(await probeHost(host, port))) {
      if (!server || Date.now() > deadline) {
        throw new Error(`smbd did not start on port ${port}:\n${await readLog()}`)
      }
      await sleep(POLL_INTERVAL_MS)
    }
  }

  async function killServer() {
    if (!server) return
    sendSignal('SIGKILL')
    await once(server, 'exit')
  }

  async function stopServer() {
    await killServer()
    watchdog.stdin.end()
    await watchdogExit
  }

  try {
    if (await probeHost(host, port)) throw new Error(`Port ${port} is already in use`)
    const config = { stateDirectory, host, port, share, variant, unixUser, settings }
    await writeFile(configFile, formatSambaConfig({ ...config, directory: resolve(directory) }))
    await writeFile(`${stateDirectory}/users.map`, `${unixUser} = "${username}"\n`)
    await writeFile(`${stateDirectory}/log.smbd`, '')
    await setPassword(password)
    await startServer()
  } catch (error) {
    await stopServer()
    throw error
  }

  const address = { kind: 'smb', host, port, share, username, password }
  return {
    fields: { ...address, basePath: '/', displayName: share },
    target: { ...address, domain: '' },
    port,
    kill: killServer,
    restart: () => killServer().then(startServer),
    suspend: () => sendSignal('SIGSTOP'),
    resume: () => sendSignal('SIGCONT'),
    setPassword,
    countAuthFailures: async () => (await readLog()).match(/^\s*Auth: \[/gm)?.length ?? 0,
    stop: stopServer,
  }
}

export async function findFreePort(host) {
  const port = randomInt(MIN_PORT, MAX_PORT)
  const server = createServer().listen(port, host)
  try {
    await once(server, 'listening')
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort(host)
    throw error
  }
  await once(server.close(), 'close')
  return port
}
