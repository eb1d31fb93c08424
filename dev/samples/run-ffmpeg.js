// Encodes a sample file with FFmpeg.
import { execFile } from 'node:child_process'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

/**
 * @param {object} options
 * @param {Record<string, ArrayBufferView | string>} options.inputFiles Contents by file name. They
 *   are written to FFmpeg's temporary working directory.
 * @param {Array} options.args Nested arrays are flattened.
 * @param {string} options.outputPath
 */
export async function runFfmpeg({ inputFiles, args, outputPath }) {
  const cwd = await mkdtemp(path.join(tmpdir(), 'pleat-samples-'))
  try {
    for (const [name, content] of Object.entries(inputFiles)) {
      await writeFile(path.join(cwd, name), content)
    }
    await mkdir(path.dirname(outputPath), { recursive: true })
    // bitexact omits random IDs, so that regenerating an unchanged sample produces no diff.
    const allArgs = ['-v', 'error', ...args.flat(Infinity), '-fflags', '+bitexact', outputPath]
    await promisify(execFile)('ffmpeg', allArgs, { cwd })
  } finally {
    await rm(cwd, { recursive: true })
  }
}
