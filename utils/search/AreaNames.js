// The streets, house numbers and named spots of one covered area, made ready for search.

import { bboxContains } from '../geo/Bbox'
import { bboxAround, distanceBetweenM } from '../geo/Distance'
import { fold, hasWordStarting } from './Folding'
import { MATCH_POINTS } from './Ranking'

const MAX_MATCHES = 60
const MAX_HOUSES_A_STREET = 5
// A word that can be a house number or a piece of one, as in "6 b" and "25 bis".
const NUMBER_WORD = /^\d*(?:[a-z]|bis|ter)?$/
const ORDINAL_ENDING = /(?:st|nd|rd|th)$/

/** "6 B" and "6b" are one number, while "1-3" and "13" are two. */
function plainNumber(number) {
  return number
    .toLowerCase()
    .replace(/[\s/,;.-]+/g, ' ')
    .replace(/ (?=\D)/g, '')
}

/**
 * A generator that returns `{entries, allFolded}`: a `{kind, name, folded, lat, lon, houses}` for
 * each street and spot, and all of their names as one text. A street that only addresses name is
 * placed at the first of them.
 */
export function* indexAreaNames({ addresses, spots }) {
  const entryOf = (kind, name, { lat, lon }) => ({
    kind,
    name,
    folded: fold(name),
    lat,
    lon,
    houses: [],
  })
  const streets = new Map()
  const others = []
  for (const spot of spots) {
    const entry = entryOf(spot.kind, spot.name, spot)
    if (spot.kind === 'street') streets.set(spot.name, entry)
    else others.push(entry)
    yield
  }
  for (const address of addresses) {
    const { street } = address
    if (!streets.has(street)) streets.set(street, entryOf('street', street, address))
    streets.get(street).houses.push(address)
    yield
  }
  // Shortest first, so that a search that stops early has met every whole name.
  const entries = [...streets.values(), ...others].sort(
    (first, second) => first.folded.length - second.folded.length
  )
  return { entries, allFolded: entries.map(({ folded }) => folded).join(' ') }
}

/** The 21 of "21 212th Street" does not start the street's name, but "212 Street" is that name. */
function standsFor(word, nameWord) {
  if (!hasWordStarting(nameWord, word)) return false
  return /\D/.test(word) || word === nameWord.replace(ORDINAL_ENDING, '')
}

/** Divides typed words into those of a name, one for each of its own at most, and the others. */
function divideWords(words, folded) {
  const nameWords = []
  const otherWords = [...words]
  for (const nameWord of folded.split(' ')) {
    const word = otherWords.includes(nameWord)
      ? nameWord
      : otherWords.find((other) => standsFor(other, nameWord))
    if (!word) continue
    nameWords.push(word)
    otherWords.splice(otherWords.lastIndexOf(word), 1)
  }
  return { nameWords, otherWords }
}

const isHouseNumber = (words) =>
  /^\d/.test(words[0]) && words.every((word) => NUMBER_WORD.test(word))

/** The entries whose names take the most words, leaving none or a street's house number. */
function bestFitsOf({ entries, allFolded }, words) {
  // The words that a name must have rule out most areas, and then nearly all names, quickly.
  const neededWords = words.filter((word) => !NUMBER_WORD.test(word))
  if (!neededWords.every((word) => allFolded.includes(word))) return []
  const keyWord = neededWords[0] ?? words[words.length - 1]
  const fitsByWordsLeft = words.map(() => [])
  for (const entry of entries.filter(({ folded }) => folded.includes(keyWord))) {
    if (fitsByWordsLeft[0].length === MAX_MATCHES) break
    if (!hasWordStarting(entry.folded, keyWord)) continue
    const { nameWords, otherWords } = divideWords(words, entry.folded)
    const isAddress = entry.kind === 'street' && nameWords.length > 0 && isHouseNumber(otherWords)
    if (otherWords.length === 0 || isAddress) {
      fitsByWordsLeft[otherWords.length].push({ entry, nameWords, numberWords: otherWords })
    }
  }
  return fitsByWordsLeft.find((fits) => fits.length > 0) ?? []
}

function matchPointsOf(folded, nameWords) {
  if (folded === nameWords.join(' ')) return MATCH_POINTS.ownName.whole
  return folded.startsWith(nameWords[0]) ? MATCH_POINTS.ownName.start : MATCH_POINTS.laterWord.start
}

/** The houses whose number starts as typed, the lowest first and each number once. */
function housesNumbered(houses, numberWords) {
  if (numberWords.length === 0) return []
  const typed = plainNumber(numberWords.join(' '))
  // Its first digits are far cheaper to check than a whole number.
  const [digits] = /^\d+/.exec(typed)
  const alike = houses.filter(({ number }) => number.startsWith(digits))
  const found = alike.filter(({ number }) => plainNumber(number).startsWith(typed))
  // What follows the number may be a staircase, a flat or a postcode.
  if (found.length === 0) return housesNumbered(alike, numberWords.slice(0, -1))
  return found
    .sort(
      (first, second) =>
        parseInt(first.number, 10) - parseInt(second.number, 10) ||
        first.number.length - second.number.length
    )
    .filter((house, index, sorted) => house.number !== sorted[index - 1]?.number)
    .slice(0, MAX_HOUSES_A_STREET)
}

/** Each `{entry, house?, nameWords, matchPoints}` that folded words could mean, in any order. */
export function matchAreaNames(names, words) {
  const matches = []
  for (const { entry, nameWords, numberWords } of bestFitsOf(names, words)) {
    if (matches.length >= MAX_MATCHES) break
    const match = { entry, nameWords, matchPoints: matchPointsOf(entry.folded, nameWords) }
    const houses = housesNumbered(entry.houses, numberWords)
    matches.push(...houses.map((house) => ({ ...match, house })))
    // The street is still the best answer for a number that the data lacks.
    if (houses.length === 0) matches.push(match)
  }
  return matches
}

/** Every `{entry, house?, distanceM}` within reach of a point. */
export function namesWithin({ entries }, point, radiusM) {
  const bbox = bboxAround(point, radiusM)
  const found = []
  function consider(entry, house) {
    if (!bboxContains(bbox, house ?? entry)) return
    const distanceM = distanceBetweenM(point, house ?? entry)
    if (distanceM <= radiusM) found.push({ entry, house, distanceM })
  }
  for (const entry of entries) {
    consider(entry)
    for (const house of entry.houses) consider(entry, house)
  }
  return found
}
