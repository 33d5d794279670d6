import { createCuller } from '../shadow/Culling'
import { shadowOf } from '../shadow/ShadowRule'
import { createShadowFill } from './ShadowFill'
import { countSuns, hoursADay } from './SunSteps'

// A year shows early pictures after these many of its days.
const PICTURE_AFTER_DAYS = [2, 6, 12]
// A few milliseconds of work. A street view has fewer prisms than this, and a wide one many more.
const PRISMS_PER_YIELD = 2000

function hoursByCell(grid, shadedSteps, steps) {
  const sunCount = countSuns(steps.days)
  const stepHours = hoursADay(1, steps)
  return new Float32Array(shadedSteps).map((shaded, cell) =>
    grid.isUnderTree[cell] ? 0 : (sunCount - shaded) * stepHours
  )
}

/**
 * A job that returns each cell's hours of sun a day, for `daySteps` or `yearSteps`.
 * It yields `{share, hours}`: how much is done, from 0 to 1, and the latest early picture or null.
 */
export function* gridHoursInSteps(scene, grid, steps) {
  const prismsThatShade = createCuller(scene, grid)
  const shadedSteps = new Uint16Array(grid.columns * grid.rows)
  const sunCount = countSuns(steps.days)
  const daysDone = []
  let sunsDone = 0
  let hours = null
  for (const suns of steps.days) {
    for (const sun of suns) {
      const shadow = shadowOf(sun)
      const prisms = prismsThatShade(shadow)
      const fillShadowsOf = createShadowFill(grid, shadow, shadedSteps)
      for (let at = 0; at < prisms.length; at += PRISMS_PER_YIELD) {
        yield { share: sunsDone / sunCount, hours }
        fillShadowsOf(prisms.slice(at, at + PRISMS_PER_YIELD))
      }
      sunsDone += 1
    }
    daysDone.push(suns)
    if (PICTURE_AFTER_DAYS.includes(daysDone.length)) {
      hours = hoursByCell(grid, shadedSteps, { ...steps, days: daysDone })
    }
  }
  return hoursByCell(grid, shadedSteps, steps)
}
