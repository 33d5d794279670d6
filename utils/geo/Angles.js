// Angles in degrees. Bearings run clockwise from north.

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw']

export function toRadians(angleDeg) {
  return (angleDeg * Math.PI) / 180
}

export function toDegrees(angleRad) {
  return (angleRad * 180) / Math.PI
}

/** The same direction, from 0 up to 360. */
export function wrapBearing(angleDeg) {
  return ((angleDeg % 360) + 360) % 360
}

/** The same longitude, or difference of two longitudes, from −180 to 180. */
export function wrapLongitude(angleDeg) {
  return Math.abs(angleDeg) <= 180 ? angleDeg : wrapBearing(angleDeg + 180) - 180
}

/** The shorter turn from one bearing to another, from −180 to 180. Clockwise is positive. */
export function turnBetweenDeg(fromDeg, toDeg) {
  return wrapLongitude(toDeg - fromDeg)
}

/** The bearing of a direction that runs `x` to the east and `y` to the north. */
export function bearingDegOf({ x, y }) {
  return wrapBearing(toDegrees(Math.atan2(x, y)))
}

/** The nearest of the eight compass points: 'n', 'ne', … 'nw'. */
export function compassPointOf(bearingDeg) {
  return COMPASS_POINTS[Math.round(wrapBearing(bearingDeg) / 45) % COMPASS_POINTS.length]
}
