// Names a point by the nearest bundled name.

import { namesWithin } from './AreaNames'

/** A house, street or spot farther than this does not describe the point. */
export const NAME_REACH_M = 150
// Within this, a house number says more than the café or statue that is a few steps nearer.
const HOUSE_REACH_M = 40
const NEAR_TOWN_M = 50000

const NUMBER_FIRST_COUNTRIES = 'AU CA FR GB IE IN LU MC NZ SG US ZA'.split(' ')

/** A street or spot's name, with the house number on the side where its country writes it. */
export function labelOf({ entry, house }, country) {
  if (!house) return entry.name
  const isNumberFirst = NUMBER_FIRST_COUNTRIES.includes(country.code)
  return isNumberFirst ? `${house.number} ${entry.name}` : `${entry.name} ${house.number}`
}

/**
 * @param {object} sources the gazetteer, and the `{names}` of the areas around the point
 * @returns `{kind: 'address'|'street'|'spot'|'town', name, distanceM}`
 */
export function nearestName({ gazetteer, areas }, point, language) {
  const { town, distanceM } = gazetteer.nearestTown(point)
  const nearby = areas
    .flatMap(({ names }) => namesWithin(names, point, NAME_REACH_M))
    .sort((first, second) => first.distanceM - second.distanceM)
  if (nearby.length === 0) {
    const name = [...new Set([town.name, town.country.names[language]])].join(', ')
    return { kind: 'town', name, distanceM }
  }
  const best = nearby.find((near) => near.house && near.distanceM <= HOUSE_REACH_M) ?? nearby[0]
  return {
    kind: best.house ? 'address' : best.entry.kind,
    name: `${labelOf(best, town.country)}, ${town.name}`,
    distanceM: best.distanceM,
  }
}

/** How a point stands to its nearest name: 'at' it, 'near' it or 'far' from it. */
export function closenessOf({ kind, distanceM }) {
  if (kind !== 'town' && distanceM <= HOUSE_REACH_M) return 'at'
  return distanceM <= NEAR_TOWN_M ? 'near' : 'far'
}
