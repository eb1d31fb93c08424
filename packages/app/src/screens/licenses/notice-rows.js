// Loads the notices that licenses/generate.js writes, as rows of the License notices screen.

/**
 * @typedef {object} NoticeData
 * @property {Notice[]} lgpl
 * @property {Notice[]} native
 * @property {Notice[]} packages
 * @property {string[]} paragraphs
 *
 * @typedef {object} Notice
 * @property {string} name
 * @property {string} license
 * @property {number[]} paragraphIndexes Its text, as indexes into `paragraphs`.
 * @property {string} [version]
 * @property {string} [usage]
 * @property {string} [sourceUrl] Absent for an npm package.
 */

const SECTION_TITLES = {
  lgpl: 'Libraries under the LGPL',
  native: 'Other libraries and fonts',
  packages: 'npm packages',
}

/** A row is `{ heading }` or `{ notice }`, where the notice includes its `paragraphs`. */
export async function loadNoticeRows() {
  // A dynamic import keeps the data out of start-up.
  const { default: data } = await import('./notices.json')
  return Object.entries(SECTION_TITLES).flatMap(([section, title]) => [
    { heading: { title, detail: String(data[section].length) } },
    ...data[section].map(({ paragraphIndexes, ...notice }) => ({
      notice: { ...notice, paragraphs: paragraphIndexes.map((index) => data.paragraphs[index]) },
    })),
  ])
}
