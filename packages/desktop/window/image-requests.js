// Chromium keeps loading an <img> after its removal. Without this, the thumbnails of every tile that
// scrolled past would stay queued ahead of the visible ones.

function abortPendingImages(element) {
  for (const image of [element, ...element.querySelectorAll('img')]) {
    if (image.complete === false && !image.isConnected) image.removeAttribute('src')
  }
}

export function abortImageRequestsOnRemoval() {
  new MutationObserver((mutations) => {
    const removedNodes = mutations.flatMap((mutation) => [...mutation.removedNodes])
    removedNodes.filter((node) => node instanceof Element).forEach(abortPendingImages)
  }).observe(document.body, { childList: true, subtree: true })
}
