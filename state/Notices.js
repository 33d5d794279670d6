// Short messages that show over every screen and sheet, and are read out by screen readers.

import { AccessibilityInfo } from 'react-native'
import { showMessage } from 'react-native-flash-message'

const READING_MS = 4000
const LONG_READING_MS = 8000

function show(notice) {
  showMessage({ duration: notice.description ? LONG_READING_MS : READING_MS, ...notice })
  AccessibilityInfo.announceForAccessibility(notice.message)
}

export function showInfo(message, description) {
  show({ type: 'info', message, description })
}

export function showError(message, description) {
  show({ type: 'danger', message, description })
}

/** Says what was deleted, in reach of the thumb, and offers it back. */
export function showUndo(message, onUndo) {
  show({ type: 'info', message, onUndo, position: 'bottom', duration: LONG_READING_MS })
}
