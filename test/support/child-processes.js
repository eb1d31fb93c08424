// Records the FFmpeg processes that this process spawns.
import { subscribe, unsubscribe } from 'node:diagnostics_channel'

const isFfmpeg = ({ spawnfile }) => /ff(mpeg|probe)(\.exe)?$/i.test(spawnfile)
const isRunning = ({ exitCode, signalCode }) => exitCode === null && signalCode === null

export function recordFfmpegProcesses() {
  const children = []
  const handleSpawn = (message) => children.push(message.process)
  subscribe('child_process', handleSpawn)

  return {
    listSpawned: () => children.filter(isFfmpeg),
    countRunning: () => children.filter(isFfmpeg).filter(isRunning).length,
    stop: () => unsubscribe('child_process', handleSpawn),
  }
}
