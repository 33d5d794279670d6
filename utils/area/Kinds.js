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
// Each building of Overture, of Microsoft's US footprints and of Google's has one of these.
const BUILDING_SET_KEYS = ['has_parts', 'capture_dates_range', 'full_plus_code']
// Ids, and the colours that geojson.io adds.
const MEANINGLESS_KEY = /id$|^(fill|stroke)$/
const ABSENT_BUILDING = /^(proposed|demolished|destroyed|collapsed|razed)$/i
// Tree lists keep the sites where a tree once stood, or could.
const ABSENT_TREE = /^(stump|removed|vacant( site.*)?|planting site.*)$/i

const hasKeyLike = (tags, pattern) => Object.keys(tags).some((key) => pattern.test(key))
const hasCategory = (tags, pattern) =>
  CATEGORY_KEYS.some((key) => tags[key] && pattern.test(tags[key]))

function taggedKindOf(tags) {
  if (isSet(tags.building)) return ABSENT_BUILDING.test(tags.building) ? null : 'building'
  if (isSet(tags.building_part)) return 'part'
  const natural = tags.natural?.toLowerCase()
  if (natural === 'tree') return 'tree'
  const isWood = natural === 'wood' || natural === 'tree_row' || tags.landuse === 'forest'
  return isWood ? 'wood' : null
}

/** Whether tags hold no words about what they describe. */
const isBare = (tags) =>
  Object.keys(tags).every((key) => MEANINGLESS_KEY.test(key) || !Number.isNaN(Number(tags[key])))

const isCrown = (tags) =>
  Object.keys(tags).some((key) => tags[key] && (key === 'tree_height' || SPECIES_KEY.test(key)))

function outlineKindOf(tags) {
  if (BUILDING_SET_KEYS.some((key) => key in tags)) return 'building'
  const isOtherThing =
    OTHER_THING_KEYS.some((key) => isSet(tags[key])) || hasCategory(tags, GROUND_CATEGORY)
  const saysNo = Boolean(tags.building)
  if (isOtherThing || saysNo) return null
  if (statedHeightOf(tags)) return isCrown(tags) ? 'tree' : 'building'
  if (hasCategory(tags, BUILDING_WORD)) return 'building'
  // In a table with a building column, a blank there means something else.
  if ('building' in tags) return null
  if (HEIGHT_KEYS.some((key) => key in tags) || hasKeyLike(tags, BUILDING_WORD)) return 'building'
  return isBare(tags) ? 'bare' : 'unknown'
}

function hintedKindOf(tags, geometryType) {
  if (hasCategory(tags, TREE_CATEGORY)) return 'tree'
  if (/Polygon$/.test(geometryType)) return outlineKindOf(tags)
  const isInTreeList = hasKeyLike(tags, SPECIES_KEY) && !('natural' in tags)
  if (!/Point$/.test(geometryType) || !isInTreeList) return null
  return Object.values(tags).some((value) => ABSENT_TREE.test(value)) ? null : 'tree'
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
