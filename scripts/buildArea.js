import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { gunzipSync } from 'node:zlib'
import { readAreaFile } from '../utils/area/AreaFile'
import { layOutArea } from '../utils/area/AreaFolder'
import { canopyCastersOf } from '../utils/area/Canopy'
import { isOnGlobe } from '../utils/area/Geometry'
import { bboxOf } from '../utils/geo/Bbox'
import { runToEnd } from '../utils/jobs/Slices'
import { readRaster } from './area/readRaster'
import { writeBundle } from './area/writeBundle'

const USAGE = `Usage: npm run data:area -- <folder> --name <name> [options]

  --map <file>        OSM XML, Overpass JSON or GeoJSON, plain or .gz
  --canopy <file>     a GeoTIFF of canopy heights in metres (give this, --map or both)
  --center <lat,lon>  where the map flies to; by default an open spot in the middle
  --credit <text>     shown on the map; by default OpenStreetMap's, for its data
  --steep             says on the map that hills are not modelled
  --out <directory>   by default assets/data/areas`

const OPTIONS = {
  name: { type: 'string' },
  map: { type: 'string' },
  canopy: { type: 'string' },
  center: { type: 'string' },
  credit: { type: 'string' },
  steep: { type: 'boolean' },
  out: { type: 'string', default: 'assets/data/areas' },
}
const FOLDER_NAME = /^[\w-]+$/
const NOTHING = { casters: [], addresses: [], spots: [], buildingCount: 0, treeCount: 0 }

function readMap(file) {
  const bytes = readFileSync(file)
  return readAreaFile((file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString())
}

function extentOf({ positionAt, columnCount, rowCount }) {
  return bboxOf([positionAt(0, 0), positionAt(columnCount, rowCount)])
}

async function readContent({ map, canopy, credit }) {
  const mapped = map ? await readMap(map) : NOTHING
  const raster = canopy && (await readRaster(readFileSync(canopy)))
  const cells = raster ? canopyCastersOf(raster) : []
  const content = {
    ...mapped,
    casters: mapped.casters.concat(cells),
    treeCount: mapped.treeCount + cells.length,
    surveyedBbox: map ? mapped.surveyedBbox : extentOf(raster),
    credit: credit ?? (canopy ? null : mapped.credit),
  }
  if (content.casters.length === 0) throw new Error('The raster has no canopy 2 m or taller.')
  if (!content.credit) throw new Error('Say whose data this is with --credit.')
  return content
}

function detailsOf({ name, center, steep }) {
  const details = { name, isSteep: steep }
  if (!center) return details
  const [lat, lon] = center.split(',').map(Number)
  if (!isOnGlobe([lon, lat])) throw new Error(`--center takes "lat, lon", not "${center}".`)
  return { ...details, center: { lat, lon } }
}

async function main() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true })
  const [folder = ''] = positionals
  const isComplete = FOLDER_NAME.test(folder) && values.name && (values.map || values.canopy)
  if (!isComplete) throw new Error(USAGE)

  const { record, files } = runToEnd(layOutArea(await readContent(values), detailsOf(values)))
  writeBundle(values.out, folder, files)
  console.log(record.area)
}

main().catch((error) => {
  console.error(error.message)
  process.exitCode = 1
})
