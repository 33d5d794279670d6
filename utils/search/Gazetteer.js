// The world's towns, from assets/data/gazetteer.json: `{towns, regions, countries, nameIndex}`.
// Towns are stored as columns, from south to north, which load far faster than 50,000 objects.

import { bboxContains } from '../geo/Bbox'
import { bboxAround, distanceBetweenM } from '../geo/Distance'
import { hasWordStarting } from './Folding'
import { matchNames, startsAnyName } from './NameIndex'

// Wider than the largest city, so the first look meets every town that could hold the point.
const FIRST_LOOK_M = 30000
// A dense city's. It errs on the small side, so a city seldom claims its neighbours.
const PEOPLE_PER_SQUARE_METRE = 0.01

const builtUpRadiusM = ({ population }) => Math.sqrt(population / PEOPLE_PER_SQUARE_METRE / Math.PI)

function lowestBy(items, measure) {
  return items.reduce((lowest, item) => (measure(item) < measure(lowest) ? item : lowest))
}

function firstIndexFrom(sorted, value) {
  let low = 0
  let high = sorted.length
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (sorted[middle] < value) low = middle + 1
    else high = middle
  }
  return low
}

/** A town is `{name, lat, lon, population, region, country}`; see scripts/buildGazetteer.js. */
export function openGazetteer({ towns, regions, countries, nameIndex }) {
  const { lats, lons, populations, regionIds } = towns
  const names = towns.names.split('\n')
  const districtIds = new Set(towns.districtIds)

  function townOf(id) {
    const region = regions[regionIds[id]]
    const country = countries[region.countryCode]
    return {
      name: names[id],
      lat: lats[id],
      lon: lons[id],
      population: populations[id],
      region,
      country,
    }
  }

  /**
   * The `{town, matchPoints}` that folded words could mean. The last words may say where the town
   * is, as in "paris texas": the longest name that finds anything wins.
   */
  function matchTowns(words) {
    const nameOf = (length) => words.slice(0, length).join(' ')
    let longest = 0
    while (longest < words.length && startsAnyName(nameIndex, nameOf(longest + 1))) longest++
    for (let nameLength = longest; nameLength > 0; nameLength--) {
      const whereWords = words.slice(nameLength)
      const matches = [...matchNames(nameIndex, nameOf(nameLength))]
        .map(([id, matchPoints]) => ({ town: townOf(id), matchPoints }))
        .filter(({ town }) => whereWords.every((word) => saysWhere(word, town)))
      if (matches.length > 0) return matches
    }
    return []
  }

  /** Districts are left out, since "Chinatown, United States" would not say where a point is. */
  function townsWithin(point, radiusM) {
    const bbox = bboxAround(point, radiusM)
    const found = []
    for (let id = firstIndexFrom(lats, bbox.south); lats[id] <= bbox.north; id++) {
      const center = { lat: lats[id], lon: lons[id] }
      if (!bboxContains(bbox, center) || districtIds.has(id)) continue
      const distanceM = distanceBetweenM(point, center)
      if (distanceM <= radiusM) found.push({ town: townOf(id), distanceM })
    }
    return found
  }

  /**
   * The nearest `{town, distanceM}`. A city that holds the point counts as nearer than a suburb's
   * centre, or the Eiffel Tower would not be in Paris.
   */
  function nearestTown(point) {
    let nearby = []
    for (let radiusM = FIRST_LOOK_M; nearby.length === 0; radiusM *= 2) {
      nearby = townsWithin(point, radiusM)
    }
    const outwardShare = ({ town, distanceM }) => distanceM / builtUpRadiusM(town)
    const innermost = lowestBy(nearby, outwardShare)
    return outwardShare(innermost) <= 1 ? innermost : lowestBy(nearby, ({ distanceM }) => distanceM)
  }

  return { matchTowns, nearestTown }
}

/** Whether a folded word starts a name or the code of the town's region or country. */
function saysWhere(word, { region, country }) {
  return hasWordStarting(region.folded, word) || hasWordStarting(country.folded, word)
}
