// A child process for faults.test.js. It downloads, crawls and sets favorites until it is killed,
// and sends the id of each favorite to its parent after the library has acknowledged the write.
import { once } from 'node:events'
import { setImmediate as flushTasks } from 'node:timers/promises'
import { createMemorySecrets } from '../../packages/desktop/host/drivers/secrets.js'
import { openLibrary } from '../../packages/desktop/host/library.js'
import { waitUntil } from '../support/wait-until.js'

const [{ dataDir, root, password, downloadId, favoriteIds }] = await once(process, 'message')
const secrets = createMemorySecrets()
await secrets.set(root.passwordRef, password)
const library = await openLibrary({ dataDir, secrets })

await library.startDownload(downloadId)
await waitUntil(async () => (await library.listDownloads())[0].bytesDone > 0)
library.indexRoot(root.id)
for (const itemId of favoriteIds) {
  await library.setFavorite(itemId, true)
  process.send(itemId)
  await flushTasks()
}
