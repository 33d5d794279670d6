// Google publishes no field of view, and a wrong one parts a tilted overlay from the map by tens of
// points. So we ask the map what it shows at one position, and work the focal length out from that.

import { toRadians } from '../geo/Angles'
import { offsetOf } from './Mercator'

/** Used until the map is laid out and measured: a common phone, and a 31° field of view. */
export const FIRST_VIEWPORT = { widthPt: 390, heightPt: 666, focalLengthPt: 1200 }

// Flatter than this, every lens shows nearly the same and a pixel's rounding would decide.
const MIN_TILT_DEG = 15
// Farther out, the top of the view may lie beyond the edge of the world.
const MIN_ZOOM = 10
// Near the top, where lenses differ most.
const PROBE_DOWN_SCREEN = 0.1
// Fields of view from 14° to 90°. Anything else means that the map showed another camera.
const PLAUSIBLE_FOCAL_LENGTH_IN_HEIGHTS = { min: 0.5, max: 4 }

export function canMeasureLens({ tiltDeg, zoom }) {
  return tiltDeg >= MIN_TILT_DEG && zoom >= MIN_ZOOM
}

/** The screen position to ask the map about. */
export function lensProbeIn({ widthPt, heightPt }) {
  return { x: widthPt / 2, y: heightPt * PROBE_DOWN_SCREEN }
}

/** The focal length with which `point` shows at `position`, or null when no real lens fits. */
export function focalLengthPtFrom({ camera, viewport }, position, point) {
  const tiltRad = toRadians(camera.tiltDeg)
  const headingRad = toRadians(camera.headingDeg)
  const { eastPt, northPt } = offsetOf(camera, point)
  const aheadPt = eastPt * Math.sin(headingRad) + northPt * Math.cos(headingRad)
  const aboveCenterPt = viewport.heightPt / 2 - position.y
  const depth = (aheadPt * Math.cos(tiltRad)) / aboveCenterPt
  const focalLengthPt = (aheadPt * Math.sin(tiltRad)) / (depth - 1)

  const { min, max } = PLAUSIBLE_FOCAL_LENGTH_IN_HEIGHTS
  const inHeights = focalLengthPt / viewport.heightPt
  return inHeights >= min && inHeights <= max ? focalLengthPt : null
}

/** The viewport at another size, with the same vertical field of view. */
export function resizeViewport(viewport, { widthPt, heightPt }) {
  if (widthPt === viewport.widthPt && heightPt === viewport.heightPt) return viewport
  const focalLengthPt = (viewport.focalLengthPt * heightPt) / viewport.heightPt
  return { widthPt, heightPt, focalLengthPt }
}
