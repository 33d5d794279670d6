import { daySteps, openSkyHours, yearSteps } from './SunSteps'

const PARIS = { point: { lat: 48.8566, lon: 2.3522 }, timeZone: 'Europe/Paris' }
const TROMSO = { point: { lat: 69.6492, lon: 18.9553 }, timeZone: 'Europe/Oslo' }
const WESTFJORDS = { point: { lat: 65.5, lon: -23.5 }, timeZone: 'Atlantic/Reykjavik' }

const stepsOf = (place, range, iso, customRange) =>
  daySteps({ ...place, range, customRange, instant: Date.parse(iso) })
const instantsOf = ({ days }) => days.flat().map(({ instant }) => instant)

test('"whole day" and "sunrise to sunset" have the same steps on an ordinary day', () => {
  expect(stepsOf(PARIS, 'sunriseToSunset', '2027-04-10T09:00+02:00')).toEqual(
    stepsOf(PARIS, 'fullDay', '2027-04-10T23:00+02:00')
  )
})

test('"now to sunset" starts with the first step whose middle is still to come', () => {
  const [first] = instantsOf(stepsOf(PARIS, 'nowToSunset', '2027-06-21T14:07+02:00'))

  expect(first).toBe(Date.parse('2027-06-21T14:15+02:00'))
})

test('"now to sunset" has no daylight after sunset', () => {
  expect(openSkyHours(stepsOf(PARIS, 'nowToSunset', '2027-06-21T22:30+02:00'))).toBe(0)
})

test('"now to sunset" ends at midnight under the midnight sun', () => {
  expect(openSkyHours(stepsOf(TROMSO, 'nowToSunset', '2027-06-21T18:00+02:00'))).toBe(6)
})

test('"sunrise to sunset" runs on to a sunset after midnight', () => {
  const last = instantsOf(stepsOf(WESTFJORDS, 'sunriseToSunset', '2027-06-21T12:00Z')).at(-1)

  expect(last).toBeGreaterThan(Date.parse('2027-06-22T00:00Z'))
})

test('"between two times" follows the clock on the day that it changes', () => {
  const customRange = { fromMinute: 13 * 60, toMinute: 13 * 60 + 20 }

  expect(instantsOf(stepsOf(PARIS, 'betweenTimes', '2027-10-31T00:30+02:00', customRange))).toEqual(
    [Date.parse('2027-10-31T13:05+01:00'), Date.parse('2027-10-31T13:15+01:00')]
  )
})

test('"between two times" can end at 24:00', () => {
  const customRange = { fromMinute: 20 * 60, toMinute: 24 * 60 }

  expect(openSkyHours(stepsOf(TROMSO, 'betweenTimes', '2027-06-21T12:00Z', customRange))).toBe(4)
})

test('the polar night has no daylight', () => {
  expect(openSkyHours(stepsOf(TROMSO, 'sunriseToSunset', '2027-12-21T12:00Z'))).toBe(0)
})

test('a year samples the 1st and 15th of every month', () => {
  const { days } = yearSteps({ ...PARIS, instant: Date.parse('2027-01-01T00:30+01:00') })
  const dates = days.map(([first]) => new Date(first.instant).toISOString().slice(0, 10))

  expect([...new Set(dates)]).toEqual(Array(24).fill(expect.stringMatching(/^2027-\d\d-(01|15)$/)))
})

test.each([
  [2027, 365],
  [2028, 366],
])('the year %d stands for %d days', (year, daysInYear) => {
  expect(yearSteps({ ...PARIS, instant: Date.UTC(year, 6) }).daysInYear).toBe(daysInYear)
})
