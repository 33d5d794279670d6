import {
  formatDate,
  formatDayShift,
  formatHour,
  formatTime,
  formatZone,
  monthNames,
} from './TimeText'

const INSTANT = Date.parse('2027-06-21T15:41:30Z')

test('a time is rounded to the minute', () => {
  expect(formatTime(INSTANT, 'Europe/Paris', { uses24HourClock: true })).toBe('17:42')
})

test('a time follows the 12-hour clock', () => {
  expect(formatTime(INSTANT, 'Asia/Tokyo', { uses24HourClock: false })).toBe('12:42 AM')
})

test.each([
  [true, '15:00'],
  [false, '3 PM'],
])('with uses24HourClock %s an hour reads %s', (uses24HourClock, text) => {
  expect(formatHour(15, { uses24HourClock })).toBe(text)
})

test('a date is the one in the given zone', () => {
  expect(formatDate(INSTANT, 'Asia/Tokyo', { language: 'en' })).toBe('Tue, Jun 22')
})

test('a date is worded in the given language', () => {
  expect(formatDate(INSTANT, 'UTC', { language: 'fr', withYear: true })).toBe('lun. 21 juin 2027')
})

test('month names run from January to December', () => {
  const names = monthNames('es', 'long')

  expect([names[0], names[11]]).toEqual(['enero', 'diciembre'])
})

test.each([
  ['Atlantic/Reykjavik', 'UTC'],
  ['Europe/Paris', 'UTC+2'],
  ['Asia/Kathmandu', 'UTC+5:45'],
  ['America/St_Johns', 'UTC−2:30'],
])('%s in June is labelled %s', (timeZone, label) => {
  expect(formatZone(INSTANT, timeZone)).toBe(label)
})

test.each([
  ['2027-06-20T23:40:00Z', ' −1'],
  ['2027-06-21T23:59:29Z', ''],
  ['2027-06-21T23:59:30Z', ' +1'],
])('seen from 21 June, the time %s is followed by "%s"', (time, shift) => {
  expect(formatDayShift(INSTANT, Date.parse(time), 'UTC')).toBe(shift)
})
