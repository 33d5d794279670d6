// What the camera may do. Google quietly corrects a camera that is past its own limits, and the
// overlay would then sit beside the map, so ours stay inside them.

import { wrapBearing, wrapLongitude } from '../geo/Angles'
import { clamp } from '../math/Clamp'

export const MIN_ZOOM = 2
export const MAX_ZOOM = 20
/** A few city blocks fill the screen. */
export const STREET_ZOOM = 17

// Google allows 30° up to zoom 10, rising to 45° at 14 and 67.5° at 15.5. This line meets the first
// two and stays under the third.
const FAR_TILT = { zoom: 10, tiltDeg: 30 }
const TILT_PER_ZOOM_DEG = 3.75
// Any steeper, and the far half of the view is too flat to read.
const MAX_TILT_DEG = 55

function maxTiltDegAt(zoom) {
  const tiltDeg = FAR_TILT.tiltDeg + (zoom - FAR_TILT.zoom) * TILT_PER_ZOOM_DEG
  return clamp(tiltDeg, FAR_TILT.tiltDeg, MAX_TILT_DEG)
}

/** The nearest camera that is within the limits. */
export function limitCamera(camera) {
  const zoom = clamp(camera.zoom, MIN_ZOOM, MAX_ZOOM)
  return {
    lat: camera.lat,
    lon: wrapLongitude(camera.lon),
    zoom,
    headingDeg: wrapBearing(camera.headingDeg),
    tiltDeg: clamp(camera.tiltDeg, 0, maxTiltDegAt(zoom)),
  }
}
