import { createLocalFrame } from '../geo/LocalFrame'
import { canopyCastersOf } from './Canopy'

const frame = createLocalFrame({ lat: 44, lon: -123 })

function castersOf(rows, pixelM) {
  return canopyCastersOf({
    heightsM: rows.flat(),
    columnCount: rows[0].length,
    rowCount: rows.length,
    positionAt(column, row) {
      const { lat, lon } = frame.toLatLon({ x: column * pixelM, y: -row * pixelM })
      return [lon, lat]
    },
  })
}

const heightsOf = (rows, pixelM) => castersOf(rows, pixelM).map(({ heightM }) => heightM)
const evenCanopy = (length) => Array(length).fill(Array(length).fill(12))

test('cells of 2 m or taller cast, and lower ones and gaps do not', () => {
  expect(heightsOf([[0, 1.9, 2, 25, NaN]], 10)).toEqual([2, 25])
})

test.each([
  [1, 10],
  [2, 10],
  [30, 30],
])('pixels of %i m give cells of %i m', (pixelM, cellM) => {
  const [lon, lat] = castersOf(evenCanopy(20), pixelM)[0].footprint[0][1]
  expect(frame.toLocal({ lat, lon })).toEqual({
    x: expect.closeTo(cellM, 1),
    y: expect.closeTo(-cellM, 1),
  })
})

test('a half-covered cell has its trees’ height, undiluted by the ground', () => {
  const trees = [10, 20]
  const ground = [0, 0]
  expect(heightsOf([trees, ground], 5)).toEqual([15])
})

test('a mostly open cell does not cast', () => {
  const oneTree = [30, 0]
  const ground = [0, 0]
  expect(heightsOf([oneTree, ground], 5)).toEqual([])
})
