import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { timelinePtBetween } from '../../utils/time/TimelineDays'

const styles = StyleSheet.create({ row: { position: 'absolute', left: '50%', top: 0 } })

/** A box that covers the timeline from `start` to `end`, and scrolls with it. */
export default function TimelineRow({ start, end = start, position, style, children }) {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: timelinePtBetween(position.get(), start) }],
  }))
  return (
    <Animated.View
      style={[styles.row, { width: timelinePtBetween(start, end) }, style, scrollStyle]}
    >
      {children}
    </Animated.View>
  )
}
