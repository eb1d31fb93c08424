// Writes the data of the License notices screen. It runs after every install, and Git ignores
// its output, so the notices always describe the installed dependencies.
import { writeFileSync } from 'node:fs'
import { listProductionPackages } from './dependencies.js'
import { createNoticeData } from './notices.js'

const OUTPUT_URL = new URL('../src/screens/licenses/notices.json', import.meta.url)

writeFileSync(OUTPUT_URL, JSON.stringify(createNoticeData(listProductionPackages())))
