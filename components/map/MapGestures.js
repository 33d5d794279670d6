// The map's gestures. They run on the JS thread, where the camera is, so none holds a worklet.

import { Gesture } from 'react-native-gesture-handler'

const TOUCH_SLOP_PT = 10
const LONG_PRESS_MS = 450

/** Drag, pinch and twist, all at once. */
export function createMoveGesture(steering) {
  const drag = Gesture.Pan()
    .withTestId('map-drag')
    .runOnJS(true)
    .minDistance(TOUCH_SLOP_PT)
    .averageTouches(true)
    .onBegin(steering.touch)
    .onStart(steering.startDrag)
    .onChange(steering.drag)
    .onEnd(steering.endDrag)
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onStart(steering.startPinch)
    .onChange(steering.pinch)
    .onEnd(steering.endPinch)
  const twist = Gesture.Rotation()
    .withTestId('map-twist')
    .runOnJS(true)
    .onStart(steering.startTwist)
    .onChange(steering.twist)
    .onEnd(steering.endTwist)
  return Gesture.Simultaneous(drag, pinch, twist)
}

/** A tap or a long-press, whichever it turns out to be. */
export function createPressGesture(steering) {
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP_PT)
    .onStart(steering.tap)
  const longPress = Gesture.LongPress()
    .withTestId('map-long-press')
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP_PT)
    .minDuration(LONG_PRESS_MS)
    .onStart(steering.longPress)
  return Gesture.Race(tap, longPress)
}
