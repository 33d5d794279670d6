import moment from 'moment-timezone'

const DEGREES_PER_HOUR = 15

/** Whether the bundled rules know this zone name. */
export function isKnownZone(timeZone) {
  return moment.tz.zone(timeZone) !== null
}

/** The zone to use where the real one is unknown: round(lon / 15) hours from UTC. */
export function approximateZoneAt(lon) {
  const hoursEast = Math.round(lon / DEGREES_PER_HOUR)
  // These names count westwards: Etc/GMT-2 is UTC+2.
  return `Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`
}
