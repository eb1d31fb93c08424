// Resolves an image's URL, and records the image in history while it is the current one.
import { useEffect, useState } from 'react'
import { useLibrary } from '../../hooks/platform.js'

/** @returns {{ imageUrl: string | null, openError: Error | null }} */
export function useImageSource({ itemId, isCurrent, canLoad, loadDelayMs }) {
  const library = useLibrary()
  const [imageUrl, setImageUrl] = useState(null)
  const [openError, setOpenError] = useState(null)

  useEffect(() => {
    if (!canLoad) return
    const resolveUrl = async () => {
      try {
        const [urls] = isCurrent
          ? [await library.openItem(itemId)]
          : await library.getMediaUrls([itemId])
        setImageUrl(urls.imageUrl)
        setOpenError(null)
      } catch (error) {
        setOpenError(error)
      }
    }
    const timer = setTimeout(resolveUrl, loadDelayMs)
    return () => clearTimeout(timer)
  }, [library, itemId, isCurrent, canLoad, loadDelayMs])

  return { imageUrl, openError }
}
