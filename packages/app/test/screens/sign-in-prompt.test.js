// When the Folder Browser opens the sign-in prompt.
import { act, renderHook } from '@testing-library/react-native'
import { registerOpenSheet } from '../../src/components/sheet-store.js'
import { useSignInPrompt } from '../../src/screens/folder/use-sign-in-prompt.js'

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }))

function renderWithNewFailure() {
  const initialProps = { needsSignIn: false, path: '/Trips' }
  const { result, rerender } = renderHook(useSignInPrompt, { initialProps })
  rerender({ ...initialProps, needsSignIn: true })
  return result
}

test('opens on a new authentication failure', () => {
  expect(renderWithNewFailure().current.isPromptVisible).toBe(true)
})

test('opens only on request if another sheet was open at the failure', () => {
  const unregisterSheet = registerOpenSheet()
  const result = renderWithNewFailure()
  act(unregisterSheet)
  expect(result.current.isPromptVisible).toBe(false)

  act(result.current.showPrompt)
  expect(result.current.isPromptVisible).toBe(true)
})
