import { useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { TOUCH_TARGET_PT } from '../theme'

// Less than the map's pan needs, so that the corner moves and the map doesn't.
const DRAG_START_PT = 4

/** The handle moves with the finger, so only positions in the window measure a drag. */
function createGrip() {
  let start = null
  return {
    take(event) {
      start = event
    },
    shiftOf: ({ absoluteX, absoluteY }) => ({
      x: absoluteX - start.absoluteX,
      y: absoluteY - start.absoluteY,
    }),
  }
}

/**
 * A corner of an outline, with a thumb-sized target around it. `onTap`, `onDrag` and `onDrop` get
 * a shift `{x, y}` in points from the corner. `onRelease` follows every touch, however it ends.
 */
export default function CornerHandle({ label, isLast, onTap, onDrag, onDrop, onRelease }) {
  const [grip] = useState(createGrip)

  const drag = Gesture.Pan()
    .withTestId(`${label} drag`)
    .runOnJS(true)
    .minDistance(DRAG_START_PT)
    .maxPointers(1)
    .onBegin(grip.take)
    .onUpdate((event) => onDrag(grip.shiftOf(event)))
    .onEnd((event, isLifted) => isLifted && onDrop(grip.shiftOf(event)))
    .onFinalize(onRelease)
  const tap = Gesture.Tap()
    .withTestId(`${label} tap`)
    .runOnJS(true)
    .onStart(({ x, y }) => onTap({ x: x - TOUCH_TARGET_PT / 2, y: y - TOUCH_TARGET_PT / 2 }))

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        aria-label={label}
        collapsable={false}
        className='h-11 w-11 items-center justify-center'
      >
        <View
          className={`h-4 w-4 rounded-full border-[3px] ${isLast ? 'border-white bg-filled' : 'border-filled bg-white'}`}
        />
      </View>
    </GestureDetector>
  )
}
