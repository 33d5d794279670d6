// Time zones from data that ships with the app. Nothing goes online.

import { createCachedZoneLookup } from '../utils/time/ZoneLookup'

export function createGeocoder() {
  let lookUpZone

  return {
    /** The IANA zone name at a point, or null on the open sea. */
    async zoneAt(lat, lon) {
      lookUpZone ??= createCachedZoneLookup(require('../assets/data/zones.json'))
      return lookUpZone({ lat, lon })
    },
  }
}
