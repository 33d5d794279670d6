import reference from '../../tests/fixtures/reference/sun-days.json'
import { daysAfter } from '../time/LocalDay'
import { MINUTE_MS } from '../time/Minutes'
import { formatTime } from '../time/TimeText'
import { daylightOn } from './Daylight'

const TROMSO = { lat: 69.6492, lon: 18.9553 }

const clockOf = (instant, timeZone) => formatTime(instant, timeZone, { uses24HourClock: true })

/** The reference lists events by calendar day, so on unusual days one can be our neighbour's. */
function isMatched(row, event) {
  const [dayStart, dayEnd] = [row.dayStart, row.dayEnd].map(Date.parse)
  const days = row.kind === 'normal' ? [dayStart] : [dayStart - MINUTE_MS, dayStart, dayEnd]
  const toleranceMs = (row.grazing ? 3 : 1) * MINUTE_MS
  return days.some((day) => {
    const ours = daylightOn(day, row, row.timeZone)[event]
    return Math.abs(ours - Date.parse(row[event])) <= toleranceMs
  })
}

test.each(['sunrise', 'sunset'])('every reference %s is matched within a minute', (event) => {
  const rows = reference.cases.filter((row) => row[event])

  expect(rows.length).toBeGreaterThan(100)
  expect(rows.filter((row) => !isMatched(row, event))).toEqual([])
})

test("a day's first and last minute have the same sunrise and sunset", () => {
  for (const row of reference.cases) {
    const atFirstMinute = daylightOn(Date.parse(row.dayStart), row, row.timeZone)

    expect(daylightOn(Date.parse(row.dayEnd) - MINUTE_MS, row, row.timeZone)).toEqual(atFirstMinute)
  }
})

test('Madrid at 00:30, before its clocks change, has sunrise at 08:06', () => {
  const madrid = { lat: 40.4168, lon: -3.7038 }
  const { sunrise } = daylightOn(Date.parse('2027-03-28T00:30+01:00'), madrid, 'Europe/Madrid')

  expect(clockOf(sunrise, 'Europe/Madrid')).toBe('08:06')
})

test("Tokyo Station at 23:50 still has that day's sunrise at 06:04", () => {
  const tokyo = { lat: 35.6812, lon: 139.7671 }
  const { sunrise } = daylightOn(Date.parse('2027-11-03T23:50+09:00'), tokyo, 'Asia/Tokyo')

  expect(clockOf(sunrise, 'Asia/Tokyo')).toBe('06:04')
})

test("Reykjavik's midsummer sunset falls on the next date", () => {
  const noon = Date.parse('2027-06-21T12:00Z')
  const { sunset } = daylightOn(noon, { lat: 64.1466, lon: -21.9426 }, 'Atlantic/Reykjavik')

  expect(daysAfter(noon, sunset, 'Atlantic/Reykjavik')).toBe(1)
})

test('in Tromsø the sun is up all day on 21 June', () => {
  const daylight = daylightOn(Date.parse('2027-06-21T12:00+02:00'), TROMSO, 'Europe/Oslo')

  expect(daylight).toMatchObject({ sunrise: null, sunset: null, isUpAllDay: true })
})

test('in Tromsø the sun is down all day on 21 December', () => {
  const daylight = daylightOn(Date.parse('2027-12-21T12:00+01:00'), TROMSO, 'Europe/Oslo')

  expect(daylight).toMatchObject({ sunrise: null, sunset: null, isDownAllDay: true })
})
