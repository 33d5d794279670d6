// Builds what the stand-in map draws: npm run data:basemap -- <area.osm.gz>...

import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { gunzipSync } from 'node:zlib'
import osm2geojson from 'osm2geojson-lite'
import { feature } from 'topojson-client'
import atlas from 'world-atlas/countries-110m.json'
import { toWorld } from '../../utils/camera/Mercator'
import { wrapLongitude } from '../../utils/geo/Angles'
import { bboxOf, middleOf } from '../../utils/geo/Bbox'
import { createLocalFrame } from '../../utils/geo/LocalFrame'
import { layerOf } from './Layers'
import { pathTextOf, seaBeside, straightRunsOf } from './Lines'

const FONT_FILE = require.resolve('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf')
const FONT_LICENCE_FILE = require.resolve('@expo-google-fonts/roboto/LICENSE_FONT')
const NAMED_LAYERS = ['avenues', 'streets', 'walks']

/** The lines or rings of a GeoJSON geometry, each an array of `[lon, lat]`. */
function partsOf({ type, coordinates }) {
  if (type === 'LineString') return [coordinates]
  return type === 'MultiPolygon' ? coordinates.flat() : coordinates
}

/** An OpenStreetMap extract as paths and street names, in metres about its middle. */
function buildArea(osmFile) {
  const xml = gunzipSync(readFileSync(osmFile)).toString()
  const options = { completeFeature: true, renderTagged: true, excludeWay: false }
  const { features } = osm2geojson(xml, options)
  const streets = features.filter((each) => layerOf(each) === 'streets')
  const bbox = bboxOf(streets.flatMap((each) => each.geometry.coordinates))
  const frame = createLocalFrame(middleOf(bbox))
  const linesOf = ({ geometry }) =>
    partsOf(geometry).map((part) => part.map(([lon, lat]) => frame.toLocal({ lat, lon })))

  const coasts = features.filter((each) => each.properties.natural === 'coastline')
  const shapes = features
    .filter(layerOf)
    .map((each) => ({ layer: layerOf(each), name: each.properties.name, lines: linesOf(each) }))
    .concat({ layer: 'sea', lines: seaBeside(coasts.flatMap(linesOf)) })

  const paths = {}
  const linesByName = {}
  for (const { layer, name, lines } of shapes) {
    paths[layer] = [...(paths[layer] ?? []), pathTextOf(lines)]
    if (name && NAMED_LAYERS.includes(layer)) {
      linesByName[name] = lines.concat(linesByName[name] ?? [])
    }
  }
  const names = Object.entries(linesByName)
    .flatMap(([name, lines]) => straightRunsOf(lines).map((run) => ({ name, ...run })))
    .sort((a, b) => b.lengthM - a.lengthM)
  return { origin: frame.origin, paths, names }
}

/** A ring on the Mercator plane, in degrees of longitude, running on unbroken past 180. */
function toMercatorRing(ring) {
  let x = ring[0][0]
  return ring.map(([lon, lat]) => {
    x += wrapLongitude(lon - x)
    return { x, y: toWorld({ lat, lon }).y * 360 }
  })
}

/** Antarctica's coast goes right round the world, so it is closed along the map's bottom edge. */
function closeRoundThePole(ring) {
  const [start, end] = [ring[0], ring.at(-1)]
  if (Math.abs(end.x - start.x) < 180) return ring
  return [...ring, { x: end.x, y: -180 }, { x: start.x, y: -180 }]
}

function buildCountries() {
  return feature(atlas, atlas.objects.countries).features.map(({ geometry }) =>
    pathTextOf(partsOf(geometry).map(toMercatorRing).map(closeRoundThePole))
  )
}

function save(name, content) {
  writeFileSync(path.join(__dirname, 'data', `${name}.json`), `${JSON.stringify(content)}\n`)
}

const osmFiles = process.argv.slice(2)
if (osmFiles.length === 0) {
  console.error('Name every area to draw: npm run data:basemap -- <area.osm.gz>...')
  process.exit(1)
}
save('streets', {
  credit: '© OpenStreetMap contributors, ODbL 1.0',
  areas: osmFiles.map(buildArea),
})
save('world', { credit: 'Natural Earth, public domain', countries: buildCountries() })
// As data, the font loads alike on a phone, in a browser and in Jest, with nothing to wait for.
save('font', {
  credit: readFileSync(FONT_LICENCE_FILE, 'utf8'),
  base64: readFileSync(FONT_FILE, 'base64'),
})
