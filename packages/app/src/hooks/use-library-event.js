// Calls `listener` for each library event of one type while the component is mounted.
import { useEffect } from 'react'
import { useLibrary } from './platform.js'
import { useStableCallback } from './use-stable-callback.js'

export function useLibraryEvent(type, listener) {
  const library = useLibrary()
  const handleEvent = useStableCallback((event) => {
    if (event.type === type) listener(event)
  })
  useEffect(() => library.subscribe(handleEvent), [library, handleEvent])
}
