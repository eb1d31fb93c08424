// Pull to refresh.
import { act, renderHook } from '@testing-library/react-native'
import { useRefreshControl } from '../../src/hooks/use-refresh-control.jsx'

test('spins from the pull, synchronously, until the refresh resolves', async () => {
  let resolveRefresh
  const refresh = () => new Promise((resolve) => (resolveRefresh = resolve))
  const { result } = renderHook(() => useRefreshControl(refresh))

  act(() => result.current.props.onRefresh())
  expect(result.current.props.refreshing).toBe(true)

  await act(async () => resolveRefresh())
  expect(result.current.props.refreshing).toBe(false)
})
