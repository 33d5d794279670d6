// Chooses which saved places get a pin, so that a thousand of them stay quick and readable.

import { toScreen } from '../camera/Projection'

// Each pin is moved on every frame of a pan.
const MAX_PINS = 24
// Pins this far outside the view are ready before a pan brings them in.
const MARGIN_PT = 200
const PIN_ROOM = { widthPt: 16, heightPt: 16 }
const NAME_ROOM = { widthPt: 120, heightPt: 48 }

function crowds(first, second, { widthPt, heightPt }) {
  return Math.abs(first.x - second.x) < widthPt && Math.abs(first.y - second.y) < heightPt
}

/** The places in and around the view with their screen positions, from its middle outwards. */
function placesInView(places, camera, viewport) {
  const inView = []
  for (const place of places) {
    const position = toScreen(camera, viewport, place)
    if (!position) continue
    const x = position.x - viewport.widthPt / 2
    const y = position.y - viewport.heightPt / 2
    const outsidePt = Math.max(
      Math.abs(x) - viewport.widthPt / 2,
      Math.abs(y) - viewport.heightPt / 2
    )
    if (outsidePt <= MARGIN_PT) inView.push({ place, x, y, fromMiddlePt: Math.hypot(x, y) })
  }
  return inView.sort((first, second) => first.fromMiddlePt - second.fromMiddlePt)
}

/** The `{place, isNamed}` to draw. A pin close to another loses its name, one under it is left out. */
export function layOutPins(places, camera, viewport) {
  const pins = []
  for (const next of placesInView(places, camera, viewport)) {
    if (pins.length === MAX_PINS) break
    if (pins.some((pin) => crowds(pin, next, PIN_ROOM))) continue
    pins.push({ ...next, isNamed: !pins.some((pin) => crowds(pin, next, NAME_ROOM)) })
  }
  return pins.map(({ place, isNamed }) => ({ place, isNamed }))
}
