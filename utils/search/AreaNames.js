// The streets, house numbers and named spots of one covered area, made ready for search.

import { bboxContains } from '../geo/Bbox'
import { bboxAround, distanceBetweenM } from '../geo/Distance'
import { fold, hasWordStarting } from './Folding'
import { MATCH_POINTS } from './Ranking'

const MAX_MATCHES = 60
const MAX_HOUSES_A_STREET = 5
const HOUSE_NUMBER = /^[\d ]+(?:[a-z]|bis|ter)?$/

const startsWithDigit = (word) => /^\d/.test(word)

/** "6 B" and "6b" are one number, while "1-3" and "13" are two. */
function plainNumber(number) {
  return number
    .toLowerCase()
    .replace(/[\s/,;.-]+/g, ' ')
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
  // Shortest first, so that a search that stops early has met every whole name.
  return [...streets.values(), ...others].sort(
    (first, second) => first.folded.length - second.folded.length
  )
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

/** The houses whose number starts as typed, the lowest first and each number once. */
function housesNumbered(houses, numberWords) {
  const typed = plainNumber(numberWords.join(' '))
  // Its first digits are far cheaper to check than a whole number.
  const [digits] = /^\d+/.exec(typed)
  return houses
    .filter(({ number }) => number.startsWith(digits) && plainNumber(number).startsWith(typed))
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
  if (entry.kind !== 'street' || !startsWithDigit(numberWords[0])) return []
  const houses = housesNumbered(entry.houses, numberWords)
  if (houses.length > 0) return houses.map((house) => ({ entry, house, matchPoints }))
  // The street is still the best answer for a number that the data lacks.
  return HOUSE_NUMBER.test(numberWords.join(' ')) ? [{ entry, matchPoints }] : []
}

/**
 * The `{entry, house?, matchPoints}` that folded words could mean, with the number on either side.
 * @param {Function} saysWhere tells the words that name the area's town, region or country
 */
export function matchAreaNames(entries, words, saysWhere) {
  const endsNumber = (index) => index > 0 && HOUSE_NUMBER.test(words[index - 1] + words[index])
  const plainWords = words.filter(
    (word, index) => word.length > 1 && !startsWithDigit(word) && !endsNumber(index)
  )
  // One word that the name must have rules out nearly all of them quickly.
  const keyWord = plainWords.find((word) => !saysWhere(word)) ?? plainWords[0] ?? words[0]
  const matches = []
  for (const entry of entries.filter(({ folded }) => folded.includes(keyWord))) {
    if (matches.length >= MAX_MATCHES) break
    if (hasWordStarting(entry.folded, keyWord)) matches.push(...matchEntry(entry, words, saysWhere))
  }
  return matches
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
