import { createCuller } from '../shadow/Culling'
import { shadowOf } from '../shadow/ShadowRule'
import { countShadedCells } from './ShadowFill'
import { countSuns, hoursADay } from './SunSteps'

// A year shows early pictures after these many of its days.
const PICTURE_AFTER_DAYS = [2, 6, 12]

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
      yield { share: sunsDone / sunCount, hours }
      const shadow = shadowOf(sun)
      countShadedCells(grid, prismsThatShade(shadow), shadow, shadedSteps)
      sunsDone += 1
    }
    daysDone.push(suns)
    if (PICTURE_AFTER_DAYS.includes(daysDone.length)) {
      hours = hoursByCell(grid, shadedSteps, { ...steps, days: daysDone })
    }
  }
  return hoursByCell(grid, shadedSteps, steps)
}
