import { boxCaster, boxCorners, polygonCaster, treeCaster } from '../../tests/support/casters'
import { BALCONY, blockToTheSouth, houseOverTheSpot } from '../../tests/support/parisBalcony'
import { spotAmong, sunPathOn } from '../../tests/support/spots'
import { mainBlockersOf } from './Blockers'
import { moveToFloor } from './Floors'
import { traceDay } from './SpotDay'

const blockersOn = (date, spot) => mainBlockersOf(spot, traceDay(spot, sunPathOn(date, spot)))

test('a blocker is placed by its bearing and distance', () => {
  expect(blockersOn('2027-12-21', spotAmong([blockToTheSouth()]))).toMatchObject([
    { placement: 'apart', bearingDeg: expect.closeTo(180, 0), distanceM: expect.closeTo(20) },
  ])
})

test('a blocker’s distance is to its walls, not to the box around them', () => {
  const court = polygonCaster({
    center: BALCONY,
    corners: boxCorners({ widthM: 80, depthM: 80 }),
    holes: [boxCorners({ widthM: 60, depthM: 60 })],
  })
  expect(blockersOn('2027-12-21', spotAmong([court]))[0].distanceM).toBeCloseTo(30)
})

test('the blocker that takes the most sun comes first', () => {
  const mast = boxCaster({
    center: BALCONY,
    id: 'mast',
    eastM: 12,
    northM: -9,
    widthM: 1,
    depthM: 1,
  })
  const blockers = blockersOn('2027-12-21', spotAmong([mast, blockToTheSouth()]))
  expect(blockers.map(({ caster }) => caster.id)).toEqual(['block', 'mast'])
})

test('a wall’s own building is told from others', () => {
  const wall = moveToFloor(spotAmong([houseOverTheSpot()]), 1)
  expect(blockersOn('2027-06-21', wall)).toMatchObject([{ placement: 'own' }])
})

test('a tree over the spot is overhead', () => {
  const spot = spotAmong([treeCaster({ center: BALCONY })])
  expect(blockersOn('2027-06-21', spot)).toMatchObject([{ placement: 'overhead' }])
})
