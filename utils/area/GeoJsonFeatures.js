import { mapInSteps } from '../jobs/Steps'
import { tagsOf } from './Tags'

// Other ids, such as a table's row numbers, mean nothing outside their own file.
const OSM_ID = /^(node|way|relation)\/\d+$/

function featureOf(feature) {
  const tags = tagsOf(feature?.properties ?? {})
  // Overture nests its names.
  const nestedName = feature?.properties?.names?.primary
  if (nestedName) tags.name = String(nestedName)
  const id = [feature?.id, tags['@id'], tags.id].find((candidate) => OSM_ID.test(candidate))
  return { id, tags, geometry: feature?.geometry ?? null }
}

/** Gives `{features}`, each `{id, tags, geometry}`. Only those from OpenStreetMap have an id. */
export function* geoJsonFeaturesOf(features) {
  return { features: yield* mapInSteps(features, featureOf) }
}
