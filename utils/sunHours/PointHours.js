import { createBlockerLookup } from '../shadow/PointShade'
import { hoursADay } from './SunSteps'

/**
 * The hours of sun a day at exactly this point, unrounded. For `yearSteps`, the year's total is
 * this times their `daysInYear`.
 */
export function sunHoursAt(scene, point, steps) {
  const blockerOf = createBlockerLookup(scene, point)
  const sunlit = steps.days.flat().filter((sun) => blockerOf(sun) === null)
  return hoursADay(sunlit.length, steps)
}
