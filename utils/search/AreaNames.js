// The streets, house numbers and named spots of one covered area, made ready for search.

import { bboxContains } from '../geo/Bbox'
import { bboxAround, distanceBetweenM } from '../geo/Distance'
import { fold, hasWordStarting } from './Folding'
import { MATCH_POINTS } from './Ranking'

const MAX_MATCHING_NAMES = 100
const MAX_HOUSES_A_STREET = 5

const startsWithDigit = (word) => /^\d/.test(word)

/** "6 B" and "6b" are one number, while "1-3" and "13" are two. */
function plainNumber(number) {
  return number
    .toLowerCase()
    .replace(/[\s/-]+/g, ' ')
    .replace(/ (?=\D)/g, '')
}

/**
 * A generator that returns one `{kind, name, folded, lat, lon, houses}` for each street and spot.
 * A street that only addresses name is placed at the first of them.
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
  return [...streets.values(), ...others]
}

/** The typed words that the name does not account for. Each of its words takes at most one. */
function wordsBeyond(folded, words) {
  const beyond = [...words]
  for (const nameWord of folded.split(' ')) {
    // The 21 of "21 212th Street" is a house number, not the start of the street's name.
    const fits = (word) => (/^\d+$/.test(word) ? word === nameWord : nameWord.startsWith(word))
    const index = beyond.findIndex(fits)
    if (index >= 0) beyond.splice(index, 1)
  }
  return beyond
}

function matchPointsOf(folded, nameWords) {
  const typed = nameWords.join(' ')
  if (folded === typed) return MATCH_POINTS.ownName.whole
  return folded.startsWith(typed) ? MATCH_POINTS.ownName.start : MATCH_POINTS.laterWord.start
}

/** The houses whose number starts as typed, the shortest number first. */
function housesNumbered(houses, numberWords) {
  const typed = plainNumber(numberWords.join(' '))
  return houses
    .filter(({ number }) => plainNumber(number).startsWith(typed))
    .sort(
      (first, second) =>
        parseInt(first.number, 10) - parseInt(second.number, 10) ||
        first.number.length - second.number.length
    )
    .filter((house, index, sorted) => house.number !== sorted[index - 1]?.number)
    .slice(0, MAX_HOUSES_A_STREET)
}

function matchEntry(entry, words, saysWhere) {
  const beyond = wordsBeyond(entry.folded, words)
  const matchPoints = matchPointsOf(
    entry.folded,
    words.filter((word) => !beyond.includes(word))
  )
  if (beyond.every(saysWhere)) return [{ entry, matchPoints }]

  // A lone letter belongs to the number, as in "6 b", though Berlin starts with it too.
  const numberWords = beyond.filter((word) => word.length === 1 || !saysWhere(word))
  const isNumber = numberWords.every(
    (word, index) => startsWithDigit(word) || (index > 0 && word.length === 1)
  )
  if (entry.kind !== 'street' || !isNumber) return []
  const houses = housesNumbered(entry.houses, numberWords)
  // The street is still the best answer for a number that the data lacks.
  if (houses.length === 0) return [{ entry, matchPoints }]
  return houses.map((house) => ({ entry, house, matchPoints }))
}

/**
 * The `{entry, house?, matchPoints}` that folded words could mean, with the number on either side.
 * @param {Function} saysWhere tells the words that name the area's town, region or country
 */
export function matchAreaNames(entries, words, saysWhere) {
  const plainWords = words.filter((word) => word.length > 1 && !startsWithDigit(word))
  const requiredWords = plainWords.filter((word) => !saysWhere(word))
  const firstWord = requiredWords[0] ?? plainWords[0] ?? words[0]
  return entries
    .filter(({ folded }) => hasWordStarting(folded, firstWord))
    .filter(({ folded }) => requiredWords.every((word) => hasWordStarting(folded, word)))
    .sort((first, second) => first.folded.length - second.folded.length)
    .slice(0, MAX_MATCHING_NAMES)
    .flatMap((entry) => matchEntry(entry, words, saysWhere))
}

/** Every `{entry, house?, distanceM}` within reach of a point. */
export function namesWithin(entries, point, radiusM) {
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
