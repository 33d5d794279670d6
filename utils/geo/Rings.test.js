import { centroidOf, distanceToPolygon, polygonContains, signedAreaOf } from './Rings'

const SQUARE = [0, 0, 10, 0, 10, 10, 0, 10]
const COURTYARD = [1, 1, 1, 6, 5, 6, 5, 1]

test('an anticlockwise ring has a positive area', () => {
  expect(signedAreaOf(SQUARE)).toBe(100)
})

test('a clockwise ring has a negative area', () => {
  expect(signedAreaOf(COURTYARD)).toBe(-20)
})

test('a courtyard pushes the centroid away from itself', () => {
  // (100 × (5, 5) − 20 × (3, 3.5)) ÷ 80
  expect(centroidOf([SQUARE, COURTYARD])).toEqual({ x: 5.5, y: 5.375 })
})

test.each([
  ['between the walls', 8, 8, true],
  ['in the courtyard', 3, 3, false],
  ['outside, level with a corner', -1, 10, false],
])('a point %s is inside: %d, %d → %s', (_, x, y, isInside) => {
  expect(polygonContains([SQUARE, COURTYARD], x, y)).toBe(isInside)
})

test.each([
  ['beside an edge', 7, 17, 4],
  ['beyond a corner', 5, 13, 14],
  ['in the courtyard', 2, 3, 3],
  ['between the walls', 0, 8, 8],
])('a point %s is %d from the polygon', (_, distance, x, y) => {
  expect(distanceToPolygon([SQUARE, COURTYARD], x, y)).toBeCloseTo(distance)
})

test('a repeated corner does not spoil a distance', () => {
  expect(distanceToPolygon([[0, 0, ...SQUARE]], -3, -4)).toBe(5)
})
