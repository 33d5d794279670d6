import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a screen reader say a message when it appears, and again when it changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
