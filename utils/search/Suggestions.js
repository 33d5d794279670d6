// Turns typed text into one ranked list of towns, streets, addresses and named spots.

import { distanceBetweenM } from '../geo/Distance'
import { labelOf } from './Addresses'
import { fold } from './Folding'
import { matchText } from './Matches'
import { scoreOf } from './Ranking'

const MAX_SUGGESTIONS = 12
const NAMESAKE_REACH_M = 25000

const listOf = (...parts) => [...new Set(parts.filter(Boolean))].join(', ')

/** A town that gives its name to a covered area leads there, where the shadows are. */
function suggestTown({ town }, areas, language) {
  const namesake = areas.find(
    ({ area }) =>
      distanceBetweenM(town, area.center) <= NAMESAKE_REACH_M &&
      ` ${fold(area.name)} `.includes(` ${fold(town.name)} `)
  )?.area
  const { lat, lon } = namesake?.center ?? town
  const regionName = town.region.name === town.name ? null : town.region.name
  const detail = listOf(regionName, town.country.names[language])
  return { kind: 'town', name: town.name, detail, lat, lon, areaId: namesake?.id }
}

function suggestAreaName(match, language) {
  const { area, town, entry, house } = match
  const { lat, lon } = house ?? entry
  return {
    kind: house ? 'address' : entry.kind,
    name: labelOf(match, town.country),
    detail: listOf(area.name, town.country.names[language]),
    lat,
    lon,
    areaId: area.id,
  }
}

/** A square, its station and its kiosk would read as one row three times. */
function isWorthItsRow({ kind, name, areaId }, index, suggestions) {
  const isNamesake = (other) => other.name === name && other.areaId === areaId
  return kind === 'town' || suggestions.findIndex(isNamesake) === index
}

/**
 * @param {object} sources the gazetteer, and each covered area as `{area, town, names}`
 * @returns `{kind: 'town'|'street'|'address'|'spot', name, detail, lat, lon, areaId?}`, best first
 */
export function suggest(sources, text, { near, language }) {
  return matchText(sources, text)
    .map((match) => ({ match, score: scoreOf(match, near) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ match }) =>
      match.entry ? suggestAreaName(match, language) : suggestTown(match, sources.areas, language)
    )
    .filter(isWorthItsRow)
}
