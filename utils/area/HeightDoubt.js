// A city's table seldom says whether its heights are in metres or feet, above the ground or above
// the sea. The user is told which column is in doubt, so that a misreading is never silent.

import { sampleOf } from '../math/Sample'
import { certainHeightOf, UNITLESS_KEYS } from './Heights'

const SAMPLE_SIZE = 100
const HEIGHT_WORD = /height|hgt|extrusion|hauteur|altura|altezza|h(oe|ö)he|hoogte/

/** OpenStreetMap, Overture and Microsoft's footprints define `height` as metres. */
const isAlwaysMetric = ({ id, tags }) =>
  id || tags.building || tags.natural || tags.has_parts || tags.confidence

function doubtAbout(feature) {
  const { tags } = feature
  if (certainHeightOf(tags)) return null
  const holdsNumber = (key) => Number(tags[key]) > 0
  const usedKey = UNITLESS_KEYS.find(holdsNumber)
  if (usedKey) return isAlwaysMetric(feature) ? null : { kind: 'unit', key: usedKey }
  const unusedKey = Object.keys(tags).find((key) => HEIGHT_WORD.test(key) && holdsNumber(key))
  return unusedKey ? { kind: 'unused', key: unusedKey } : null
}

/** `{kind: 'unit' | 'unused', key}` where most features have a height in doubt, or else null. */
export function findHeightDoubt(features) {
  const sample = sampleOf(features, SAMPLE_SIZE)
  const doubts = sample.map(doubtAbout).filter(Boolean)
  return doubts.length > sample.length / 2 ? doubts[0] : null
}
