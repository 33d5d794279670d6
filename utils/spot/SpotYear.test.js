import reference from '../../tests/fixtures/reference/sun-hours.json'
import { blockToTheSouth, houseOverTheSpot } from '../../tests/support/parisBalcony'
import { referenceCasters } from '../../tests/support/referenceScene'
import { spotAmong } from '../../tests/support/spots'
import { runToEnd } from '../jobs/Slices'
import { localPartsOf } from '../time/LocalDay'
import { sunHoursOf } from './SpotDay'
import { lowestSunnyFloorInSteps, monthDaysInSteps } from './SpotYear'

const SYDNEY = { lat: -33.8688, lon: 151.2093 }
const TROMSO = { lat: 69.6492, lon: 18.9553 }

const lowestFloorAt = (spot, timeZone = 'Europe/Paris') =>
  runToEnd(lowestSunnyFloorInSteps(spot, { year: 2027, timeZone }))

test('the months average within 0.1 h of the reference’s mean over 365 days', () => {
  const errorsHours = reference.cases.slice(0, 10).map((point) => {
    const days = runToEnd(monthDaysInSteps(spotAmong(referenceCasters, point), reference))
    const meanHours = days.reduce((sum, day) => sum + sunHoursOf(day), 0) / 12
    return Math.abs(meanHours - point.annualMeanHours)
  })
  expect(Math.max(...errorsHours)).toBeLessThan(0.1)
})

test('the lowest sunny floor is the first from which the midwinter sun clears the block', () => {
  expect(lowestFloorAt(spotAmong([blockToTheSouth()])).floor).toBe(3)
})

test('behind a low block the ground has midwinter sun', () => {
  expect(lowestFloorAt(spotAmong([blockToTheSouth({ heightM: 5 })])).floor).toBe(0)
})

test('no floor of a north wall has midwinter sun', () => {
  const byNorthWall = spotAmong([houseOverTheSpot({ northM: -4 })])
  expect(lowestFloorAt(byNorthWall)).toMatchObject({ floor: null, hasDaylight: true })
})

test('south of the equator the shortest day is in June', () => {
  const spot = spotAmong([blockToTheSouth({ center: SYDNEY })], SYDNEY)
  const { instant } = lowestFloorAt(spot, 'Australia/Sydney')
  expect(localPartsOf(instant, 'Australia/Sydney').month).toBe(6)
})

test('in the polar night no floor has sun', () => {
  const spot = spotAmong([blockToTheSouth({ center: TROMSO })], TROMSO)
  expect(lowestFloorAt(spot, 'Europe/Oslo')).toMatchObject({ floor: null, hasDaylight: false })
})
