// The page layout saved for each PDF.
import { z } from 'zod'
import { parseInput } from '../validation.js'
import { writeUserData } from './snapshots.js'

const DEFAULT_LAYOUT = { spread: false, coverAlone: false, rightToLeft: false }

const patchSchema = z
  .object({ spread: z.boolean(), coverAlone: z.boolean(), rightToLeft: z.boolean() })
  .partial()

export function createPdfLayouts({ db, itemStore }) {
  /** @returns {Promise<import('../records.js').PdfLayout>} */
  async function loadPdfLayout(itemId) {
    const [row] = await db.query('SELECT json FROM pdf_layouts WHERE itemId = ?', [itemId])
    return { ...DEFAULT_LAYOUT, ...(row && JSON.parse(row.json)) }
  }

  async function setPdfLayout(itemId, patch) {
    const json = JSON.stringify(parseInput(patchSchema, patch))
    await writeUserData(db, await itemStore.getItem(itemId), (query) =>
      query(
        `INSERT INTO pdf_layouts (itemId, json) VALUES (?, ?)
         ON CONFLICT (itemId) DO UPDATE SET json = json_patch(json, excluded.json)`,
        [itemId, json],
      ),
    )
  }

  return { loadPdfLayout, setPdfLayout }
}
