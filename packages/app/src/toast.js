// The current toast: a short message about an action that has no screen to report on.
import { create } from 'zustand'

const TOAST_TIMEOUT_MS = 4000
const ERROR_TIMEOUT_MS = 8000

export const useToastStore = create(() => ({ toast: null }))

/**
 * @param {string} message
 * @param {{ label: string, onPress: () => void }} [action]
 */
export function showToast(message, action) {
  const expiresAt = Date.now() + TOAST_TIMEOUT_MS
  useToastStore.setState({ toast: { message, action, isError: false, expiresAt } })
}

/** @param {Error} error A library error, whose message is written for the user. */
export function showErrorToast(error) {
  const expiresAt = Date.now() + ERROR_TIMEOUT_MS
  useToastStore.setState({ toast: { message: error.message, isError: true, expiresAt } })
}

export function hideToast() {
  useToastStore.setState({ toast: null })
}
