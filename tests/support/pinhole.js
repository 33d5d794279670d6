// Where things should show, worked out with vectors and with none of the app's projection.

const EQUATOR_RADIUS_M = 6378137
const ECCENTRICITY_SQUARED = 0.00669437999014
// The stand-in map, as renderApp lays it out.
const STAND_IN_VIEWPORT = { widthPt: 390, heightPt: 666, focalLengthPt: 1.3 * 666 }

const sin = (angleDeg) => Math.sin((angleDeg * Math.PI) / 180)
const cos = (angleDeg) => Math.cos((angleDeg * Math.PI) / 180)
const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2]

/** The screen position of what lies `eastM`, `northM` and `upM` from the camera's centre. */
export function screenPositionOf(
  { eastM = 0, northM = 0, upM = 0 },
  { lat, zoom = 17, headingDeg = 0, tiltDeg = 0 },
  { widthPt, heightPt, focalLengthPt } = STAND_IN_VIEWPORT
) {
  const flattening = 1 - ECCENTRICITY_SQUARED * sin(lat) ** 2
  const eastRadiusM = EQUATOR_RADIUS_M / Math.sqrt(flattening)
  const northRadiusM = (eastRadiusM * (1 - ECCENTRICITY_SQUARED)) / flattening
  const ptPerRadian = (256 * 2 ** zoom) / (2 * Math.PI) / cos(lat)
  const radians = [eastM / eastRadiusM, northM / northRadiusM, upM / eastRadiusM]

  const forward = [sin(headingDeg) * sin(tiltDeg), cos(headingDeg) * sin(tiltDeg), -cos(tiltDeg)]
  const right = [cos(headingDeg), -sin(headingDeg), 0]
  const up = [sin(headingDeg) * cos(tiltDeg), cos(headingDeg) * cos(tiltDeg), sin(tiltDeg)]
  const fromEye = radians.map((value, axis) => value * ptPerRadian + forward[axis] * focalLengthPt)
  const scale = focalLengthPt / dot(fromEye, forward)
  return {
    x: widthPt / 2 + dot(fromEye, right) * scale,
    y: heightPt / 2 - dot(fromEye, up) * scale,
  }
}
