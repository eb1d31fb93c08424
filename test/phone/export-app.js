// Exports the release bundles for Android and iOS, with source maps, to EXPORT_DIRECTORY.
import { availableParallelism } from 'node:os'
import { EXPORT_DIRECTORY, runExpoTool } from './expo-cli.js'

const exportArguments = ['export', '--source-maps', '--output-dir', EXPORT_DIRECTORY]
// Metro's default leaves cores idle.
exportArguments.push('--max-workers', String(availableParallelism()))
// The Hermes compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') exportArguments.push('--no-bytecode')

await runExpoTool('cli', exportArguments)
