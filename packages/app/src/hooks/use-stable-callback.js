// Returns a function with a stable identity that calls the latest `callback`.
import { useCallback, useInsertionEffect, useRef } from 'react'

export function useStableCallback(callback) {
  const callbackRef = useRef(callback)
  useInsertionEffect(() => {
    callbackRef.current = callback
  })
  return useCallback((...args) => callbackRef.current(...args), [])
}
