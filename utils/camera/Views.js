// The three view modes, and the camera as the stored ViewState holds it.

import { metresPerPointAt } from './Ground'
import { limitCamera, MIN_ZOOM, STREET_ZOOM } from './Limits'

export const VIEW_MODES = ['2d', '3d', 'satellite']

// Europe and Africa, which has most of the bundled areas in sight.
// Among the bundled areas, so that their pins are clear of the readouts.
const WORLD_VIEW = { lat: 50, lon: 10, zoom: MIN_ZOOM + 1 }
// A steeper view holds many more buildings, and each of them is redrawn in every frame of a pan.
const TILT_3D_DEG = 45
// Farther out a street is a few points wide, and there are too many buildings to draw in a frame.
const WIDEST_SHADOW_METRES_PER_POINT = 3.5

/** The tilt with which a mode opens. */
export function tiltDegFor(mode) {
  return mode === '3d' ? TILT_3D_DEG : 0
}

/** The street map is in 3D whenever it is tilted, whether by the Layers sheet or by two fingers. */
export function modeOf(camera, isSatellite) {
  if (isSatellite) return 'satellite'
  return camera.tiltDeg > 0 ? '3d' : '2d'
}

export function isTooFarForShadows(camera) {
  return metresPerPointAt(camera) > WIDEST_SHADOW_METRES_PER_POINT
}

/** The camera of a stored ViewState, in which any field may be missing. */
export function cameraFromViewState({ centerLat, centerLon, zoom, heading, tilt, mode }) {
  const hasCenter = centerLat !== undefined && centerLon !== undefined
  const place = hasCenter
    ? { lat: centerLat, lon: centerLon, zoom: zoom ?? STREET_ZOOM }
    : WORLD_VIEW
  const tiltDeg = mode === '2d' ? 0 : tilt || tiltDegFor(mode)
  return limitCamera({ ...place, headingDeg: heading ?? 0, tiltDeg })
}

export function toViewState({ lat, lon, zoom, headingDeg, tiltDeg }, mode) {
  return { centerLat: lat, centerLon: lon, zoom, heading: headingDeg, tilt: tiltDeg, mode }
}
