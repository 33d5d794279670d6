import { MINUTE_MS } from '../time/Minutes'
import { seasonStartsOf } from './Seasons'

test.each([
  ['marchEquinox', '2025-03-20T09:01Z'],
  ['juneSolstice', '2025-06-21T02:42Z'],
  ['septemberEquinox', '2025-09-22T18:19Z'],
  ['decemberSolstice', '2025-12-21T15:03Z'],
])('the %s of 2025 is within 20 minutes of %s', (name, published) => {
  const { instant } = seasonStartsOf(2025).find((start) => start.name === name)

  expect(Math.abs(instant - Date.parse(published))).toBeLessThan(20 * MINUTE_MS)
})
