// Creates core's services in dependency order. Each factory receives the services created so far.
import { createCrawler } from './crawl/crawler.js'
import { createDownloadStore } from './downloads/download-store.js'
import { createDownloads } from './downloads/downloads.js'
import { createEvents } from './events.js'
import { createFavorites } from './favorites.js'
import { createFolderPrefs } from './folders/folder-prefs.js'
import { createFolders } from './folders/folders.js'
import { createListingStore } from './folders/listing-store.js'
import { createHistory } from './history.js'
import { createAnnotations } from './items/annotations.js'
import { createDurations } from './items/durations.js'
import { createItemOpener } from './items/item-opener.js'
import { createItemStore } from './items/item-store.js'
import { createPdfLayouts } from './items/pdf-layouts.js'
import { createImages } from './pictures/images.js'
import { createVideoFrames } from './pictures/video-frames.js'
import { createFileRoutes } from './proxy/file-routes.js'
import { createPictureRoutes } from './proxy/picture-routes.js'
import { startProxy } from './proxy/proxy.js'
import { loadRootRegistry } from './roots/root-registry.js'
import { createRoots } from './roots/roots.js'
import { createSearch } from './search.js'
import { loadSettings } from './settings.js'
import { prepareDatabase } from './storage/database.js'
import { createMediaStreams } from './stream/media-streams.js'
import { createSources } from './stream/sources.js'
import { createSubtitles } from './subtitles/subtitles.js'
import { createTags } from './tags/tags.js'
import { createTaskQueue } from './task-queue.js'
import { createPdfJobs } from './thumbnails/pdf-jobs.js'
import { createThumbnailCache } from './thumbnails/thumbnail-cache.js'
import { createThumbnails } from './thumbnails/thumbnails.js'

export async function createServices(drivers, { isHandheld }) {
  const services = { drivers, isHandheld, events: createEvents() }
  services.db = await prepareDatabase(drivers.db)
  services.settings = await loadSettings(services)
  services.rootRegistry = await loadRootRegistry(services)
  services.proxy = await startProxy(drivers)
  services.urls = services.proxy.urls

  // Browsing and search
  services.itemStore = createItemStore(services)
  services.annotations = createAnnotations(services)
  services.listingStore = createListingStore(services)
  services.crawler = createCrawler(services)
  services.folders = createFolders(services)
  services.folderPrefs = createFolderPrefs(services)
  services.search = createSearch(services)

  // File contents
  services.downloadStore = createDownloadStore(services)
  services.sources = createSources(services)
  services.mediaStreams = createMediaStreams(services)
  services.downloads = createDownloads(services)
  services.subtitles = createSubtitles(services)

  // Pictures and tags
  services.durations = createDurations(services)
  services.enqueueDecode = createTaskQueue(drivers.pictures.concurrency)
  services.images = createImages(services)
  services.videoFrames = createVideoFrames(services)
  services.pdfJobs = createPdfJobs(services)
  services.thumbnailCache = createThumbnailCache(services)
  services.tags = createTags(services)
  services.thumbnails = createThumbnails(services)

  // User data
  services.favorites = createFavorites(services)
  services.history = createHistory(services)
  services.pdfLayouts = createPdfLayouts(services)
  services.itemOpener = createItemOpener(services)
  services.roots = createRoots(services)

  services.proxy.addRoutes({ ...createFileRoutes(services), ...createPictureRoutes(services) })
  return services
}
