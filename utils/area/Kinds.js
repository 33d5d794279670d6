// What a feature is. OpenStreetMap says so in its tags. Other data sets only give hints, and an
// outline described in words that we don't know is left out, so that a park never becomes a building.

import { HEIGHT_KEYS, statedHeightOf } from './Heights'
import { isSet } from './Tags'

const OTHER_THING_KEYS = [
  'highway',
  'railway',
  'waterway',
  'water',
  'natural',
  'landuse',
  'leisure',
  'boundary',
  'barrier',
]
const CATEGORY_KEYS = ['type', 'subtype', 'class', 'fclass', 'kind', 'category', 'feature_type']
const GROUND_CATEGORY =
  /^(road|street|highway|sidewalk|park|garden|grass|forest|wood|land|land_?use|water|lake|pond|river)s?$/i
const BUILDING_WORD = /building|bldg|footprint|b[aâ]timent|edificio|geb(ae|ä)ude/i
const TREE_CATEGORY = /^(tree|canopy)$/i
const SPECIES_KEY =
  /species|genus|^spc_|(scientific|botanical|latin)_?name|esp[eè]ce|especie|gattung/

const hasKeyLike = (tags, pattern) => Object.keys(tags).some((key) => pattern.test(key))
const hasCategory = (tags, pattern) =>
  CATEGORY_KEYS.some((key) => tags[key] && pattern.test(tags[key]))

function taggedKindOf(tags) {
  if (isSet(tags.building)) return 'building'
  if (isSet(tags.building_part)) return 'part'
  const natural = tags.natural?.toLowerCase()
  if (natural === 'tree') return 'tree'
  const isWood = natural === 'wood' || natural === 'tree_row' || tags.landuse === 'forest'
  return isWood ? 'wood' : null
}

/** Whether tags hold nothing but ids and numbers. */
const isBare = (tags) =>
  Object.entries(tags).every(([key, value]) => key.endsWith('id') || !Number.isNaN(Number(value)))

function outlineKindOf(tags) {
  // Each of Overture's buildings has this, whatever else it lacks.
  if (tags.has_parts) return 'building'
  const isOtherThing =
    OTHER_THING_KEYS.some((key) => isSet(tags[key])) || hasCategory(tags, GROUND_CATEGORY)
  const saysNo = Boolean(tags.building)
  if (isOtherThing || saysNo) return null
  if (statedHeightOf(tags) || hasCategory(tags, BUILDING_WORD)) return 'building'
  // In a table with a building column, a blank there means something else.
  if ('building' in tags) return null
  if (HEIGHT_KEYS.some((key) => key in tags) || hasKeyLike(tags, BUILDING_WORD)) return 'building'
  return isBare(tags) ? 'bare' : 'unknown'
}

function hintedKindOf(tags, geometryType) {
  if (hasCategory(tags, TREE_CATEGORY)) return 'tree'
  if (/Polygon$/.test(geometryType)) return outlineKindOf(tags)
  const isInTreeList = hasKeyLike(tags, SPECIES_KEY) && !('natural' in tags)
  return /Point$/.test(geometryType) && isInTreeList ? 'tree' : null
}

/**
 * 'building', 'part' (of a building), 'tree', 'wood' (trees not mapped one by one), 'bare' (an
 * outline that says nothing), 'unknown' (one that says something else), or null.
 */
export function kindOf({ id, tags, geometry }) {
  const isFromOsm = id !== undefined
  return taggedKindOf(tags) ?? (isFromOsm ? null : hintedKindOf(tags, geometry?.type))
}

/** Whether an OpenStreetMap element can cast a shadow or be searched for. */
export function isOfUse(tags) {
  return Boolean(taggedKindOf(tags) || tags.name || tags.addr_housenumber)
}

export function isUnderground(tags) {
  if (isSet(tags.is_underground)) return true
  if (tags.location) return tags.location.toLowerCase() === 'underground'
  // A layer only orders things: a station under a bridge has a negative one, and a height.
  const isBelow =
    Number(tags.layer) < 0 ||
    (tags.building_levels === '0' && isSet(tags.building_levels_underground))
  return isBelow && !statedHeightOf(tags)
}
