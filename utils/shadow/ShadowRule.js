// The one rule behind the map, the badge and the heat maps: a height h casts a shadow
// h ÷ tan(elevation) long, away from the sun, and never longer than 2 km.

import { toRadians } from '../geo/Angles'

export const MAX_SHADOW_M = 2000

export function isSunUp(sun) {
  return sun.elevationDeg > 0
}

/**
 * How shadows fall under a sun that is up.
 * @returns `{x, y, ratio}`: the unit vector along them, and their metres for each metre of height
 */
export function shadowOf({ azimuthDeg, elevationDeg }) {
  const azimuthRad = toRadians(azimuthDeg)
  return {
    x: -Math.sin(azimuthRad),
    y: -Math.cos(azimuthRad),
    ratio: 1 / Math.tan(toRadians(elevationDeg)),
  }
}

export function shadowLengthM(heightM, shadow) {
  const lengthM = heightM * shadow.ratio
  return lengthM < MAX_SHADOW_M ? lengthM : MAX_SHADOW_M
}
