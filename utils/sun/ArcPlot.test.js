import { isWithinDay, localDayOf } from '../time/LocalDay'
import { plotSunArc } from './ArcPlot'
import { daylightOn } from './Daylight'

const BOX = { leftPt: 20, rightPt: 320, topPt: 10, bottomPt: 70 }
const TROMSO = { lat: 69.65, lon: 18.96 }

const DAYS = {
  'Quito at the equinox': ['2027-03-20', { lat: -0.18, lon: -78.47 }, 'America/Guayaquil'],
  'Sydney in summer': ['2027-12-21', { lat: -33.87, lon: 151.21 }, 'Australia/Sydney'],
  'a sunset after midnight': ['2027-06-21', { lat: 64.15, lon: -21.94 }, 'Atlantic/Reykjavik'],
  'polar day': ['2027-06-21', TROMSO, 'Europe/Oslo'],
  'polar night': ['2027-12-21', TROMSO, 'Europe/Oslo'],
  'the South Pole': ['2027-06-21', { lat: -90, lon: 0 }, 'Antarctica/McMurdo'],
}

function plotOf(name) {
  const [date, point, timeZone] = DAYS[name]
  const instant = Date.parse(`${date}T11:00Z`)
  const day = { ...localDayOf(instant, timeZone), daylight: daylightOn(instant, point, timeZone) }
  return { day, ...plotSunArc(day, point, BOX) }
}

test.each(Object.keys(DAYS))('the curve and horizon fill the box: %s', (name) => {
  const { ysPt, horizonYPt } = plotOf(name)

  expect(Math.min(horizonYPt, ...ysPt)).toBeCloseTo(BOX.topPt)
  expect(Math.max(horizonYPt, ...ysPt)).toBeCloseTo(BOX.bottomPt)
})

test.each(Object.keys(DAYS))('the curve stays inside the day: %s', (name) => {
  const { day, instants } = plotOf(name)

  expect(instants.filter((instant) => !isWithinDay(instant, day))).toEqual([])
})

test('a sun that passes overhead climbs in a straight line, not a sine', () => {
  const { ysPt } = plotOf('Quito at the equinox')

  expect(ysPt[10] - ysPt[20]).toBeCloseTo(ysPt[20] - ysPt[30], 0)
})

test('in polar day the whole curve is above the horizon', () => {
  const { ysPt, horizonYPt } = plotOf('polar day')

  expect(Math.max(...ysPt)).toBeLessThan(horizonYPt)
})

test('in polar night the whole curve is below the horizon', () => {
  const { ysPt, horizonYPt } = plotOf('polar night')

  expect(Math.min(...ysPt)).toBeGreaterThan(horizonYPt)
})
