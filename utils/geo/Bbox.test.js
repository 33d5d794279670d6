import { bboxContains, bboxesOverlap, bboxOf, middleOf } from './Bbox'

const between = (west, east) => ({ west, south: 0, east, north: 2 })

test('the box around positions either side of longitude 180 takes the short way', () => {
  const westOfLine = [179, 0]
  const eastOfLine = [-178, 2]
  expect(bboxOf([eastOfLine, westOfLine])).toEqual(between(179, -178))
})

test('the middle of a box across longitude 180 lies in it', () => {
  expect(middleOf(between(179, -177))).toEqual({ lat: 1, lon: -179 })
})

test.each([
  [between(0, 2), between(1, 3), true],
  [between(0, 1), between(2, 3), false],
  [between(179, -179), between(-179.5, -170), true],
  [between(179, -179), between(0, 1), false],
  [between(-180, 180), between(5, 6), true],
  [between(0, 2), { ...between(0, 2), south: 3, north: 4 }, false],
])('%j and %j overlap: %s', (first, second, overlap) => {
  expect([bboxesOverlap(first, second), bboxesOverlap(second, first)]).toEqual([overlap, overlap])
})

test.each([
  [180, true],
  [-179.5, true],
  [0, false],
])('a box across longitude 180 contains longitude %d: %s', (lon, isInside) => {
  expect(bboxContains(between(179, -179), { lat: 1, lon })).toBe(isInside)
})
