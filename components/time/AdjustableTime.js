import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { MINUTE_MS } from '../../utils/time/Minutes'

const STEPS_MS = { increment: 15 * MINUTE_MS, decrement: -15 * MINUTE_MS }
const ACTIONS = Object.keys(STEPS_MS).map((name) => ({ name }))

/** A time control: a finger drags it, and a screen reader steps it through `onStep(stepMs)`. */
export default function AdjustableTime({ gesture, label, valueText, onStep, style, children }) {
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole='adjustable'
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(STEPS_MS[nativeEvent.actionName])}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  )
}
