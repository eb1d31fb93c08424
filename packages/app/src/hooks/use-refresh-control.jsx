// Returns a pull-to-refresh control that spins until `refresh` resolves.
import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { colors } from '../theme.js'
import { showErrorToast } from '../toast.js'

export function useRefreshControl(refresh) {
  const [isRefreshing, setIsRefreshing] = useState(false)

  // RefreshControl retracts the spinner unless `refreshing` is set synchronously in `onRefresh`.
  const handleRefresh = () => {
    setIsRefreshing(true)
    refresh()
      .catch(showErrorToast)
      .finally(() => setIsRefreshing(false))
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.violet}
      colors={[colors.violet]}
      progressBackgroundColor={colors.input}
    />
  )
}
