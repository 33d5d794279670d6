import * as fc from 'fast-check'
import { DAY_MS, MINUTE_MS } from '../time/Minutes'
import { bandSpansBetween } from './BandSpans'
import { sunSampleAt } from './SunSample'

const minutesBetween = (start, end) =>
  Array.from({ length: (end - start) / MINUTE_MS }, (_, index) => start + index * MINUTE_MS)

test('an ordinary day runs from night up to day and back', () => {
  const start = Date.parse('2027-03-20T00:00+01:00')
  const spans = bandSpansBetween(start, start + DAY_MS, { lat: 52.52, lon: 13.4 })

  expect(spans.map(({ band }) => band).join(' ')).toBe(
    'night civilTwilight golden day golden civilTwilight night'
  )
})

test('every minute has the band that sampling that minute gives', () => {
  const points = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  })
  const agrees = fc.property(points, fc.integer({ min: 1, max: 365 }), (point, dayOfYear) => {
    const start = Date.UTC(2027, 0, dayOfYear)
    const spans = bandSpansBetween(start, start + DAY_MS, point)

    expect(
      spans.flatMap((span) => minutesBetween(span.start, span.end).map(() => span.band))
    ).toEqual(minutesBetween(start, start + DAY_MS).map((when) => sunSampleAt(when, point).band))
  })

  fc.assert(agrees, { seed: 1, numRuns: 100 })
})
