import { useDebouncedCallback } from 'use-debounce'

const DOUBLE_TAP_MS = 400

/**
 * Runs an action for the first tap of a double tap only. After a deletion the next row moves up
 * under the finger, and deleting that one too would take away the first one's Undo.
 */
export function useFirstTapOnly(action) {
  return useDebouncedCallback(action, DOUBLE_TAP_MS, { leading: true, trailing: false })
}
