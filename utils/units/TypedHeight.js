import { withWesternDigits } from './Digits'
import { toDisplayLength, toMetres } from './Length'

export const MAX_HEIGHT_M = 500

// Some keypads offer only a comma, so both marks start the decimals.
const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/
// "1,200" is 1200 to one reader and 1.2 to another, so it is refused instead of guessed at.
const THREE_DECIMALS = /[.,]\d{3}/

/**
 * Reads a height typed in the user's units. A blank is never 0, because 0 erases.
 * @returns `{status: 'ok', heightM}`, or the status 'blank', 'notANumber', 'tooManyDecimals' or
 *   'outOfRange'
 */
export function parseHeight(text, units) {
  const typed = withWesternDigits(text).trim()
  if (typed === '') return { status: 'blank' }
  if (!DECIMAL_NUMBER.test(typed)) return { status: 'notANumber' }
  if (THREE_DECIMALS.test(typed)) return { status: 'tooManyDecimals' }

  // To the millimetre, or the 1640.42 ft shown for 500 m would be over the limit.
  const heightM = Number(toMetres(Number(typed.replace(',', '.')), units).toFixed(3))
  if (typed.startsWith('-') || heightM > MAX_HEIGHT_M) return { status: 'outOfRange' }
  return { status: 'ok', heightM }
}

/** A stored height as the text that a height field starts with. */
export function toTypedHeight(heightM, units, locale) {
  const { value } = toDisplayLength(heightM, units)
  return value.toLocaleString(locale, { maximumFractionDigits: 2, useGrouping: false })
}
