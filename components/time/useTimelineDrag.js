import { useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { clamp, useSharedValue, withDecay } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { MINUTE_MS, roundToMinute } from '../../utils/time/Minutes'
import { TIMELINE_MS_PER_PT } from '../../utils/time/TimelineDays'

const ACTIVATION_PT = 2
// A swipe that starts this close to the screen's side is Android's Back.
const SYSTEM_EDGE_PT = 32
// A shorter or slower drag is an adjustment, and ends on the very minute that the finger left.
const FLING_MIN_DISTANCE_PT = 80
const FLING_MIN_SPEED_PT_PER_S = 300

/**
 * The timeline's drag and momentum. With `onlyDay` both stop at that day's first and last minute,
 * and a drag that goes further ends there and calls `onPassLimit(instant asked for)`.
 */
export function useTimelineDrag({ scrubber, onlyDay, onPassLimit }) {
  const touchXPt = useSharedValue(0)
  // Null while no drag moves the time.
  const startInstant = useSharedValue(null)

  return useMemo(() => {
    const { position, hold, release, brake } = scrubber
    const first = onlyDay ? onlyDay.dayStart : -Infinity
    const last = onlyDay ? onlyDay.dayEnd - MINUTE_MS : Infinity

    // translationX leaves out the distance covered before the gesture activated.
    function followFinger({ absoluteX }) {
      'worklet'
      if (startInstant.get() === null) return
      const asked = startInstant.get() + (touchXPt.get() - absoluteX) * TIMELINE_MS_PER_PT
      position.set(clamp(asked, first, last))
      if (Math.abs(asked - position.get()) < MINUTE_MS) return
      startInstant.set(null)
      release()
      scheduleOnRN(onPassLimit, asked)
    }

    function letGo({ absoluteX, velocityX }, wasLifted) {
      'worklet'
      if (startInstant.get() === null) return
      startInstant.set(null)
      const isFar = Math.abs(absoluteX - touchXPt.get()) >= FLING_MIN_DISTANCE_PT
      const isFast = Math.abs(velocityX) >= FLING_MIN_SPEED_PT_PER_S
      if (wasLifted && isFar && isFast) {
        const momentum = { velocity: -velocityX, velocityFactor: TIMELINE_MS_PER_PT }
        position.set(withDecay({ ...momentum, clamp: [first, last] }, release))
      } else {
        release()
      }
    }

    return Gesture.Pan()
      .withTestId('timeline')
      .activeOffsetX([-ACTIVATION_PT, ACTIVATION_PT])
      .hitSlop({ horizontal: -SYSTEM_EDGE_PT })
      .maxPointers(1)
      .onBegin(({ absoluteX }) => {
        'worklet'
        brake()
        touchXPt.set(absoluteX)
      })
      .onStart((event) => {
        'worklet'
        hold()
        startInstant.set(roundToMinute(position.get()))
        followFinger(event)
      })
      .onUpdate(followFinger)
      .onEnd(letGo)
  }, [scrubber, onlyDay, onPassLimit, touchXPt, startInstant])
}
