import { bandOf } from './Bands'

test.each([
  [-6.01, 'night'],
  [-6, 'civilTwilight'],
  [0, 'civilTwilight'],
  [0.01, 'golden'],
  [6, 'golden'],
  [6.01, 'day'],
])('an elevation of %s° is in the band %s', (elevationDeg, band) => {
  expect(bandOf(elevationDeg)).toBe(band)
})
