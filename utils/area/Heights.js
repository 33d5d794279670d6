// Heights as people and open data sets write them.

import { METRES_PER_FOOT } from '../units/Length'

export const STOREY_HEIGHT_M = 3.3
// Heights taken from satellite pictures sometimes miss the roof, and give a house half a metre.
const MIN_STOREY_M = 2
const INCHES_PER_FOOT = 12
// Above these a value is a typing mistake or a code for "unknown", such as 9999.
const MAX_HEIGHT_M = 900
const MAX_LEVELS = 200

// These name no unit. They are read as metres, though some cities fill them with feet.
export const UNITLESS_KEYS = [
  'height',
  'building_height',
  'bldg_height',
  'measuredheight',
  'tree_height',
]
const METRE_KEYS = [
  'height_m',
  'heightm',
  'hgt_median_m',
  'hauteur',
  'hauteurenm',
  'altura',
  'hoehe',
  'height_osm',
  'height_google',
]
// New York's footprints give `height_roof` in feet, and a shapefile cuts that to ten letters.
const FOOT_KEYS = ['height_ft', 'height_feet', 'height_roof', 'height_roo', 'heightroof']
const LEVEL_KEYS = [
  'building_levels',
  'levels',
  'num_floors',
  'numfloors',
  'floors',
  'storeys',
  'stories',
  'nb_etages',
  'nombre_d_etages',
  'numberoffloorsaboveground',
]
export const HEIGHT_KEYS = [...UNITLESS_KEYS, ...METRE_KEYS, ...FOOT_KEYS, ...LEVEL_KEYS]

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`
const BARE_NUMBER = new RegExp(`^${NUMBER}$`)
const METRES = new RegExp(String.raw`^${NUMBER}\s*(?:m\.?|met(?:er|re|ro)s?|mètres?)$`, 'i')
const FEET_AND_INCHES = new RegExp(
  String.raw`^${NUMBER}\s*(?:ft\.?|feet|foot|['’′])\s*(?:${NUMBER}\s*(?:in|''|["”″])?)?$`,
  'i'
)

const toNumber = (digits = '0') => Number(digits.replace(',', '.'))

/** `12`, `12,5 m`, `40 ft` or `7'4"` in metres, or NaN. A bare number counts `bareUnitM` each. */
export function parseLengthM(text = '', bareUnitM = 1) {
  if (BARE_NUMBER.test(text)) return toNumber(text) * bareUnitM
  const metric = METRES.exec(text)
  if (metric) return toNumber(metric[1])
  const imperial = FEET_AND_INCHES.exec(text)
  if (!imperial) return NaN
  return (toNumber(imperial[1]) + toNumber(imperial[2]) / INCHES_PER_FOOT) * METRES_PER_FOOT
}

const parseFeetM = (text) => parseLengthM(text, METRES_PER_FOOT)
const parseCount = (text) => (BARE_NUMBER.test(text) ? toNumber(text) : NaN)

function firstPlausible(tags, keys, parse, max) {
  for (const key of keys) {
    const value = tags[key] ? parse(tags[key]) : NaN
    if (value > 0 && value <= max) return value
  }
  return null
}

/** The height in metres under a key whose unit is known, or null. */
export function certainHeightOf(tags) {
  return (
    firstPlausible(tags, METRE_KEYS, parseLengthM, MAX_HEIGHT_M) ??
    firstPlausible(tags, FOOT_KEYS, parseFeetM, MAX_HEIGHT_M)
  )
}

/** The height in metres that tags give as a length, or null. */
export function measuredHeightOf(tags) {
  return certainHeightOf(tags) ?? firstPlausible(tags, UNITLESS_KEYS, parseLengthM, MAX_HEIGHT_M)
}

/** A building's `{heightM, heightFrom}` from its height or else its levels, or null. */
export function statedHeightOf(tags) {
  const heightM = measuredHeightOf(tags)
  const levels = firstPlausible(tags, LEVEL_KEYS, parseCount, MAX_LEVELS)
  const isTooLow = levels && heightM < MIN_STOREY_M
  if (heightM && !isTooLow) return { heightM, heightFrom: 'measured' }
  return levels && { heightM: levels * STOREY_HEIGHT_M, heightFrom: 'levels' }
}
