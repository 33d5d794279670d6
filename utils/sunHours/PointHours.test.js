import reference from '../../tests/fixtures/reference/sun-hours.json'
import { REFERENCE_CENTER, referenceCasters } from '../../tests/support/referenceScene'
import { buildScene } from '../shadow/Scene'
import { sunHoursAt } from './PointHours'
import { daySteps, yearSteps } from './SunSteps'

const scene = buildScene(referenceCasters, REFERENCE_CENTER)
const place = { point: REFERENCE_CENTER, timeZone: reference.timeZone }

test.each(['fullDay', 'sunriseToSunset'])('%s is within one step of the reference', (range) => {
  const errorsInSteps = reference.cases.flatMap((point) =>
    point.days.map(({ dayStart, specMiddle }) => {
      const steps = daySteps({ ...place, range, instant: Date.parse(dayStart) })
      return Math.round(Math.abs(sunHoursAt(scene, point, steps) * 60 - specMiddle) / 10)
    })
  )

  expect(Math.max(...errorsInSteps)).toBeLessThanOrEqual(1)
})

test('a year is within 0.1 hours a day of the reference', () => {
  const steps = yearSteps({ ...place, instant: Date.UTC(reference.year, 6) })
  const errorsHours = reference.cases.map((point) =>
    Math.abs(sunHoursAt(scene, point, steps) - point.specAnnualMiddle)
  )

  expect(Math.max(...errorsHours)).toBeLessThan(0.1)
})
