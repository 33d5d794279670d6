import { mapInSteps } from '../jobs/Steps'
import { shapesOf } from './Geometry'
import { AreaFileRefusal } from './Refusal'
import { tagsOf } from './Tags'

// Other ids, such as a table's row numbers, mean nothing outside their own file.
const OSM_ID = /^(node|way|relation)\/\d+$/
// QGIS and ogr2ogr pack most tags into one text: "height"=>"12","roof:shape"=>"flat".
const PACKED_TAG = /"([^"]+)"=>"([^"]*)"/g

function unpack(packedTags) {
  const matches = [...packedTags.matchAll(PACKED_TAG)]
  return Object.fromEntries(matches.map(([, key, value]) => [key, value]))
}

/** Properties as tags, with those that a tool has nested brought up beside the others. */
function flatTagsOf(properties) {
  const tags = tagsOf(properties)
  const nested = tags.other_tags ? unpack(tags.other_tags) : properties.tags
  if (typeof nested === 'object') Object.assign(tags, tagsOf(nested))
  // Overture nests its names.
  if (properties.names?.primary) tags.name = String(properties.names.primary)
  return tags
}

/** Repairing an outline in a GIS can leave it in a collection, beside stray lines. */
function outlinesIn({ geometries }) {
  const coordinates = geometries.flatMap((geometry) => shapesOf(geometry).polygons)
  return { type: 'MultiPolygon', coordinates }
}

function featureOf(feature) {
  const { id, properties, geometry = null } = feature ?? {}
  const tags = flatTagsOf(properties ?? {})
  return {
    id: [id, tags['@id'], tags.id].find((candidate) => OSM_ID.test(candidate)),
    tags,
    geometry: Array.isArray(geometry?.geometries) ? outlinesIn(geometry) : geometry,
  }
}

/** ArcGIS and WFS servers stop at a set number of features, and only say so inside the file. */
function isCutShort({ properties, exceededTransferLimit, numberMatched, numberReturned }) {
  return (
    exceededTransferLimit || properties?.exceededTransferLimit || numberMatched > numberReturned
  )
}

/** Gives `{features}`, each `{id, tags, geometry}`. Only those from OpenStreetMap have an id. */
export function* geoJsonFeaturesOf(collection) {
  if (isCutShort(collection)) throw new AreaFileRefusal('damaged')
  return { features: yield* mapInSteps(collection.features, featureOf) }
}
