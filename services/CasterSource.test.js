import { createFakeFiles } from '../dev/files.fake'
import {
  boxFeature,
  geoJsonOf,
  pointFeature,
  TOWN_CENTER,
  townAsGeoJson,
} from '../tests/support/areaFiles'
import { readAreaFile } from '../utils/area/AreaFile'
import { bboxAround } from '../utils/geo/Distance'
import { createBlockerLookup } from '../utils/shadow/PointShade'
import { buildScene } from '../utils/shadow/Scene'
import { createAreaLibrary } from './AreaLibrary'
import { createCasterSource } from './CasterSource'

const TV_TOWER = { lat: 52.52082, lon: 13.40942 }
const TOWN = bboxAround(TOWN_CENTER, 200)

let files, library, source
beforeEach(() => {
  files = createFakeFiles()
  library = createAreaLibrary({ files })
  source = createCasterSource(library)
})

const addFile = async (text) => library.add(await readAreaFile(text), { name: 'Town' })
const addFeatures = (...features) => addFile(geoJsonOf(features))
const heightsInTown = async () => (await source.load(TOWN)).map(({ heightM }) => heightM)

test('open sea has no casters', async () => {
  expect(await source.load(bboxAround({ lat: 0, lon: 180 }, 2000))).toEqual([])
})

test('Berlin’s TV tower casts a long, slim shadow', async () => {
  const scene = buildScene(await source.load(bboxAround(TV_TOWER, 20)), TV_TOWER)
  const sun = { azimuthDeg: 180, elevationDeg: 45 }
  const isShaded = (x, y) =>
    createBlockerLookup(scene, scene.frame.toLatLon({ x, y }))(sun) !== null
  expect([isShaded(0, 240), isShaded(12, 150)]).toEqual([true, false])
})

test('casters near Berlin’s cut edge say that the streets beyond were not surveyed', async () => {
  const beyond = { lat: 52.5272, lon: 13.4135 }
  const [{ surveyedBbox }] = await source.load(bboxAround(beyond, 200))
  expect(surveyedBbox.north).toBeLessThan(beyond.lat)
})

test('a box gives only the casters that it touches', async () => {
  await addFeatures(
    boxFeature({ height: 5 }, { eastM: 203 }),
    boxFeature({ height: 6 }, { eastM: 220 })
  )
  expect(await heightsInTown()).toEqual([5])
})

test('a town across longitude 180 is whole', async () => {
  const center = { lat: -16.8, lon: 179.99998 }
  await addFile(townAsGeoJson({ buildingCount: 9, center }))
  expect(await source.load(bboxAround(center, 200))).toHaveLength(9)
})

test('only the tile in the box is read, and only once', async () => {
  await addFile(townAsGeoJson({ buildingCount: 2500 }))
  await library.list()
  const readText = jest.spyOn(files, 'readText')
  await Promise.all([source.load(TOWN), source.load(TOWN)])
  expect(readText.mock.calls).toEqual([['areas/1/tile-0.json']])
})

test('a caster is the same object in the next load', async () => {
  const [first] = await source.load(bboxAround(TV_TOWER, 20))
  expect(await source.load(bboxAround(TV_TOWER, 500))).toContain(first)
})

test('a tile leaves memory after many others were used', async () => {
  const centers = Array.from({ length: 70 }, (_, lon) => ({ lat: 10, lon }))
  for (const center of centers) await addFeatures(boxFeature({ height: 9 }, { center }))
  const loadAt = (center) => source.load(bboxAround(center, 100))
  const [[first]] = await Promise.all(centers.map(loadAt))
  const [again] = await loadAt(centers[0])
  expect(again).toEqual(first)
  expect(again).not.toBe(first)
})

test('a damaged tile fails the load, and never passes for open ground', async () => {
  await addFeatures(boxFeature({ height: 9 }))
  await files.writeText('areas/1/tile-0.json', '[["way')
  await expect(source.load(TOWN)).rejects.toThrow()
})

describe('where areas overlap', () => {
  const older = boxFeature({ height: 10 })
  const newer = boxFeature({ height: 20 }, { eastM: 1 })

  test('a building drawn a little differently casts once, from the newest', async () => {
    await addFeatures(older)
    await addFeatures(newer)
    expect(await heightsInTown()).toEqual([20])
  })

  test('the house next door, which only the older one has, stays', async () => {
    await addFeatures(older, boxFeature({ height: 5 }, { eastM: 10 }))
    await addFeatures(newer)
    expect(await heightsInTown()).toEqual([20, 5])
  })

  test('a tree list removes no building', async () => {
    await addFeatures(older)
    await addFeatures(pointFeature({ species: 'Tilia', height: 15 }))
    expect(await heightsInTown()).toEqual([15, 10])
  })

  test('a file added again is the newest', async () => {
    for (const feature of [older, newer, older]) await addFeatures(feature)
    expect(await heightsInTown()).toEqual([10])
  })

  test('deleting the newer one brings the older building back', async () => {
    await addFeatures(older)
    await library.remove((await addFeatures(newer)).id)
    expect(await heightsInTown()).toEqual([10])
  })
})
