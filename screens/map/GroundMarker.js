import { useCallback } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useLiveValue } from '../../state/useLiveView'
import { toScreen } from '../../utils/camera/Projection'

// The child is aligned in a box about the point, so it needs no measuring. It must fit in the box,
// because Android gives no touches to a child that sticks out of its parent.
const BOX_PT = 240
const OUT_OF_SIGHT = { x: -BOX_PT, y: -BOX_PT }

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    left: -BOX_PT / 2,
    width: BOX_PT,
    height: BOX_PT,
    alignItems: 'center',
  },
  center: { top: -BOX_PT / 2, justifyContent: 'center' },
  bottom: { top: -BOX_PT, justifyContent: 'flex-end' },
})

/** Keeps its child's middle, or with `anchor='bottom'` its foot, on a `{lat, lon}`. */
export default function GroundMarker({ point: { lat, lon }, anchor = 'center', children }) {
  const position = useLiveValue(
    useCallback(
      ({ camera, viewport }) => toScreen(camera, viewport, { lat, lon }) ?? OUT_OF_SIGHT,
      [lat, lon]
    )
  )
  const placement = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }))

  return (
    <Animated.View pointerEvents='box-none' style={[styles.box, styles[anchor], placement]}>
      {children}
    </Animated.View>
  )
}
