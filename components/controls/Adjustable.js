import { View } from 'react-native'

const DIRECTIONS = { increment: 1, decrement: -1 }
const ACTIONS = Object.keys(DIRECTIONS).map((name) => ({ name }))

/** Lets a screen reader read a dragged control and step it. `onStep` gets `step` or `-step`. */
export default function Adjustable({ label, valueText, step, onStep, ...viewProps }) {
  return (
    <View
      accessible
      accessibilityRole='adjustable'
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onStep(step * DIRECTIONS[nativeEvent.actionName])}
      {...viewProps}
    />
  )
}
