// Returns `value` once it has been unchanged for `delayMs`, and the previous value until then.
import { useEffect, useState } from 'react'

export function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value)
  useEffect(() => {
    if (value === debouncedValue) return
    const timer = setTimeout(() => setDebouncedValue(value), delayMs)
    return () => clearTimeout(timer)
  }, [value, debouncedValue, delayMs])
  return debouncedValue
}
