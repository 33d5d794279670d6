import { spawnSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const MAP = ['--map', 'tests/fixtures/areas/block.osm']
// 20 × 10 pixels of 1 m: 12 m trees in the west half, no data in the east. Its top left corner is
// where UTM zone 31's central meridian, 3° east, meets the equator.
const CANOPY = ['--canopy', 'tests/fixtures/areas/canopy.tif']

let out
beforeEach(() => {
  out = mkdtempSync(path.join(tmpdir(), 'shadehour-areas-'))
})
afterEach(() => rmSync(out, { recursive: true }))

function build(...options) {
  const command = ['run', 'data:area', '--', 'town', '--name', 'Town', '--out', out, ...options]
  return spawnSync('npm', command, { encoding: 'utf8' })
}

const builtArea = () => JSON.parse(readFileSync(path.join(out, 'town/area.json'))).area

test('an OSM file becomes an area that the bundler can find', () => {
  build(...MAP)
  expect(builtArea()).toMatchObject({ name: 'Town', buildingCount: 3, treeCount: 1 })
  expect(readFileSync(path.join(out, 'index.js'), 'utf8')).toContain('./town/tile-0.json')
})

test('a UTM raster becomes a 10 m cell where its trees are', () => {
  build(...CANOPY, '--credit', 'Made up')
  const near = (degrees) => expect.closeTo(degrees, 6)
  expect(builtArea()).toMatchObject({
    treeCount: 1,
    bbox: { west: near(3), east: near(3.0000899), north: near(0), south: near(-0.0000905) },
  })
})

test('a raster is not bundled without a credit', () => {
  expect(build(...CANOPY)).toMatchObject({ status: 1, stderr: expect.stringContaining('--credit') })
})
