// Starts and describes an item's download, for the item menu and the Image Viewer.
import { showErrorToast, showToast } from '../toast.js'

export const DOWNLOAD_STATE_LABELS = {
  queued: 'Waiting',
  running: 'Downloading',
  paused: 'Paused',
  failed: 'Failed',
  done: 'On this device',
}

export const startDownload = (library, item) =>
  library.startDownload(item.id).then(() => showToast('Added to Downloads'), showErrorToast)
