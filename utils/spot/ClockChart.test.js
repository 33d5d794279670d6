import { houseOverTheSpot } from '../../tests/support/parisBalcony'
import { spotAmong, sunPathOn } from '../../tests/support/spots'
import { clockSpellsOf, hourAxisFor } from './ClockChart'
import { traceDay } from './SpotDay'

function firstSunHourOn(date) {
  const roof = spotAmong([houseOverTheSpot()])
  return clockSpellsOf(traceDay(roof, sunPathOn(date, roof)), 'Europe/Paris')[0].fromHour
}

test('a bar moves an hour later on the day that the clocks go forward', () => {
  expect(firstSunHourOn('2027-03-28') - firstSunHourOn('2027-03-27')).toBeCloseTo(58 / 60, 1)
})

test('a spell that lasts until midnight ends at hour 24', () => {
  const start = Date.parse('2027-06-21T22:30+02:00')
  const end = Date.parse('2027-06-22T00:00+02:00')

  expect(clockSpellsOf({ spells: [{ state: 'sun', start, end }] }, 'Europe/Oslo')).toEqual([
    { state: 'sun', fromHour: 22.5, toHour: 24 },
  ])
})

test('the axis spans the whole hours that hold the daylight', () => {
  const { shareAt } = hourAxisFor([{ fromHour: 8.7, toHour: 16.9 }])
  expect([shareAt(8), shareAt(17)]).toEqual([0, 1])
})

test('without daylight the axis spans the whole day', () => {
  expect(hourAxisFor([]).tickHours).toEqual([6, 12, 18])
})
