import { boxFeature, geoJsonOf, pointFeature, TOWN_CENTER } from '../../tests/support/areaFiles'
import { polygonCaster } from '../../tests/support/casters'
import { distanceBetweenM } from '../geo/Distance'
import { runToEnd } from '../jobs/Slices'
import { featuresIn } from './Formats'
import { inventoryOf } from './Inventory'

const sort = (...features) =>
  runToEnd(inventoryOf(runToEnd(featuresIn(geoJsonOf(features))).features))

function crownWidthOf({ footprint }) {
  const [lon, lat] = footprint[0][0]
  return 2 * distanceBetweenM(TOWN_CENTER, { lat, lon })
}

test.each([
  { building: 'yes', leisure: 'sports_centre' },
  { has_parts: false, is_underground: false },
  { release: 2, capture_dates_range: '3/1/2019-7/9/2019' },
  { confidence: 0.8, full_plus_code: '8FQ6QR6R+2222' },
  { stroke: '#555555', 'stroke-width': 2, fill: '#ff0000' },
  { roof_type: 'Flat', height: 29 },
  { roof_type: 'Flat', height: null },
  { BLDG_USE: 'Shop' },
  { building: 'yes', layer: -1, height: 6 },
  {},
])('an outline with %j is a building', (properties) => {
  expect(sort(boxFeature(properties)).buildingCount).toBe(1)
})

test.each([
  { leisure: 'park', height: 2 },
  { natural: 'water' },
  { highway: 'pedestrian' },
  { Type: 'Lake', height: 0 },
  { name: 'Town Green' },
  { amenity: 'parking', building: null, height: null },
  { building: 'no', height: 9 },
  { building: 'demolished', height: 9 },
  { '@id': 'way/1', amenity: 'fountain', height: 9 },
])('an outline with %j is not a building', (properties) => {
  expect(sort(boxFeature(properties)).outlines).toEqual([])
})

test('an outline that says nothing and is the size of a park is skipped', () => {
  expect(sort(boxFeature({}, { widthM: 100, depthM: 100 })).skipped.unknown).toBe(1)
})

test.each([{ location: 'underground', height: 9 }, { layer: '-2' }, { is_underground: true }])(
  'a building with %j is skipped as underground',
  (properties) => {
    const { outlines, skipped } = sort(boxFeature({ building: 'yes', ...properties }))
    expect([outlines.length, skipped.underground]).toEqual([0, 1])
  }
)

test('a wood is skipped, as no tree is invented', () => {
  const { trees, skipped } = sort(boxFeature({ natural: 'wood' }))
  expect([trees.length, skipped.woods]).toEqual([0, 1])
})

test.each([
  [0.1, 4],
  [0.3, 5],
])('a wall that bends by %d m leaves %i corners', (bendM, cornerCount) => {
  const corners = [
    [0, 0],
    [10, -bendM],
    [20, 0],
    [20, 10],
    [0, 10],
  ]
  const coordinates = polygonCaster({ center: TOWN_CENTER, corners }).footprint
  const { outlines } = sort({
    properties: { height: 9 },
    geometry: { type: 'Polygon', coordinates },
  })
  expect(outlines[0].footprint[0]).toHaveLength(cornerCount + 1)
})

test('a tree is 9 m tall with a 5 m crown unless tagged', () => {
  const [tree] = sort(pointFeature({ natural: 'tree' })).trees
  expect(tree).toMatchObject({ source: 'canopy', heightM: 9, heightFrom: 'default' })
  expect(crownWidthOf(tree)).toBeCloseTo(5, 1)
})

test('a tagged crown has its own width', () => {
  const [tree] = sort(pointFeature({ natural: 'tree', diameter_crown: '12 m' })).trees
  expect(crownWidthOf(tree)).toBeCloseTo(12, 1)
})

test.each([{ Species: 'Tilia' }, { spc_latin: 'Acer' }, { scientific_name: null }])(
  'a point with %j is a tree from a city’s list',
  (properties) => expect(sort(pointFeature(properties)).trees).toHaveLength(1)
)

test.each([{ spc_latin: null, status: 'Stump' }, { species: 'Vacant site (small)' }])(
  'a site with %j has no tree',
  (properties) => expect(sort(pointFeature(properties)).trees).toEqual([])
)

test.each([{ species: 'Tilia', height: 14 }, { tree_height: 14 }])(
  'an outline with %j is a crown',
  (properties) => expect(sort(boxFeature(properties)).trees).toMatchObject([{ heightM: 14 }])
)

test('a point with only a height is not a tree', () => {
  expect(sort(pointFeature({ kind: 'lamp', height: 6 })).trees).toEqual([])
})

test('a square keeps the name that it shares with a kiosk', () => {
  const kiosk = pointFeature({ name: 'Terreaux', shop: 'kiosk' }, { lat: 45.761, lon: 4.84 })
  const square = pointFeature({ name: 'Terreaux', place: 'square' })
  expect(sort(kiosk, square).names.spots).toEqual([
    { name: 'Terreaux', kind: 'spot', ...TOWN_CENTER },
  ])
})

test('two cafés of one name, a kilometre apart, are two spots', () => {
  const cafe = { name: 'Soleil', amenity: 'cafe' }
  const { names } = sort(pointFeature(cafe), pointFeature(cafe, { lat: 45.77, lon: 4.84 }))
  expect(names.spots).toHaveLength(2)
})
