// Flat ground around a point: the plane that touches the WGS84 ellipsoid there, with x in metres
// to the east and y in metres to true north. A sphere, UTM's grid north or plain Mercator would
// each move a long shadow's tip by metres. This also holds at the poles and across longitude 180.

import { toDegrees, toRadians, wrapLongitude } from './Angles'

const EQUATOR_RADIUS_M = 6378137
const ECCENTRICITY_SQUARED = 0.00669437999014

/** How far a latitude's circle is from the Earth's axis, and above the equator's plane. */
function circleOfLatitude(latDeg) {
  const latRad = toRadians(latDeg)
  const sinLat = Math.sin(latRad)
  const normalM = EQUATOR_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat)
  return {
    fromAxisM: normalM * Math.cos(latRad),
    aboveEquatorM: normalM * (1 - ECCENTRICITY_SQUARED) * sinLat,
  }
}

/**
 * Converts between degrees and local metres about `origin`.
 * @returns `{origin, toLocal({lat, lon}) → {x, y}, toLatLon({x, y}) → {lat, lon}}`
 */
export function createLocalFrame(origin) {
  const originCircle = circleOfLatitude(origin.lat)
  const sinLat = Math.sin(toRadians(origin.lat))
  const cosLat = Math.cos(toRadians(origin.lat))

  function toLocal({ lat, lon }) {
    const { fromAxisM, aboveEquatorM } = circleOfLatitude(lat)
    const turnRad = toRadians(lon - origin.lon)
    const outwardM = fromAxisM * Math.cos(turnRad) - originCircle.fromAxisM
    const polewardM = aboveEquatorM - originCircle.aboveEquatorM
    return { x: fromAxisM * Math.sin(turnRad), y: polewardM * cosLat - outwardM * sinLat }
  }

  function toLatLon({ x, y }) {
    // The ground curves away below the plane.
    const dropM = (x * x + y * y) / (2 * EQUATOR_RADIUS_M)
    const outwardM = originCircle.fromAxisM - y * sinLat - dropM * cosLat
    const aboveEquatorM = originCircle.aboveEquatorM + y * cosLat - dropM * sinLat
    const fromAxisM = Math.hypot(x, outwardM)
    return {
      lat: toDegrees(Math.atan2(aboveEquatorM, fromAxisM * (1 - ECCENTRICITY_SQUARED))),
      lon: wrapLongitude(origin.lon + toDegrees(Math.atan2(x, outwardM))),
    }
  }

  return { origin: { lat: origin.lat, lon: origin.lon }, toLocal, toLatLon }
}
