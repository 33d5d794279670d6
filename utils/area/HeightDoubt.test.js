import { boxFeature, geoJsonOf } from '../../tests/support/areaFiles'
import { readAreaFile } from './AreaFile'

async function doubtAbout(...rows) {
  const text = geoJsonOf(rows.map((properties) => boxFeature(properties)))
  return (await readAreaFile(text)).heightDoubt
}

test('a city’s height column that names no unit is in doubt', async () => {
  expect(await doubtAbout({ HEIGHT: 48, ELEV: 310 })).toEqual({ kind: 'unit', key: 'height' })
})

test.each(['max_hgt', 'avg_height', 'gebaeudehoehe'])('%s is reported as unused', async (key) => {
  expect(await doubtAbout({ bldg_use: 'Shop', [key]: 31 })).toEqual({ kind: 'unused', key })
})

test.each([
  { building: 'yes', height: 12 },
  { has_parts: false, height: 12 },
  { height_ft: 40, max_hgt: 44 },
  { height: '40 ft' },
  { levels: 4 },
])('%j leaves no doubt', async (properties) => {
  expect(await doubtAbout(properties)).toBeNull()
})

test('one odd building among many raises no doubt', async () => {
  const house = { building: 'house' }
  expect(await doubtAbout({ building: 'garage', maxheight: 2 }, house, house)).toBeNull()
})
