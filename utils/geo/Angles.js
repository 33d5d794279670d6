// Angles in degrees.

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

/** The same longitude, or difference of two angles, from −180 to 180. */
export function wrapLongitude(angleDeg) {
  return Math.abs(angleDeg) <= 180 ? angleDeg : wrapBearing(angleDeg + 180) - 180
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw']

/** The nearest of the eight compass points: 'n', 'ne', … 'nw'. */
export function compassPointOf(bearingDeg) {
  return COMPASS_POINTS[Math.round(wrapBearing(bearingDeg) / 45) % COMPASS_POINTS.length]
}
