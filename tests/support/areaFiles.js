// Made-up area files for tests and the benchmark.

import { boxCaster } from './casters'

/** In Lyon, far from every bundled area. */
export const TOWN_CENTER = { lat: 45.76, lon: 4.84 }

const PLOT_M = 30
const HOUSE_M = 12
const OSM_HISTORY =
  'visible="true" version="3" changeset="7702155" timestamp="2021-03-28T22:08:39Z" user="mapper" uid="1"'

/** A GeoJSON feature whose outline is a `boxCaster`'s, about the town's centre. */
export function boxFeature(properties, box) {
  const { footprint } = boxCaster({ center: TOWN_CENTER, ...box })
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: footprint } }
}

export function pointFeature(properties, { lat, lon } = TOWN_CENTER) {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } }
}

export const geoJsonOf = (features) => JSON.stringify({ type: 'FeatureCollection', features })

/** Houses on a square grid north-east of the centre. Every third has no height. */
function housesOf({ buildingCount, heightM = 12, center = TOWN_CENTER }) {
  const perRow = Math.ceil(Math.sqrt(buildingCount))
  return Array.from({ length: buildingCount }, (_, index) => {
    const column = index % perRow
    const row = Math.floor(index / perRow)
    const tags = { building: 'yes', 'addr:street': `Rue ${row}`, 'addr:housenumber': column + 1 }
    if (index % 3 < 2) tags.height = heightM
    const plot = { center, eastM: column * PLOT_M, northM: row * PLOT_M }
    return boxFeature(tags, { ...plot, widthM: HOUSE_M, depthM: HOUSE_M })
  })
}

export const townAsGeoJson = (town) => geoJsonOf(housesOf(town))

function houseAsOsmXml({ properties, geometry }, wayId) {
  const corners = geometry.coordinates[0].slice(1)
  const nodeIds = corners.map((_, corner) => wayId * corners.length + corner)
  const nodes = corners.map(
    ([lon, lat], corner) =>
      `<node id="${nodeIds[corner]}" ${OSM_HISTORY} lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"/>`
  )
  const references = [...nodeIds, nodeIds[0]].map((id) => `<nd ref="${id}"/>`)
  const tags = Object.entries(properties).map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
  return [...nodes, `<way id="${wayId}" ${OSM_HISTORY}>`, ...references, ...tags, '</way>'].join(
    '\n'
  )
}

export function townAsOsmXml(town) {
  return `<osm version="0.6">\n${housesOf(town).map(houseAsOsmXml).join('\n')}\n</osm>`
}
