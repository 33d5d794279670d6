import * as fc from 'fast-check'
import proj4 from 'proj4'
import { bboxContains } from './Bbox'
import { bboxAround } from './Distance'
import { createLocalFrame } from './LocalFrame'

const degrees = (limit) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((n) => n / 1000)
const metres = fc.integer({ min: -3000, max: 3000 })
const origins = fc.record({ lat: degrees(90), lon: degrees(180) })
const localPoints = fc.record({ x: metres, y: metres })

const forAnyPointNearAnyOrigin = (check) =>
  fc.assert(fc.property(origins, localPoints, check), { seed: 1, numRuns: 200 })

test.each([
  ['Quito', -0.18, -78.47],
  ['Sydney', -33.86, 151.21],
  ['Tromsø', 69.65, 18.96],
])('local metres in %s match a transverse Mercator centred there to 1 cm', (_, lat, lon) => {
  const projection = `+proj=tmerc +lat_0=${lat} +lon_0=${lon} +ellps=WGS84`
  const [pointLon, pointLat] = proj4(projection).inverse([1500, -1200])
  const { x, y } = createLocalFrame({ lat, lon }).toLocal({ lat: pointLat, lon: pointLon })
  expect(Math.hypot(x - 1500, y + 1200)).toBeLessThan(0.01)
})

test('metres come back from degrees to 1 cm, at the poles and longitude 180 too', () => {
  forAnyPointNearAnyOrigin((origin, point) => {
    const frame = createLocalFrame(origin)
    const { x, y } = frame.toLocal(frame.toLatLon(point))
    expect(Math.hypot(x - point.x, y - point.y)).toBeLessThan(0.01)
  })
})

test('the box around an origin holds every point within its radius', () => {
  forAnyPointNearAnyOrigin((origin, point) => {
    const bbox = bboxAround(origin, Math.hypot(point.x, point.y) + 0.01)
    expect(bboxContains(bbox, createLocalFrame(origin).toLatLon(point))).toBe(true)
  })
})
