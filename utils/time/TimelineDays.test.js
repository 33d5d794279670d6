import { localDayOf } from './LocalDay'
import { daysAround, fullHoursOf, timelinePtBetween } from './TimelineDays'

function firstHoursOn(date, timeZone) {
  const day = localDayOf(Date.parse(`${date}T06:00Z`), timeZone)
  return fullHoursOf(day, timeZone)
    .slice(0, 4)
    .map(({ hour, instant }) => `${hour}h at ${timelinePtBetween(day.dayStart, instant)}`)
}

test('days are as wide in points as they are long in minutes', () => {
  const days = daysAround(Date.parse('2027-10-31T12:00Z'), 'Europe/Paris')

  expect(days.map((day) => timelinePtBetween(day.dayStart, day.dayEnd))).toEqual([1440, 1500, 1440])
})

test('an hour that the clocks repeat is marked twice', () => {
  const hours = firstHoursOn('2027-10-31', 'Europe/Paris')

  expect(hours).toEqual(['0h at 0', '1h at 60', '2h at 120', '2h at 180'])
})

test('an hour that the clocks skip is not marked', () => {
  const hours = firstHoursOn('2027-03-28', 'Europe/Paris')

  expect(hours).toEqual(['0h at 0', '1h at 60', '3h at 120', '4h at 180'])
})

test('marks stay on full hours after a half-hour clock change', () => {
  const hours = firstHoursOn('2027-10-03', 'Australia/Lord_Howe')

  expect(hours).toEqual(['0h at 0', '1h at 60', '3h at 150', '4h at 210'])
})
