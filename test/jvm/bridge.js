// Runs the modules' Kotlin classes in a JVM, and exposes them with the native modules' API.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'

const CLASS_PATH = ['target/classes', 'target/dependency/*'].join(path.delimiter)

const encodeValue = (value) =>
  value instanceof Uint8Array ? { base64: Buffer.from(value).toString('base64') } : value
const decodeValue = (value) =>
  typeof value?.base64 === 'string' ? new Uint8Array(Buffer.from(value.base64, 'base64')) : value

/** Requires the Maven build that `npm run test:jvm` runs first. */
export function startBridge() {
  const jvm = spawn('java', ['-XX:TieredStopAtLevel=1', '-cp', CLASS_PATH, 'BridgeKt'], {
    cwd: import.meta.dirname,
    stdio: ['pipe', 'pipe', 'inherit'],
  })
  const pendingCalls = new Map()
  let lastCallId = 0

  createInterface({ input: jvm.stdout }).on('line', (line) => {
    const { id, result, error } = JSON.parse(line)
    const { resolve, reject } = pendingCalls.get(id)
    pendingCalls.delete(id)
    if (error) reject(Object.assign(new Error(error.message), { code: error.code }))
    else resolve(decodeValue(result))
  })

  function callMethod(module, method, args) {
    return new Promise((resolve, reject) => {
      lastCallId += 1
      pendingCalls.set(lastCallId, { resolve, reject })
      const call = { id: lastCallId, module, method, args: args.map(encodeValue) }
      jvm.stdin.write(`${JSON.stringify(call)}\n`)
    })
  }

  function createModule(module, methods) {
    const createMethod = (method) => [method, (...args) => callMethod(module, method, args)]
    return Object.fromEntries(methods.map(createMethod))
  }

  return {
    smbModule: createModule('smb', ['connect', 'list', 'stat', 'readRange', 'close', 'probeHost']),
    loopbackModule: createModule('loopback', [
      'listen',
      'accept',
      'read',
      'write',
      'closeConnection',
      'closeListener',
    ]),
    async stop() {
      // Unlike end(), destroy() discards the close calls that are still on their way.
      jvm.stdin.destroy()
      await once(jvm, 'exit')
    },
  }
}
