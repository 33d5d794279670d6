// Works out which words of typed text name a place, and which only say where it is.

import { bboxesOverlap } from '../geo/Bbox'
import { bboxAround } from '../geo/Distance'
import { matchAreaNames } from './AreaNames'
import { fold, hasWordStarting, wordsOf } from './Folding'
import { MATCH_POINTS, scoreOf } from './Ranking'
import { spellingsOf } from './Spellings'

const MAX_WORDS = 16
// Streets and spots rank like towns of these sizes.
const POPULATION_OF_KIND = { street: 2000, spot: 200 }
const DISTRICT_REACH_M = 2000
// That of a town of 30,000 by its own name: "10 Downing Street" must not offer Street in Somerset.
const MIN_CLOSING_TOWN_SCORE = 7.5
const MAX_CLOSING_WORDS = 4
// The data has no postcodes. Before the first comma, a long number may be a house's.
const POSTCODE = /^\d{4,}$/

const withoutPostcodes = (words) => words.filter((word) => !POSTCODE.test(word))
const endingsOf = (items) => items.map((_, first) => items.slice(first))
const isWholeName = ({ matchPoints }) => matchPoints >= MATCH_POINTS.otherName.whole

/** The matches of the first attempt that has any. */
function firstMatches(attempts, match) {
  for (const attempt of attempts) {
    const matches = match(attempt)
    if (matches.length > 0) return matches
  }
  return []
}

/** The words as typed, then without more and more of those at their ends that say where an area is. */
function trimmingsOf(words, area, town) {
  const whereabouts = fold(`${area.name} ${town.name}`)
  // Only whole words of these count, or "St" would stand for the United States.
  const widerWords = `${town.region.folded} ${town.country.folded}`.split(' ')
  const isWhereWord = (word) =>
    hasWordStarting(whereabouts, word) || widerWords.includes(word) || POSTCODE.test(word)
  const trimmings = [words]
  for (let end = words.length - 1; end > 0 && isWhereWord(words[end]); end--) {
    trimmings.push(words.slice(0, end))
  }
  const townWords = wordsOf(town.name)
  const startsWithTown = words.join(' ').startsWith(`${townWords.join(' ')} `)
  return startsWithTown ? [...trimmings, words.slice(townWords.length)] : trimmings
}

function matchInArea({ area, town, names }, words) {
  const trimmings = trimmingsOf(words, area, town)
  return firstMatches(trimmings, (trimmed) => matchAreaNames(names, trimmed)).map((match) => {
    const population = POPULATION_OF_KIND[match.entry.kind]
    // Houses share their street's point here, so that nearness never reorders their numbers.
    return { ...match, area, town, population, point: match.entry }
  })
}

/** The names that account for the most words, whichever area they are in. */
function matchInAreas(areas, words) {
  const matches = areas.flatMap((area) => matchInArea(area, words))
  const mostWords = Math.max(...matches.map(({ nameWords }) => nameWords.length))
  return matches.filter(({ nameWords }) => nameWords.length === mostWords)
}

function matchInTowns(gazetteer, words) {
  return gazetteer.matchTowns(withoutPostcodes(words)).map(({ town, matchPoints }) => {
    return { town, matchPoints, population: town.population, point: town }
  })
}

function matchEverywhere({ gazetteer, areas }, typedWords) {
  return firstMatches(spellingsOf(typedWords), (words) => [
    ...matchInTowns(gazetteer, words),
    ...matchInAreas(areas, words),
  ])
}

/**
 * Finds what follows a comma, then looks there for what comes before it: a postal address may name
 * a district rather than the area's town. "221B Baker Street, London" offers just the town.
 */
function matchByParts(sources, [firstPart, ...laterParts]) {
  const places = firstMatches(endingsOf(laterParts), (parts) =>
    matchEverywhere(sources, parts.flat())
  )
  const reaches = places.filter(isWholeName).map(({ point }) => bboxAround(point, DISTRICT_REACH_M))
  const areas = sources.areas.filter(({ area }) =>
    reaches.some((reach) => bboxesOverlap(area.bbox, reach))
  )
  const inPlace = firstMatches(spellingsOf(firstPart), (words) => matchInAreas(areas, words))
  return inPlace.length > 0 ? inPlace : places
}

/** The town that ends a text, with or without a comma before it or a postcode beside it. */
function matchClosingTown({ gazetteer }, words) {
  const closingWords = words.filter((word) => !/\d/.test(word)).slice(-MAX_CLOSING_WORDS)
  const isSure = (match) => isWholeName(match) && scoreOf(match) >= MIN_CLOSING_TOWN_SCORE
  return firstMatches(endingsOf(closingWords), (ending) =>
    matchInTowns(gazetteer, ending).filter(isSure)
  )
}

/** Every `{town, matchPoints, population, point, area?, entry?, house?}` that text could mean. */
export function matchText(sources, text) {
  const [firstPart, ...laterParts] = text.split(',').map(wordsOf)
  const parts = [firstPart, ...laterParts.map(withoutPostcodes)]
  const words = parts.flat()
  if (words.length > MAX_WORDS) return []
  const ways = [
    () => matchEverywhere(sources, words),
    () => matchByParts(sources, parts),
    () => matchClosingTown(sources, words),
  ]
  return firstMatches(ways, (way) => way())
}
