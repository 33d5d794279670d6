import { formatZone } from './TimeText'
import { approximateZoneAt, isKnownZone } from './Zones'

test.each([
  [-180, 'UTC−12'],
  [-40, 'UTC−3'],
  [-7, 'UTC'],
  [8, 'UTC+1'],
  [139.7, 'UTC+9'],
  [180, 'UTC+12'],
])('longitude %s falls back to %s', (lon, label) => {
  expect(formatZone(0, approximateZoneAt(lon))).toBe(label)
})

test.each([
  ['Asia/Tokyo', true],
  ['Mars/Olympus', false],
])('whether %s is a known zone: %s', (timeZone, isKnown) => {
  expect(isKnownZone(timeZone)).toBe(isKnown)
})
