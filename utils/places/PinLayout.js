// Chooses which saved places get a pin, so that a thousand of them stay quick and readable.

import { offsetOf } from '../camera/Mercator'
import { cornerOffsetsOf, offsetToScreen } from '../camera/Projection'

// Each pin is moved on every frame of a pan.
const MAX_PINS = 24
// Pins this far outside the view are ready before a pan brings them in.
const MARGIN_PT = 150
const MIN_GAP_PT = 16
const NAME_WIDTH_PT = 120
const NAME_HEIGHT_PT = 48

const lengthPtOf = ({ eastPt, northPt }) => Math.hypot(eastPt, northPt)

function isUnder({ offset: first }, { offset: second }) {
  return Math.hypot(first.eastPt - second.eastPt, first.northPt - second.northPt) < MIN_GAP_PT
}

function namesWouldMeet(first, second) {
  return (
    Math.abs(first.x - second.x) < NAME_WIDTH_PT && Math.abs(first.y - second.y) < NAME_HEIGHT_PT
  )
}

/** The places in and around the view, from its middle outwards. */
function placesAround(places, camera, viewport) {
  const reachPt = Math.max(...cornerOffsetsOf(camera, viewport).map(lengthPtOf)) + MARGIN_PT
  return places
    .map((place) => {
      const offset = offsetOf(camera, place)
      return { place, offset, fromMiddlePt: lengthPtOf(offset) }
    })
    .filter(({ fromMiddlePt }) => fromMiddlePt <= reachPt)
    .sort((first, second) => first.fromMiddlePt - second.fromMiddlePt)
}

/** The `{place, isNamed}` to draw. A pin beside another loses its name; one under it is left out. */
export function layOutPins(places, camera, viewport) {
  const pins = []
  for (const next of placesAround(places, camera, viewport)) {
    if (pins.length === MAX_PINS) break
    if (pins.some((pin) => isUnder(next, pin))) continue
    const position = offsetToScreen(camera, viewport, next.offset)
    if (!position) continue
    const isNamed = !pins.some((pin) => namesWouldMeet(pin.position, position))
    pins.push({ ...next, position, isNamed })
  }
  return pins.map(({ place, isNamed }) => ({ place, isNamed }))
}
