import * as fc from 'fast-check'
import { anySun, anyTown, bruteForceShade, TOWN_CENTER } from '../../tests/support/bruteForce'
import { boxCaster } from '../../tests/support/casters'
import { anyBetween } from '../../tests/support/random'
import { REFERENCE_CENTER, referenceCasters } from '../../tests/support/referenceScene'
import { boundsAround } from '../geo/Bounds'
import { runToEnd } from '../jobs/Slices'
import { buildScene } from '../shadow/Scene'
import { cellCenterOf } from './Cells'
import { gridHoursInSteps } from './GridHours'
import { buildGridInSteps } from './HeatGrid'
import { sunHoursAt } from './PointHours'
import { daySteps, yearSteps } from './SunSteps'

const MIDDLE = { x: 0, y: 0 }
const HELSINKI = { point: REFERENCE_CENTER, timeZone: 'Europe/Helsinki', range: 'fullDay' }
const MIDSUMMER = Date.parse('2027-06-21T10:00Z')
const MIDWINTER = Date.parse('2027-12-21T10:00Z')

/** Steps of an hour each, so that a cell's hours are its count of sunlit steps. */
const hourlySteps = (suns) => ({ stepMinutes: 60, days: [suns] })
const meanOf = (values) => values.reduce((sum, value) => sum + value) / values.length

function heatMapOf(scene, bounds, steps) {
  const grid = runToEnd(buildGridInSteps(scene, bounds))
  return { grid, hours: Array.from(runToEnd(gridHoursInSteps(scene, grid, steps))) }
}

function cellsUnlikeBruteForce(casters, center, bounds, suns) {
  const { grid, hours } = heatMapOf(buildScene(casters, center), bounds, hourlySteps(suns))
  const shadeAt = bruteForceShade(casters, center)
  const sunlitCountOf = (cell) =>
    suns.length - suns.filter(shadeAt(cellCenterOf(grid, cell))).length
  return [...hours.keys()].filter((cell) => hours[cell] !== sunlitCountOf(cell))
}

test('no cell of a Helsinki day differs from a ray against every wall', () => {
  const [suns] = daySteps({ ...HELSINKI, instant: MIDSUMMER }).days
  const everyFourth = suns.filter((_, step) => step % 4 === 0)
  const bounds = { minX: -140, minY: -240, maxX: 140, maxY: 240 }

  expect(cellsUnlikeBruteForce(referenceCasters, REFERENCE_CENTER, bounds, everyFourth)).toEqual([])
})

test('no cell differs in random towns with courtyards, overlaps, trees and low sun', () => {
  const anyBounds = fc.record({
    minX: anyBetween(-200, -20),
    minY: anyBetween(-200, -20),
    maxX: anyBetween(20, 200),
    maxY: anyBetween(20, 200),
  })
  const agrees = (casters, bounds, suns) => {
    expect(cellsUnlikeBruteForce(casters, TOWN_CENTER, bounds, suns)).toEqual([])
  }
  const property = fc.property(anyTown, anyBounds, fc.tuple(anySun, anySun, anySun), agrees)
  fc.assert(property, { seed: 5, numRuns: 60, endOnFailure: true })
})

test.each([0, 90, 180, 270])(
  'no cell differs with walls in line with a sun at %d°',
  (azimuthDeg) => {
    const casters = [10, 20].map((heightM) =>
      boxCaster({ center: TOWN_CENTER, eastM: heightM - 15, heightM })
    )
    const suns = [{ azimuthDeg, elevationDeg: 40 }]

    expect(cellsUnlikeBruteForce(casters, TOWN_CENTER, boundsAround(MIDDLE, 32), suns)).toEqual([])
  }
)

test('open ground in Tromsø has 24 hours of sun at midsummer', () => {
  const point = { lat: 69.6492, lon: 18.9553 }
  const steps = daySteps({
    range: 'sunriseToSunset',
    instant: MIDSUMMER,
    point,
    timeZone: 'Europe/Oslo',
  })
  const { hours } = heatMapOf(buildScene([], point), boundsAround(MIDDLE, 100), steps)

  expect(new Set(hours)).toEqual(new Set([24]))
})

test('the tallest roof has all of Helsinki’s 5 hours 40 minutes of midwinter sun', () => {
  const scene = buildScene(referenceCasters, REFERENCE_CENTER)
  const prisms = scene.groups.flatMap((group) => group.prisms)
  const tallest = prisms.reduce((a, b) => (b.heightM > a.heightM ? b : a))
  const { grid, hours } = heatMapOf(scene, tallest, daySteps({ ...HELSINKI, instant: MIDWINTER }))
  const minutesOnRoof = hours
    .filter((_, cell) => grid.roofs[cell] === tallest)
    .map((cellHours) => Math.round(cellHours * 60))

  expect(new Set(minutesOnRoof)).toEqual(new Set([340]))
})

describe('a year', () => {
  const scene = buildScene(referenceCasters, REFERENCE_CENTER)
  const bounds = { minX: -200, minY: -15, maxX: 200, maxY: 15 }
  const steps = yearSteps({ ...HELSINKI, instant: MIDSUMMER })
  const { grid, hours } = heatMapOf(scene, bounds, steps)
  const progress = [...gridHoursInSteps(scene, grid, steps)]
  const firstPicture = progress.find((step) => step.hours)

  test('gives each cell the figure that a tap on its centre gives', () => {
    const tapped = (cell) =>
      sunHoursAt(scene, scene.frame.toLatLon(cellCenterOf(grid, cell)), steps)

    expect(hours).toEqual(hours.map((_, cell) => expect.closeTo(tapped(cell), 4)))
  })

  test('shows a first picture within a tenth of the work', () => {
    expect(firstPicture.share).toBeLessThan(0.1)
  })

  test('has a first picture about as sunny as the last', () => {
    expect(Math.abs(meanOf(firstPicture.hours) - meanOf(hours))).toBeLessThan(0.3)
  })

  test('reports progress that only rises', () => {
    const shares = progress.map(({ share }) => share)

    expect(shares).toEqual([...shares].sort((a, b) => a - b))
  })
})
