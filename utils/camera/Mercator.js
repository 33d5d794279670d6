// Web Mercator, the flat world that Google draws. A world position is `{x, y}` in world widths,
// east and north of latitude 0, longitude 0, so each runs from −0.5 to 0.5.

import { toDegrees, toRadians, wrapLongitude } from '../geo/Angles'
import { clamp } from '../math/Clamp'

/** Where the square world ends. Points nearer to a pole are shown on this edge. */
export const MAP_EDGE_LAT_DEG = 85.0511287798
const WORLD_AT_ZOOM_0_PT = 256

export function worldSizePtAt(zoom) {
  return WORLD_AT_ZOOM_0_PT * 2 ** zoom
}

export function toWorld({ lat, lon }) {
  const latRad = toRadians(clamp(lat, -MAP_EDGE_LAT_DEG, MAP_EDGE_LAT_DEG))
  return { x: lon / 360, y: Math.asinh(Math.tan(latRad)) / (2 * Math.PI) }
}

export function fromWorld({ x, y }) {
  const latRad = Math.atan(Math.sinh(clamp(y, -0.5, 0.5) * 2 * Math.PI))
  return { lat: toDegrees(latRad), lon: wrapLongitude(x * 360) }
}

/** How far a point lies from the camera's centre on the flat map, the short way round. */
export function offsetOf(camera, point) {
  const worldSizePt = worldSizePtAt(camera.zoom)
  return {
    eastPt: (wrapLongitude(point.lon - camera.lon) / 360) * worldSizePt,
    northPt: (toWorld(point).y - toWorld(camera).y) * worldSizePt,
  }
}

/** The `{lat, lon}` at an offset from the camera's centre: the reverse of `offsetOf`. */
export function pointAtOffset(camera, { eastPt, northPt }) {
  const worldSizePt = worldSizePtAt(camera.zoom)
  const center = toWorld(camera)
  return fromWorld({ x: center.x + eastPt / worldSizePt, y: center.y + northPt / worldSizePt })
}
