// A hidden PDF view that renders core's PDF thumbnails. It is mounted only while there are jobs.
import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { useLibrary, usePlayers } from '../../hooks/platform.js'
import { showErrorToast } from '../../toast.js'
import { startThumbnailRunner } from './thumbnail-runner.js'

export function PdfThumbnailRenderer() {
  const library = useLibrary()
  const { Pdf } = usePlayers()
  const [view, setView] = useState(null)
  const runnerRef = useRef(null)

  useEffect(() => {
    const runner = startThumbnailRunner({ library, onViewChange: setView, onError: showErrorToast })
    runnerRef.current = runner
    return runner.stop
  }, [library])

  if (!view) return null
  return (
    <View aria-hidden className="pointer-events-none absolute h-px w-px overflow-hidden">
      <Pdf
        key={view.key}
        thumbnailJob={view.job}
        onEvent={(event) => runnerRef.current.handlePdfEvent(event)}
      />
    </View>
  )
}
