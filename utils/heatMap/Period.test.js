import { localDayOf } from '../time/LocalDay'
import { MINUTE_MS } from '../time/Minutes'
import { isSamePeriod, periodInstantOf, sunStepsOf, whySunless } from './Period'

const timeZone = 'Europe/Oslo'
const OSLO = { lat: 59.91, lon: 10.75 }
const TROMSO = { lat: 69.65, lon: 18.96 }

const midsummer = (time) => Date.parse(`2027-06-21T${time}+02:00`)
const MIDWINTER_NOON = Date.parse('2027-12-21T12:00+01:00')

function periodAt(range, viewed, customRange) {
  const instant = periodInstantOf(range, viewed, { ...localDayOf(viewed, timeZone), timeZone })
  return { range, instant, timeZone, customRange }
}

test('a fixed range is one period all day', () => {
  expect(periodAt('fullDay', midsummer('00:00'))).toEqual(periodAt('fullDay', midsummer('23:59')))
})

test('the year is one period all year', () => {
  expect(periodAt('year', midsummer('12:00'))).toEqual(periodAt('year', MIDWINTER_NOON))
})

test('"now to sunset" keeps the sun steps of the viewed minute, up to the end of a polar day', () => {
  for (let viewed = midsummer('23:20'); viewed <= midsummer('23:59'); viewed += MINUTE_MS) {
    const period = periodAt('nowToSunset', viewed)
    expect(sunStepsOf(period, TROMSO)).toEqual(sunStepsOf({ ...period, instant: viewed }, TROMSO))
  }
})

test('two times may end at midnight', () => {
  const lastHour = { fromMinute: 23 * 60, toMinute: 24 * 60 }
  const steps = sunStepsOf(periodAt('betweenTimes', midsummer('12:00'), lastHour), TROMSO)
  expect(steps.days[0]).toHaveLength(6)
})

test.each(['fromMinute', 'toMinute'])('two times with another %s are another period', (end) => {
  const times = { fromMinute: 9 * 60, toMinute: 17 * 60 }
  const before = periodAt('betweenTimes', MIDWINTER_NOON, times)
  const after = periodAt('betweenTimes', MIDWINTER_NOON, { ...times, [end]: 12 * 60 })
  expect(isSamePeriod(before, after)).toBe(false)
})

describe('whySunless', () => {
  test('has no reason in the afternoon', () => {
    expect(whySunless(periodAt('nowToSunset', midsummer('15:00')), OSLO)).toBeNull()
  })

  test('names the sunset late in the evening', () => {
    expect(whySunless(periodAt('nowToSunset', midsummer('23:58')), OSLO)).toBe('afterSunset')
  })

  test('does not speak of a sunset on a morning when only the sun’s rim will rise', () => {
    const morning = Date.parse('2027-11-26T08:00+01:00')
    expect(whySunless(periodAt('nowToSunset', morning), TROMSO)).toBe('noDaylight')
  })

  test('does not speak of a sunset in the polar night', () => {
    expect(whySunless(periodAt('nowToSunset', MIDWINTER_NOON), TROMSO)).toBe('noDaylight')
  })
})
