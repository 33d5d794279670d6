import { distanceBetweenM } from './Distance'

const KM_PER_DEGREE_OF_ARC = 111.195

test.each([
  ['along a meridian', 10, { lat: 40, lon: 5 }, { lat: 50, lon: 5 }],
  ['over the North Pole', 60, { lat: 60, lon: 0 }, { lat: 60, lon: 180 }],
  ['across longitude 180', 2, { lat: 0, lon: 179 }, { lat: 0, lon: -179 }],
  ['to the far side of the Earth', 180, { lat: 52.5, lon: 13.4 }, { lat: -52.5, lon: -166.6 }],
])('the way %s is %d° of a great circle', (_, arcDeg, from, to) => {
  expect(distanceBetweenM(from, to) / 1000).toBeCloseTo(arcDeg * KM_PER_DEGREE_OF_ARC, 0)
})
