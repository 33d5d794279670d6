import reference from '../../tests/fixtures/reference/sun-hours.json'
import { boxCaster, treeCaster } from '../../tests/support/casters'
import { BALCONY, blockToTheSouth } from '../../tests/support/parisBalcony'
import { REFERENCE_CENTER, referenceCasters } from '../../tests/support/referenceScene'
import { spotAmong, sunPathOn } from '../../tests/support/spots'
import { buildScene } from '../shadow/Scene'
import { MINUTE_MS } from '../time/Minutes'
import { createSpot } from './Spot'
import { lastMinuteOf, nextChangeAfter, sunHoursOf, sunnySpellsOf, traceDay } from './SpotDay'

const SYDNEY = { lat: -33.8688, lon: 151.2093 }
const TROMSO = { lat: 69.6492, lon: 18.9553 }

const dayOf = (spot, date, timeZone) => traceDay(spot, sunPathOn(date, spot, timeZone))
const parisTime = (time) => Date.parse(`2027-12-21T${time}+01:00`)

function balconyDay(blockHeightM, aboveGroundM) {
  const spot = spotAmong([blockToTheSouth({ heightM: blockHeightM })], { ...BALCONY, aboveGroundM })
  return dayOf(spot, '2027-12-21')
}

describe('a balcony in Paris on 21 December', () => {
  test.each([
    [0, 15, 0],
    [10, 15, 4.3],
    [10, 12, 7.1],
    [10, 18, 0],
  ])('%d m up, facing a %d m block, it gets %d h', (aboveGroundM, blockHeightM, hours) => {
    expect(sunHoursOf(balconyDay(blockHeightM, aboveGroundM))).toBeCloseTo(hours, 1)
  })

  test('its one sunny spell is 10:39–14:58', () => {
    const spells = sunnySpellsOf(balconyDay(15, 10))
    expect(spells.map((spell) => [spell.start, lastMinuteOf(spell)])).toEqual([
      [parisTime('10:39'), parisTime('14:58')],
    ])
  })
})

describe('what comes next', () => {
  test.each([
    ['03:00', { kind: 'sunAt', instant: parisTime('10:39') }],
    ['10:38', { kind: 'sunAt', instant: parisTime('10:39') }],
    ['10:39', { kind: 'sunUntil', instant: parisTime('14:58') }],
    ['14:58', { kind: 'sunUntil', instant: parisTime('14:58') }],
    ['14:59', { kind: 'noMoreSun' }],
  ])('at %s', (time, next) => {
    expect(nextChangeAfter(parisTime(time), balconyDay(15, 10))).toEqual(next)
  })

  test('a day without sun has none, rather than no more', () => {
    expect(nextChangeAfter(parisTime('12:00'), balconyDay(15, 0))).toEqual({ kind: 'noSun' })
  })
})

test('daily totals are within 4 minutes of the reference', () => {
  const scene = buildScene(referenceCasters, REFERENCE_CENTER)
  const errorsMinutes = reference.cases.flatMap((point) =>
    point.days.map(({ localDate, sunlitMinutes }) => {
      const day = dayOf(createSpot(scene, point), localDate, reference.timeZone)
      return Math.abs(day.sunMinutes - sunlitMinutes)
    })
  )
  expect(errorsMinutes.length).toBeGreaterThan(50)
  expect(Math.max(...errorsMinutes)).toBeLessThanOrEqual(4)
})

test('in Sydney the winter sun is lost to a block in the north, not to one in the south', () => {
  const winterDayBy = (northM) => {
    const spot = spotAmong([blockToTheSouth({ center: SYDNEY, northM })], SYDNEY)
    return dayOf(spot, '2027-06-21', 'Australia/Sydney')
  }
  expect(sunHoursOf(winterDayBy(25))).toBe(0)
  expect(sunHoursOf(winterDayBy(-25))).toBeCloseTo(9.8, 1)
})

describe('a roof in Tromsø', () => {
  const roof = spotAmong([boxCaster({ center: TROMSO })], TROMSO)

  test('gets 24 hours of sun at midsummer', () => {
    expect(sunHoursOf(dayOf(roof, '2027-06-21', 'Europe/Oslo'))).toBe(24)
  })

  test('is not told that the midnight sun ends with the day', () => {
    const day = dayOf(roof, '2027-06-21', 'Europe/Oslo')
    expect(nextChangeAfter(day.spells[0].start, day)).toEqual({ kind: 'sunPastMidnight' })
  })

  test('has no daylight at midwinter', () => {
    const day = dayOf(roof, '2027-12-21', 'Europe/Oslo')
    expect(day).toMatchObject({ daylightMinutes: 0, spells: [{ state: 'down' }] })
  })
})

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('when the clocks change on %s the spells fill %d hours', (date, hours) => {
  const { spells } = dayOf(spotAmong([blockToTheSouth()]), date)
  const totalMs = spells.reduce((sum, { start, end }) => sum + end - start, 0)
  expect(totalMs / MINUTE_MS).toBe(hours * 60)
})

test('under a tree there is no sun all day', () => {
  expect(dayOf(spotAmong([treeCaster({ center: BALCONY })]), '2027-06-21').sunMinutes).toBe(0)
})

test('uncovered ground is never in sun, though a far shadow still shades it', () => {
  const farTower = boxCaster({ center: BALCONY, northM: -250, widthM: 40, heightM: 100 })
  const { spells } = dayOf(spotAmong([farTower]), '2027-12-21')
  expect(spells.map(({ state }) => state)).toEqual(['down', 'unknown', 'shade', 'unknown', 'down'])
})
