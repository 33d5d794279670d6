import { boxCorners, polygonCaster } from '../../tests/support/casters'
import { BALCONY, blockToTheSouth, houseOverTheSpot } from '../../tests/support/parisBalcony'
import { spotAmong, sunPathOn } from '../../tests/support/spots'
import { runToEnd } from '../jobs/Slices'
import { estimateRangeInSteps } from './Estimates'
import { moveToFloor } from './Floors'
import { sunHoursOf, traceDay } from './SpotDay'

function hoursRangeOn(date, spot) {
  const { lower, higher } = runToEnd(estimateRangeInSteps(spot, sunPathOn(date, spot)))
  return [lower, higher].map((day) => sunHoursOf(day).toFixed(1))
}

test.each(['levels', 'neighbours', 'default'])('a height from %s gives a range', (heightFrom) => {
  const balcony = moveToFloor(spotAmong([blockToTheSouth({ heightFrom })]), 3)
  expect(hoursRangeOn('2027-12-21', balcony)).toEqual(['7.1', '0.0'])
})

test.each(['measured', 'corrected'])('a %s height gives no range', (heightFrom) => {
  const balcony = moveToFloor(spotAmong([blockToTheSouth({ heightFrom })]), 3)
  expect(hoursRangeOn('2027-12-21', balcony)).toEqual(['4.3', '4.3'])
})

test('the range never lowers a building below its own top floor', () => {
  const topFloor = moveToFloor(spotAmong([houseOverTheSpot({ heightFrom: 'levels' })]), 5)
  const sunPath = sunPathOn('2027-06-21', topFloor)
  const { lower } = runToEnd(estimateRangeInSteps(topFloor, sunPath))
  expect(lower.sunMinutes).toBe(traceDay(topFloor, sunPath).sunMinutes)
})

test('in a courtyard the building’s own estimated height gives a range', () => {
  const court = polygonCaster({
    center: BALCONY,
    corners: boxCorners({ widthM: 80, depthM: 80 }),
    holes: [boxCorners({ northM: -12, widthM: 20, depthM: 20 })],
    heightM: 20,
    heightFrom: 'levels',
  })
  const [lower, higher] = hoursRangeOn('2027-03-20', moveToFloor(spotAmong([court]), 2))
  expect(lower - higher).toBeGreaterThan(1)
})

test('the roof under the spot keeps its height while its neighbours’ change', () => {
  const roof = houseOverTheSpot({ heightM: 10, heightFrom: 'levels' })
  const spot = spotAmong([roof, blockToTheSouth({ heightFrom: 'levels' })])

  expect(hoursRangeOn('2027-12-21', spot)).toEqual(['7.1', '0.0'])
})
