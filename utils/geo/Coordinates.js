// Reads coordinates as people type and paste them. The text is cut in two wherever a cut is
// possible, and counts as a point only if exactly one cut leaves an angle on each side.

import { withWesternDigits } from '../units/Digits'
import { findLinkedPoint } from './MapLinks'

const MAX_PAIR_LENGTH = 120

const LABEL = '(?:(lat|latitude?|lon|long|lng|longitude?)\\.? ?[:=]? ?)?'
const LETTER = '([nsewo])?'
const NUMBER = '(\\d+(?:[.,]\\d+)?)'
const MINUTES_AND_SECONDS = `(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER} ?"?| ?')?| ?°)?`
const ANGLE = new RegExp(`^${LABEL}${LETTER} ?([+-])?${NUMBER}${MINUTES_AND_SECONDS} ?${LETTER}$`)
// A separator, or a compass letter with nothing after it to separate: 48.85N2.29E.
const CUT = / ?[,;/] ?| |[nsewo](?=\d)/g
// What is copied along with a pair: a heading, brackets, quotes and closing punctuation.
const WRAPPING = /^(?:gps|coord[a-zé]*) ?:? ?|^[([{"@] ?| ?[)\]}".,;]+$/g

const AXIS_OF_LETTER = { n: 'lat', s: 'lat', e: 'lon', w: 'lon', o: 'lon' }

const NOT_COORDINATES = { status: 'notCoordinates' }
const OUT_OF_RANGE = { status: 'outOfRange' }
const ambiguous = (reason) => ({ status: 'ambiguous', reason })

/** Lower case, with one spelling for each look-alike sign and without invisible marks. */
function tidy(text) {
  return withWesternDigits(text)
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
}

function axisOfLabel(label) {
  return label.startsWith('lat') ? 'lat' : 'lon'
}

/** One half of a pair, or null if the text is not an angle. */
function readAngle(text) {
  const match = ANGLE.exec(text)
  if (!match) return null
  const [, label, letterBefore, sign, degreesText, minutesText, secondsText, letterAfter] = match
  const letter = letterBefore ?? letterAfter
  const parts = [degreesText, minutesText, secondsText].filter(Boolean)

  const hasEarlyFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part))
  const isRowOfNumbers = parts.length > 1 && !letter && !text.includes('°')
  if (hasEarlyFraction || isRowOfNumbers || (letterBefore && letterAfter)) return null

  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')))
  const sizeDeg = degrees + minutes / 60 + seconds / 3600
  const isNegative = sign === '-' || letter === 's' || letter === 'w'
  return {
    angleDeg: isNegative && sizeDeg > 0 ? -sizeDeg : sizeDeg,
    axes: [label && axisOfLabel(label), AXIS_OF_LETTER[letter]].filter(Boolean),
    letter,
    sign,
    decimalMark: /[.,]/.exec(text)?.[0],
    overflows: minutes >= 60 || seconds >= 60,
  }
}

/** Every way to read the text as two angles. Compass letters go on both or on neither. */
function readingsOf(text) {
  const readings = [...text.matchAll(CUT)].map(({ 0: cut, index }) => {
    const secondStart = index + cut.length
    const firstEnd = AXIS_OF_LETTER[cut] ? secondStart : index
    return [readAngle(text.slice(0, firstEnd)), readAngle(text.slice(secondStart))]
  })
  return readings.filter(([first, second]) => first && second && !first.letter === !second.letter)
}

function checkRange({ lat, lon }) {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { status: 'ok', lat, lon } : OUT_OF_RANGE
}

function pointOf(angles) {
  const marks = angles.map(({ decimalMark }) => decimalMark)
  if (marks.includes(',') && marks.includes('.')) return ambiguous('commas')
  // O is east in German, and west in French and Spanish.
  if (angles.some(({ letter }) => letter === 'o')) return ambiguous('letterO')
  if (angles.some(({ letter, sign }) => letter && sign)) return ambiguous('signAndLetter')

  // Latitude comes first unless the text itself says otherwise.
  const [lat, lon] = angles[0].axes.includes('lon') ? [angles[1], angles[0]] : angles
  if (lat.axes.includes('lon') || lon.axes.includes('lat')) return ambiguous('sameAxis')
  if (lat.overflows || lon.overflows) return OUT_OF_RANGE
  return checkRange({ lat: lat.angleDeg, lon: lon.angleDeg })
}

/**
 * @returns `{status: 'ok', lat, lon}`, `{status: 'outOfRange'}`, `{status: 'notCoordinates'}` or
 *   `{status: 'ambiguous', reason: 'commas'|'letterO'|'signAndLetter'|'sameAxis'}`
 */
export function parseCoordinates(text) {
  const tidied = tidy(text)
  const linkedPoint = findLinkedPoint(tidied)
  if (linkedPoint) return checkRange(linkedPoint)

  const pair = tidied.replace(WRAPPING, '').replace(/"([a-z]{3,})"/g, '$1')
  const looksLikePostcode = /^\d+[ /]\d+$/.test(pair)
  if (pair.length > MAX_PAIR_LENGTH || looksLikePostcode) return NOT_COORDINATES

  const readings = readingsOf(pair)
  if (readings.length === 0) return NOT_COORDINATES
  const isAlsoOneAngle = readAngle(pair) !== null && pair.includes(',')
  if (readings.length > 1 || isAlsoOneAngle) return ambiguous('commas')
  // Half of a pair in degrees and minutes, such as 48° 51.5, is not yet a point.
  return readAngle(pair) ? NOT_COORDINATES : pointOf(readings[0])
}
