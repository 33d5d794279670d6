import reference from '../../tests/fixtures/reference/sun-positions.json'
import { toDegrees, toRadians } from '../geo/Angles'
import { sunSampleAt } from './SunSample'

const TOLERANCE_DEG = 0.02

/** The angle between two directions. Azimuth alone says little near the zenith. */
function separationDeg(one, other) {
  const [first, second] = [one.elevationDeg, other.elevationDeg].map(toRadians)
  const turn = toRadians(one.azimuthDeg - other.azimuthDeg)
  const cosine =
    Math.sin(first) * Math.sin(second) + Math.cos(first) * Math.cos(second) * Math.cos(turn)
  return toDegrees(Math.acos(Math.min(1, cosine)))
}

function errorsDeg(rows, elevationKey) {
  return rows.map((row) =>
    separationDeg(sunSampleAt(Date.parse(row.instant), row), {
      azimuthDeg: row.azimuthDeg,
      elevationDeg: row[elevationKey],
    })
  )
}

test('a visible sun is within 0.02° of the refracted reference direction', () => {
  const visible = reference.cases.filter((row) => row.geometricElevationDeg >= 0)

  expect(visible.length).toBeGreaterThan(50)
  expect(Math.max(...errorsDeg(visible, 'apparentElevationDeg'))).toBeLessThan(TOLERANCE_DEG)
})

test('a sun that has set is within 0.02° of the geometric reference direction', () => {
  const set = reference.cases.filter((row) => row.geometricElevationDeg < -0.85)

  expect(set.length).toBeGreaterThan(50)
  expect(Math.max(...errorsDeg(set, 'geometricElevationDeg'))).toBeLessThan(TOLERANCE_DEG)
})

test("at the June solstice the sun stands at the Earth's tilt over the North Pole", () => {
  const sun = sunSampleAt(Date.parse('2027-06-21T14:11Z'), { lat: 90, lon: 0 })

  expect(sun.elevationDeg).toBeCloseTo(23.44, 1)
})

test('longitudes 180 and −180 see the same sun', () => {
  const instant = Date.parse('2027-03-20T02:00Z')
  const [east, west] = [180, -180].map((lon) => sunSampleAt(instant, { lat: -17, lon }))

  expect(separationDeg(east, west)).toBeLessThan(1e-5)
})
