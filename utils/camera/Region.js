// Overlays are prepared for more ground than the view shows, so that a pan only changes a matrix.

import { boundsContain, widenBounds } from '../geo/Bounds'
import { metresPerPointAt, visibleBoundsOf, visibleCornersOf } from './Ground'
import { isTooFarForShadows } from './Views'

const MARGIN_PT = 120
// Line widths and detail are chosen for one zoom, and look wrong beyond this.
const ZOOM_LEEWAY = 0.6

function regionAround({ camera, viewport }, frame) {
  const metresPerPoint = metresPerPointAt(camera)
  const bounds = widenBounds(visibleBoundsOf(camera, viewport, frame), MARGIN_PT * metresPerPoint)
  return { bounds, metresPerPoint, zoom: camera.zoom }
}

function servesView({ bounds, zoom }, { camera, viewport }, frame) {
  if (Math.abs(camera.zoom - zoom) > ZOOM_LEEWAY) return false
  return visibleCornersOf(camera, viewport, frame).every((corner) => boundsContain(bounds, corner))
}

/**
 * @returns `(view) => {bounds, metresPerPoint}` in the frame's metres, which is the same object
 *   for as long as it serves the view, and null when the view is too wide for shadows
 */
export function createRegionTracker(frame) {
  let region = null
  return (view) => {
    if (isTooFarForShadows(view.camera)) region = null
    else if (!region || !servesView(region, view, frame)) region = regionAround(view, frame)
    return region
  }
}
