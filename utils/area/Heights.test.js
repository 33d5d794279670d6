import { statedHeightOf } from './Heights'
import { tagsOf } from './Tags'

const heightOf = (properties) => statedHeightOf(tagsOf(properties))

test.each([
  [{ height: 12 }, 12],
  [{ height: '12 m' }, 12],
  [{ height: ' 12M ' }, 12],
  [{ height: '12 metres' }, 12],
  [{ height: '12,5' }, 12.5],
  [{ height: '40 ft' }, 12.192],
  [{ height: "40'" }, 12.192],
  [{ height: `7'6"` }, 2.286],
  [{ Height: 12 }, 12],
  [{ height_ft: 40 }, 12.192],
  [{ height: 40, height_m: 12.2 }, 12.2],
  [{ height_osm: null, height_google: 14.6, levels: 3 }, 14.6],
  [{ height: 12, levels: 9 }, 12],
])('%j is a measured %d m', (properties, heightM) => {
  expect(heightOf(properties)).toEqual({ heightM: expect.closeTo(heightM), heightFrom: 'measured' })
})

test.each([
  { 'building:levels': '4' },
  { levels: 4 },
  { NUM_FLOORS: 4 },
  { height: 'tall', levels: 4 },
  { height: null, levels: 4 },
  { height: 0.4, levels: 4 },
])('%j is four storeys of 3.3 m', (properties) => {
  expect(heightOf(properties)).toEqual({ heightM: 13.2, heightFrom: 'levels' })
})

test.each([0, -1, 9999, '', 'n/a', '12 cubits'])('a height of %j is no height', (height) => {
  expect(heightOf({ height })).toBeNull()
})
