// Lays a frame's local metres on the map. Mercator's scale and the direction of north both change
// from place to place, so they are taken at the camera's centre, where the eye is, and not at the
// frame's origin.

import { toRadians, wrapLongitude } from '../geo/Angles'
import { boundsOfRing } from '../geo/Bounds'
import { createLocalFrame } from '../geo/LocalFrame'
import { ringOf } from '../geo/Rings'
import { clamp } from '../math/Clamp'
import { offsetOf } from './Mercator'
import { chainMatrices, cornerOffsetsOf, mapMatrixOf } from './Projection'

// Mercator's scale is infinite at a pole, so points beyond the map's edge borrow the scale here.
const LAST_SCALED_LAT_DEG = 85

/** The points on the flat map that one metre east, and one north, take up at the centre. */
function metreOnMap({ lat, zoom }) {
  const center = { lat: clamp(lat, -LAST_SCALED_LAT_DEG, LAST_SCALED_LAT_DEG), lon: 0, zoom }
  return offsetOf(center, createLocalFrame(center).toLatLon({ x: 1, y: 1 }))
}

/** Meridians converge: this is how far north at the centre is turned from the frame's north. */
function convergenceOf(camera, frame) {
  const eastOfOriginRad = toRadians(wrapLongitude(camera.lon - frame.origin.lon))
  const angleRad = eastOfOriginRad * Math.sin(toRadians(camera.lat))
  return { sin: Math.sin(angleRad), cos: Math.cos(angleRad) }
}

/** The ground that one screen point covers at the centre of the view. */
export function metresPerPointAt(camera) {
  return 1 / metreOnMap(camera).eastPt
}

/** The row-major 3×3 matrix from a frame's local metres to the screen. */
export function groundMatrixOf(camera, viewport, frame) {
  const center = frame.toLocal(camera)
  const { sin, cos } = convergenceOf(camera, frame)
  const metre = metreOnMap(camera)
  const fromCenter = [1, 0, -center.x, 0, 1, -center.y, 0, 0, 1]
  const turnNorth = [cos, sin, 0, -sin, cos, 0, 0, 0, 1]
  const scale = [metre.eastPt, 0, 0, 0, metre.northPt, 0, 0, 0, 1]
  return chainMatrices(fromCenter, turnNorth, scale, mapMatrixOf(camera, viewport))
}

/** An offset on the flat map as a local point of the frame. */
function offsetToLocal(camera, frame, { eastPt, northPt }) {
  const center = frame.toLocal(camera)
  const { sin, cos } = convergenceOf(camera, frame)
  const metre = metreOnMap(camera)
  const eastM = eastPt / metre.eastPt
  const northM = northPt / metre.northPt
  return { x: center.x + eastM * cos - northM * sin, y: center.y + eastM * sin + northM * cos }
}

/** The four corners of the visible ground as local points, clockwise from the top left. */
export function visibleCornersOf(camera, viewport, frame) {
  return cornerOffsetsOf(camera, viewport).map((offset) => offsetToLocal(camera, frame, offset))
}

/** The `{minX, minY, maxX, maxY}` that holds the visible ground. */
export function visibleBoundsOf(camera, viewport, frame) {
  return boundsOfRing(ringOf(visibleCornersOf(camera, viewport, frame)))
}

/** The distance from the centre to the farthest visible ground. */
export function viewRadiusMOf(camera, viewport) {
  const distancesPt = cornerOffsetsOf(camera, viewport).map(({ eastPt, northPt }) =>
    Math.hypot(eastPt, northPt)
  )
  return Math.max(...distancesPt) * metresPerPointAt(camera)
}

/** Where the camera itself is: `{x, y, heightM}`, above a local point of the frame. */
export function eyeOf(camera, { focalLengthPt }, frame) {
  const tiltRad = toRadians(camera.tiltDeg)
  const headingRad = toRadians(camera.headingDeg)
  const behindPt = focalLengthPt * Math.sin(tiltRad)
  const foot = offsetToLocal(camera, frame, {
    eastPt: -behindPt * Math.sin(headingRad),
    northPt: -behindPt * Math.cos(headingRad),
  })
  return { ...foot, heightM: focalLengthPt * Math.cos(tiltRad) * metresPerPointAt(camera) }
}
