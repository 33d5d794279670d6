import { View } from 'react-native'
import { MINUTE_MS } from '../../utils/time/Minutes'

const STEPS_MS = { increment: 15 * MINUTE_MS, decrement: -15 * MINUTE_MS }
const ACTIONS = Object.keys(STEPS_MS).map((name) => ({ name }))

/** Lets a screen reader read the time control inside it, and step it through `onStep(stepMs)`. */
export default function AdjustableTime({ label, valueText, onStep, children }) {
  return (
    <View
      accessible
      accessibilityRole='adjustable'
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onStep(STEPS_MS[nativeEvent.actionName])}
    >
      {children}
    </View>
  )
}
