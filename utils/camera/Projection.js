// The one projection between the ground and the screen: a pinhole camera that looks at the middle
// of the view from one focal length away.
//
// A camera is `{lat, lon, zoom, headingDeg, tiltDeg}`, a viewport is `{widthPt, heightPt,
// focalLengthPt}`, and a screen position is `{x, y}` in points from the map's top left corner.

import { toRadians } from '../geo/Angles'
import { offsetOf, pointAtOffset } from './Mercator'

// A tilted view ends where things look this many times smaller than at its centre. That is well
// short of the horizon, beyond which a projection shows what is behind the camera.
export const FARTHEST_DEPTH = 3

/** The row-major 3×3 matrix from `(eastPt, northPt)`, an offset on the flat map, to the screen. */
export function mapMatrixOf({ headingDeg, tiltDeg }, { widthPt, heightPt, focalLengthPt }) {
  const sinHeading = Math.sin(toRadians(headingDeg))
  const cosHeading = Math.cos(toRadians(headingDeg))
  const depthPerPt = Math.sin(toRadians(tiltDeg)) / focalLengthPt
  const turn = [cosHeading, -sinHeading, 0, sinHeading, cosHeading, 0, 0, 0, 1]
  const tilt = [1, 0, 0, 0, Math.cos(toRadians(tiltDeg)), 0, 0, depthPerPt, 1]
  const placeOnScreen = [1, 0, widthPt / 2, 0, -1, heightPt / 2, 0, 0, 1]
  return chainMatrices(turn, tilt, placeOnScreen)
}

/** One 3×3 matrix that does what the given ones do, first to last. */
export function chainMatrices(...matrices) {
  return matrices.reduce((before, after) =>
    before.map((_, cell) => {
      const column = cell % 3
      const row = cell - column
      return (
        after[row] * before[column] +
        after[row + 1] * before[column + 3] +
        after[row + 2] * before[column + 6]
      )
    })
  )
}

/** Where an offset on the flat map shows, or null when it is behind the camera or too far. */
export function offsetToScreen(camera, viewport, { eastPt, northPt }) {
  const matrix = mapMatrixOf(camera, viewport)
  const depth = matrix[6] * eastPt + matrix[7] * northPt + matrix[8]
  if (depth <= 0 || depth > FARTHEST_DEPTH) return null
  return {
    x: (matrix[0] * eastPt + matrix[1] * northPt + matrix[2]) / depth,
    y: (matrix[3] * eastPt + matrix[4] * northPt + matrix[5]) / depth,
  }
}

/** The screen row above which a tilted view draws nothing; 0 when the whole view is drawn. */
export function farEdgeYOf({ tiltDeg }, { heightPt, focalLengthPt }) {
  const horizonAboveCenterPt = focalLengthPt / Math.tan(toRadians(tiltDeg))
  return Math.max(0, heightPt / 2 - horizonAboveCenterPt * (1 - 1 / FARTHEST_DEPTH))
}

/** The offset on the flat map that lies to the camera's right and ahead of it. */
export function offsetFacing({ headingDeg }, { rightPt, aheadPt }) {
  const headingRad = toRadians(headingDeg)
  return {
    eastPt: rightPt * Math.cos(headingRad) + aheadPt * Math.sin(headingRad),
    northPt: aheadPt * Math.cos(headingRad) - rightPt * Math.sin(headingRad),
  }
}

/** The offset on the flat map under a screen position, no farther than the view's far edge. */
export function screenToOffset(camera, viewport, { x, y }) {
  const tiltRad = toRadians(camera.tiltDeg)
  const aboveCenterPt = viewport.heightPt / 2 - Math.max(y, farEdgeYOf(camera, viewport))
  const depth = 1 / (1 - (aboveCenterPt * Math.tan(tiltRad)) / viewport.focalLengthPt)
  const rightPt = (x - viewport.widthPt / 2) * depth
  const aheadPt = (aboveCenterPt * depth) / Math.cos(tiltRad)
  return offsetFacing(camera, { rightPt, aheadPt })
}

/** Where a `{lat, lon}` shows, or null when it is behind the camera or too far. */
export function toScreen(camera, viewport, point) {
  return offsetToScreen(camera, viewport, offsetOf(camera, point))
}

/** The `{lat, lon}` under a screen position. */
export function toGround(camera, viewport, position) {
  return pointAtOffset(camera, screenToOffset(camera, viewport, position))
}

/** The offsets on the flat map of the view's four corners, clockwise from the top left. */
export function cornerOffsetsOf(camera, viewport) {
  const { widthPt, heightPt } = viewport
  const corners = [
    { x: 0, y: 0 },
    { x: widthPt, y: 0 },
    { x: widthPt, y: heightPt },
    { x: 0, y: heightPt },
  ]
  return corners.map((corner) => screenToOffset(camera, viewport, corner))
}
