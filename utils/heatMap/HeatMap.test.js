import { boxCaster, treeCaster } from '../../tests/support/casters'
import { runToEnd } from '../jobs/Slices'
import { buildScene } from '../shadow/Scene'
import { figureAt, heatMapInSteps, stalenessOf } from './HeatMap'

// Tromsø, where the sun is up all through 21 June.
const center = { lat: 69.65, lon: 18.96 }
const scene = buildScene(
  [
    boxCaster({ center, eastM: 0, northM: 0, widthM: 20, depthM: 20, heightM: 30 }),
    treeCaster({ center, eastM: 100, northM: 0, widthM: 6, depthM: 6, heightM: 9 }),
  ],
  center
)
const DAY = {
  range: 'fullDay',
  instant: Date.parse('2027-06-21T00:00+02:00'),
  timeZone: 'Europe/Oslo',
}
const LEAP_YEAR = { ...DAY, range: 'year', instant: Date.parse('2028-01-01T00:00+01:00') }
const REQUEST = {
  period: DAY,
  point: center,
  areas: [{ id: 'town', name: 'Town' }],
  structures: [{ id: 'shed', updatedAt: '2027-01-01T00:00:00.000Z' }],
  scene,
  bounds: { minX: -320, minY: -320, maxX: 320, maxY: 320 },
  metresPerPoint: 1,
}

const heatMap = runToEnd(heatMapInSteps(REQUEST))
const pointAt = (x, y) => scene.frame.toLatLon({ x, y })

describe('the job', () => {
  const earlyMapsOf = (request) =>
    new Set([...heatMapInSteps(request)].flatMap((progress) => progress?.early ?? []))

  test('shows a day only when it is finished', () => {
    expect(earlyMapsOf(REQUEST).size).toBe(0)
  })

  test('shows a year early, a few times, and never as final', () => {
    const earlyMaps = [...earlyMapsOf({ ...REQUEST, period: LEAP_YEAR })]
    expect(earlyMaps.map(({ isFinal }) => isFinal)).toEqual([false, false, false])
  })
})

describe('a figure', () => {
  test('on the tallest roof is the whole polar day', () => {
    expect(figureAt(heatMap, center)).toMatchObject({ hours: 24, surface: 'roof', yearHours: null })
  })

  test('is for the exact point, not for its 10 m cell', () => {
    expect(figureAt(heatMap, pointAt(102, 2))).toMatchObject({ hours: 0, surface: 'underTree' })
    expect(figureAt(heatMap, pointAt(109, 2)).hours).toBeGreaterThan(12)
  })

  test('has no hours on uncovered ground', () => {
    expect(figureAt(heatMap, pointAt(-300, 0)).hours).toBeNull()
  })

  test('does not exist off the heat map', () => {
    expect(figureAt(heatMap, pointAt(-330, 0))).toBeNull()
  })

  test('for a leap year totals 366 times the unrounded mean', () => {
    const annualMap = runToEnd(heatMapInSteps({ ...REQUEST, period: LEAP_YEAR }))
    const { hours, yearHours } = figureAt(annualMap, center)
    expect(yearHours / hours).toBeCloseTo(366, 6)
  })
})

describe('a heat map', () => {
  const widerBy = (byM) => ({ bounds: { ...REQUEST.bounds, maxX: REQUEST.bounds.maxX + byM } })

  test.each([
    ['outdated', 'another day', { period: { ...DAY, instant: LEAP_YEAR.instant } }],
    ['outdated', 'another range', { period: { ...DAY, range: 'nowToSunset' } }],
    ['outdated', 'a deleted structure', { structures: [] }],
    ['outdated', 'an edited structure', { structures: [{ id: 'shed', updatedAt: 'later' }] }],
    ['outdated', 'a deleted area', { areas: [] }],
    ['moved', 'another view', widerBy(5)],
    ['moved', 'a place that is still loading', { scene: null, bounds: null }],
  ])('is %s for %s', (staleness, _, change) => {
    expect(stalenessOf(heatMap, { ...REQUEST, ...change })).toBe(staleness)
  })

  test('stays current when an area is renamed', () => {
    expect(stalenessOf(heatMap, { ...REQUEST, areas: [{ id: 'town', name: 'Home' }] })).toBeNull()
  })

  test('stays current when the same place is loaded again', () => {
    const reloaded = { ...scene, mappedGroups: [...scene.mappedGroups] }
    expect(stalenessOf(heatMap, { ...REQUEST, scene: reloaded })).toBeNull()
  })

  test('stays current when the view differs by a rounding', () => {
    expect(stalenessOf(heatMap, { ...REQUEST, ...widerBy(0.2) })).toBeNull()
  })
})
