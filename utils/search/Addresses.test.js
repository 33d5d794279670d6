import { closenessOf } from './Addresses'

test.each([
  ['address', 10, 'at'],
  ['address', 120, 'near'],
  ['town', 10, 'near'],
  ['town', 900000, 'far'],
])('the nearest %s at %d m reads as "%s"', (kind, distanceM, closeness) => {
  expect(closenessOf({ kind, distanceM })).toBe(closeness)
})
