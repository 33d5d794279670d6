import reference from '../../tests/fixtures/reference/sun-days.json'
import {
  instantAt,
  isWithinDay,
  localDayOf,
  localPartsOf,
  moveIntoDay,
  moveToDate,
} from './LocalDay'
import { MINUTE_MS } from './Minutes'

const PARIS = 'Europe/Paris'
const at = Date.parse

test('every reference day has its bounds, from its first minute and from its last', () => {
  for (const row of reference.cases) {
    const day = { dayStart: at(row.dayStart), dayEnd: at(row.dayEnd) }

    expect(localDayOf(day.dayStart, row.timeZone)).toEqual(day)
    expect(localDayOf(day.dayEnd - MINUTE_MS, row.timeZone)).toEqual(day)
  }
})

test('Paris has 1,500 minutes on 31 October', () => {
  const { dayStart, dayEnd } = localDayOf(at('2027-10-31T12:00+01:00'), PARIS)

  expect((dayEnd - dayStart) / MINUTE_MS).toBe(1500)
})

test('a day with no midnight starts at 01:00', () => {
  const { dayStart } = localDayOf(at('2027-09-05T12:00-03:00'), 'America/Santiago')

  expect(dayStart).toBe(at('2027-09-05T01:00-03:00'))
})

test('a day with two midnights starts at the first', () => {
  const { dayStart } = localDayOf(at('2027-11-07T12:00-05:00'), 'America/Havana')

  expect(dayStart).toBe(at('2027-11-07T00:00-04:00'))
})

test.each([
  ['back', '2010-11-06T23:30-03:30', 'America/St_Johns'],
  ['forward', '1919-03-31T00:45-04:00', 'America/Toronto'],
])('an instant lies in its day when the clocks go %s across midnight', (_, time, timeZone) => {
  expect(isWithinDay(at(time), localDayOf(at(time), timeZone))).toBe(true)
})

test("an evening in Los Angeles is the next afternoon on Sydney's calendar", () => {
  const parts = localPartsOf(at('2027-12-20T18:00-08:00'), 'Australia/Sydney')

  expect(parts).toEqual({ year: 2027, month: 12, day: 21, minuteOfDay: 13 * 60 })
})

test('a time that the clocks skip moves forward with them', () => {
  const instant = instantAt({ year: 2027, month: 3, day: 28, minuteOfDay: 150 }, PARIS)

  expect(instant).toBe(at('2027-03-28T03:30+02:00'))
})

test('another date keeps the time of day across a clock change', () => {
  const moved = moveToDate(at('2027-06-21T15:42+02:00'), { year: 2027, month: 12, day: 21 }, PARIS)

  expect(moved).toBe(at('2027-12-21T15:42+01:00'))
})

test('a date whose last hour is skipped is still the date arrived at', () => {
  const date = { year: 2027, month: 3, day: 27 }

  expect(moveToDate(at('2027-03-01T23:30-02:00'), date, 'America/Nuuk')).toBe(
    at('2027-03-27T22:59-02:00')
  )
})

test('an instant in a repeated hour of the day is not moved into the first', () => {
  const second = at('2027-10-31T02:30+01:00')

  expect(moveIntoDay(second, localDayOf(second, PARIS), PARIS)).toBe(second)
})
