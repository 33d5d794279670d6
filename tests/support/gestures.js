// Fingers for tests. Positions are points from the map's top left corner.

import { act } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { MAP_SIZE, settle } from './renderApp'

export const MAP_CENTER = { x: MAP_SIZE.width / 2, y: MAP_SIZE.height / 2 }

/** Plays a gesture that starts as `first` and goes through `changes`, and lets the app settle. */
async function perform(testId, first, ...changes) {
  const events = [
    { ...first, state: State.BEGAN },
    ...[first, ...changes].map((event) => ({ ...event, state: State.ACTIVE })),
    { ...(changes.at(-1) ?? first), state: State.END },
  ]
  act(() => fireGestureHandler(getByGestureTestId(testId), events))
  await settle()
}

/**
 * Drags the Pan gesture with this test id by `{x, y}` points.
 * @param {object} [options] `from`, and event fields such as `velocityX` or `numberOfPointers`
 */
export function drag(testId, { x = 0, y = 0 }, { from = MAP_CENTER, ...fields } = {}) {
  const eventAt = (translationX, translationY) => ({
    x: from.x + translationX,
    y: from.y + translationY,
    absoluteX: from.x + translationX,
    absoluteY: from.y + translationY,
    translationX,
    translationY,
    velocityX: 0,
    velocityY: 0,
    ...fields,
  })
  return perform(testId, eventAt(0, 0), eventAt(x, y))
}

export const panMap = (distance, options) => drag('map-drag', distance, options)

export const tapMap = (position = MAP_CENTER) => perform('map-tap', position)

export const longPressMap = (position = MAP_CENTER) => perform('map-long-press', position)

/** Spreads two fingers to `scale` times their distance. */
export function pinchMap(scale, { x, y } = MAP_CENTER) {
  const focus = { focalX: x, focalY: y }
  return perform('map-pinch', { ...focus, scale: 1 }, { ...focus, scale })
}

export function twistMap(clockwiseDeg) {
  const anchor = { anchorX: MAP_CENTER.x, anchorY: MAP_CENTER.y }
  const rotation = (clockwiseDeg * Math.PI) / 180
  return perform('map-twist', { ...anchor, rotation: 0 }, { ...anchor, rotation })
}
