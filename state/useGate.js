import { useCallback } from 'react'
import { useEntitlement } from './useEntitlement'
import { useSheet } from './useSheet'

/**
 * `gate(feature, action, usage)` runs the action if the plan allows the feature. If not, it opens
 * the Upgrade sheet, which runs the action after a purchase.
 */
export function useGate() {
  const { allows } = useEntitlement()
  const { openSheet } = useSheet()
  return useCallback(
    (feature, action, usage) =>
      allows(feature, usage) ? action() : openSheet('upgrade', { feature, onUnlocked: action }),
    [allows, openSheet]
  )
}

/** `{isLocked, onPress}` for a button whose action is behind the gate. */
export function useGatedButton(feature, action) {
  const { allows } = useEntitlement()
  const gate = useGate()
  return { isLocked: !allows(feature), onPress: () => gate(feature, action) }
}
