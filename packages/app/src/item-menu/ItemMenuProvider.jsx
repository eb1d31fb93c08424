// Mounts the one item menu, and provides the function that opens it.
import { useCallback, useState } from 'react'
import { Keyboard } from 'react-native'
import { ItemMenuContext } from '../hooks/use-item-menu.js'
import { ItemSheet } from './ItemSheet.jsx'

export function ItemMenuProvider({ children }) {
  const [request, setRequest] = useState(null)
  const showItemMenu = useCallback((item, options) => {
    Keyboard.dismiss()
    setRequest({ item, ...options })
  }, [])

  return (
    <ItemMenuContext value={showItemMenu}>
      {children}
      {request && (
        <ItemSheet
          {...request}
          onPageChange={(page) => setRequest({ ...request, page })}
          onClose={() => setRequest(null)}
        />
      )}
    </ItemMenuContext>
  )
}
