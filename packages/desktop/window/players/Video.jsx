// The video surface: a <video> element whose ref is a VideoEngine.
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react'
import { createMediaPlayer } from './media-player.js'

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  pointerEvents: 'none',
}

export function createVideoComponent(transcoder) {
  /** @param {import('@pleat/app/src/platform-interfaces.js').VideoProps} props */
  return function Video({ ref, onEvent }) {
    const elementRef = useRef(null)
    const playerRef = useRef(null)
    const handleEvent = useEffectEvent(onEvent)

    useLayoutEffect(() => {
      const player = createMediaPlayer({
        element: elementRef.current,
        transcoder,
        onEvent: (event) => handleEvent(event),
      })
      playerRef.current = player
      return player.stop
    }, [])
    useImperativeHandle(ref, () => playerRef.current, [])

    return <video ref={elementRef} style={VIDEO_STYLE} aria-hidden />
  }
}
