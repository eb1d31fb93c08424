// Builds the web export once for all workers.
import { ensureWebExport } from '../../packages/desktop/host/web-export.js'
import { requirePrograms } from '../support/programs.js'

export default async function prepareWebExport() {
  if (!requirePrograms('chromium').skip) await ensureWebExport()
}
