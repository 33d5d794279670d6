// A Geocoder that knows three towns, and can be told to hang or to refuse.

import { distanceBetweenM } from '../utils/geo/Distance'

const TOWNS = [
  { name: 'Berlin', detail: 'Germany', lat: 52.5244, lon: 13.4105, timeZone: 'Europe/Berlin' },
  { name: 'Paris', detail: 'France', lat: 48.8534, lon: 2.3488, timeZone: 'Europe/Paris' },
  { name: 'Tokyo', detail: 'Japan', lat: 35.6895, lon: 139.6917, timeZone: 'Asia/Tokyo' },
]
// Farther than this from all three, no zone is known.
const ZONE_REACH_M = 100000

function nearestTown(point) {
  const towns = TOWNS.map((town) => ({ ...town, distanceM: distanceBetweenM(point, town) }))
  return towns.sort((first, second) => first.distanceM - second.distanceM)[0]
}

export function createFakeGeocoder() {
  let behaviour = 'answer'

  function respond(answer) {
    if (behaviour === 'timeOut') return new Promise(() => {})
    if (behaviour === 'refuse') return Promise.reject(new Error('The geocoder refused'))
    return Promise.resolve(answer)
  }

  return {
    /** @param {'answer'|'timeOut'|'refuse'} next */
    setBehaviour(next) {
      behaviour = next
    },

    search(text) {
      const typed = text.trim().toLowerCase()
      const towns = TOWNS.filter(({ name }) => name.toLowerCase().startsWith(typed))
      return respond(towns.map(({ timeZone, ...town }) => ({ ...town, kind: 'town' })))
    },

    reverse(lat, lon) {
      const { name, detail, distanceM } = nearestTown({ lat, lon })
      return respond({ kind: 'town', name: `${name}, ${detail}`, distanceM })
    },

    zoneAt(lat, lon) {
      const { timeZone, distanceM } = nearestTown({ lat, lon })
      return respond(distanceM <= ZONE_REACH_M ? timeZone : null)
    },
  }
}
