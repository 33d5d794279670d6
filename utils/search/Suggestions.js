// Turns typed text into one ranked list of towns, streets, addresses and named spots.

import { distanceBetweenM } from '../geo/Distance'
import { labelOf } from './Addresses'
import { matchAreaNames } from './AreaNames'
import { fold, hasWordStarting, wordsOf } from './Folding'
import { saysWhere } from './Gazetteer'
import { scoreOf } from './Ranking'

const MAX_SUGGESTIONS = 12
const MAX_WORDS = 16
// Streets and spots rank like towns of these sizes.
const POPULATION_OF_KIND = { street: 2000, spot: 200 }
const NAMESAKE_REACH_M = 25000
// The data has no postcodes. Before the first comma, a long number may be a house's.
const POSTCODE = /^\d{4,}$/

const withoutPostcodes = (words) => words.filter((word) => !POSTCODE.test(word))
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

function matchInArea({ area, town, entries }, words) {
  const whereabouts = fold(`${area.name} ${town.name}`)
  const whereWords = words.filter(
    (word) => hasWordStarting(whereabouts, word) || saysWhere(word, town)
  )
  const isWhereWord = (word) => /^\D/.test(word) && whereWords.includes(word)
  return matchAreaNames(entries, words, isWhereWord).map(({ entry, house, matchPoints }) => {
    const population = POPULATION_OF_KIND[entry.kind]
    // Houses share their street's point here, so that nearness never reorders their numbers.
    return { area, town, entry, house, matchPoints, population, point: entry }
  })
}

function matchEverywhere({ gazetteer, areas }, words) {
  if (words.length === 0) return []
  const townMatches = gazetteer
    .matchTowns(withoutPostcodes(words))
    .map(({ town, matchPoints }) => ({
      town,
      matchPoints,
      population: town.population,
      point: town,
    }))
  return [...townMatches, ...areas.flatMap((area) => matchInArea(area, words))]
}

/** An address that the data lacks, such as "221B Baker Street, London", still offers its town. */
function matchLongestEnding(sources, parts) {
  for (let first = 0; first < parts.length; first++) {
    const matches = matchEverywhere(sources, parts.slice(first).flat())
    if (matches.length > 0) return matches
  }
  return []
}

/** A square, its station and its kiosk would read as one row three times. */
function isWorthItsRow({ kind, name, areaId }, index, suggestions) {
  const isNamesake = (other) => other.name === name && other.areaId === areaId
  return kind === 'town' || suggestions.findIndex(isNamesake) === index
}

/**
 * @param {object} sources the gazetteer, and each covered area as `{area, town, entries}`
 * @returns `{kind: 'town'|'street'|'address'|'spot', name, detail, lat, lon, areaId?}`, best first
 */
export function suggest(sources, text, { near, language }) {
  const [firstPart, ...laterParts] = text.split(',').map(wordsOf)
  const parts = [firstPart, ...laterParts.map(withoutPostcodes)].filter((part) => part.length > 0)
  if (parts.flat().length > MAX_WORDS) return []
  return matchLongestEnding(sources, parts)
    .map((match) => ({ match, score: scoreOf(match, near) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ match }) =>
      match.entry ? suggestAreaName(match, language) : suggestTown(match, sources.areas, language)
    )
    .filter(isWorthItsRow)
}
