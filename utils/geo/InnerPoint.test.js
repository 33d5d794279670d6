import { innerPointOf } from './InnerPoint'

test('a square’s inner point is its middle', () => {
  expect(innerPointOf([[0, 0, 10, 0, 10, 10, 0, 10]])).toEqual({ x: 5, y: 5 })
})

test('a U’s inner point is in the middle of its wider arm', () => {
  const outline = [0, 0, 30, 0, 30, 30, 24, 30, 24, 2, 2, 2, 2, 30, 0, 30]
  expect(innerPointOf([outline]).x).toBe(27)
})
