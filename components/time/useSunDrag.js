import { useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { interpolate, useSharedValue } from 'react-native-reanimated'
import { TOUCH_TARGET_PT } from '../theme'

// With the screen's margin, this leaves room for Android's Back swipe.
const SIDE_GAP_PT = 20

/** A touch on the arc's sun picks it up where it is. A touch anywhere else brings the sun there. */
export function useSunDrag({ instants, xsPt }, { position, hold, release }) {
  const gripPt = useSharedValue(0)

  return useMemo(() => {
    function followFinger({ x }) {
      'worklet'
      position.set(interpolate(x - gripPt.get(), xsPt, instants, 'clamp'))
    }

    function pickUp(event) {
      'worklet'
      hold()
      const fromSunPt = event.x - interpolate(position.get(), instants, xsPt, 'clamp')
      gripPt.set(Math.abs(fromSunPt) <= TOUCH_TARGET_PT / 2 ? fromSunPt : 0)
      followFinger(event)
    }

    return Gesture.Pan()
      .withTestId('sun-arc')
      .minDistance(0)
      .hitSlop({ horizontal: -SIDE_GAP_PT })
      .maxPointers(1)
      .onBegin(pickUp)
      .onUpdate(followFinger)
      .onFinalize(release)
  }, [instants, xsPt, position, hold, release, gripPt])
}
