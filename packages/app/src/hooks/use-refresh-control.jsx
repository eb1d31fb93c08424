// Returns a pull-to-refresh control that spins until `refresh` resolves.
import { useMutation } from '@tanstack/react-query'
import { RefreshControl } from 'react-native'
import { colors } from '../theme.js'
import { showErrorToast } from '../toast.js'

export function useRefreshControl(refresh) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => refresh(),
    onError: showErrorToast,
  })
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={mutate}
      tintColor={colors.violet}
      colors={[colors.violet]}
      progressBackgroundColor={colors.input}
    />
  )
}
