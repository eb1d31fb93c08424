// Inspects the processes that a test has started, through Linux's /proc.
import { readFileSync, readdirSync, readlinkSync } from 'node:fs'
import { waitUntil } from './wait-until.js'

const TCP_STATE_LISTEN = '0A'

export const NON_LINUX_SKIP_REASON = process.platform !== 'linux' && 'Requires Linux'

/** Returns `fallback` if the process or file descriptor no longer exists. */
function readProcEntry(read, fallback) {
  try {
    return read()
  } catch (error) {
    if (error.code === 'ENOENT' || error.code === 'ESRCH') return fallback
    throw error
  }
}

function readStatusField(pid, name) {
  const status = readProcEntry(() => readFileSync(`/proc/${pid}/status`, 'utf8'), '')
  return status.match(new RegExp(`^${name}:\\s+(\\S+)`, 'm'))?.[1]
}

export const readCommandLine = (pid) =>
  readProcEntry(() => readFileSync(`/proc/${pid}/cmdline`, 'utf8'), '')

/** A zombie has exited, although its parent has not yet reaped it. */
const isRunning = (pid) => ![undefined, 'Z'].includes(readStatusField(pid, 'State'))

export const waitForProcessesToExit = (pids) => waitUntil(() => !pids.some(isRunning))

/** @returns {number[]} `rootPid` and all of its descendants. */
export function listProcessTree(rootPid) {
  const processes = readdirSync('/proc')
    .filter((name) => /^\d+$/.test(name))
    .map((name) => ({ pid: Number(name), parentPid: Number(readStatusField(name, 'PPid')) }))
  const listSubtree = (pid) => [
    pid,
    ...processes
      .filter(({ parentPid }) => parentPid === pid)
      .flatMap((child) => listSubtree(child.pid)),
  ]
  return listSubtree(rootPid)
}

/** @returns {string[]} The distinct addresses that the processes' TCP servers are bound to. */
export function listListeningAddresses(pids) {
  const descriptorTargets = pids.flatMap((pid) =>
    readProcEntry(() => readdirSync(`/proc/${pid}/fd`), []).map((descriptor) =>
      readProcEntry(() => readlinkSync(`/proc/${pid}/fd/${descriptor}`), ''),
    ),
  )
  const rows = ['tcp', 'tcp6'].flatMap((table) =>
    readProcEntry(() => readFileSync(`/proc/net/${table}`, 'utf8'), '').split('\n'),
  )

  const addresses = new Set()
  for (const row of rows) {
    const { 1: localAddress, 3: state, 9: inode } = row.trim().split(/\s+/)
    if (state !== TCP_STATE_LISTEN || !descriptorTargets.includes(`socket:[${inode}]`)) continue
    // The address is little-endian hexadecimal.
    addresses.add(Buffer.from(localAddress.split(':')[0], 'hex').reverse().join('.'))
  }
  return [...addresses]
}
