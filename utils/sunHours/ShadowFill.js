// Marks the cells of a heat map that are in shade under one sun.
//
// Here x and y count columns and rows, with the cells' centres on whole numbers. Heights stay in
// metres. On Hermes a call to Math costs as much as ten sums, hence the comparisons in place of
// min and max, and `| 0` to round down a number that is not negative.

import { shadowLengthM } from '../shadow/ShadowRule'
import { fillBehindCrown } from './CrownFill'
import { fillBehindRing } from './WallFill'

function fillBehindPrism(fill, prism) {
  const { rings, heightM } = prism
  const length = shadowLengthM(heightM, fill.shadow) * fill.cellsPerM
  if (prism.crown) {
    fillBehindCrown(fill, prism, length)
  } else {
    for (let at = 0; at < rings.length; at++) fillBehindRing(fill, rings[at], heightM, length)
  }
}

/**
 * Starts one sun's shadows on a grid.
 * @returns `(prisms) => void`, which adds 1 to `shadedSteps` for each cell that these prisms are
 *   the first to shade
 */
export function createShadowFill(grid, shadow, shadedSteps) {
  const fill = {
    alongX: shadow.x,
    alongY: shadow.y,
    lastRow: grid.rows - 1,
    lastColumn: grid.columns - 1,
    columns: grid.columns,
    columnsPerRow: shadow.x / shadow.y,
    dropPerCellM: grid.cellM / shadow.ratio,
    firstCenterX: grid.minX + grid.cellM / 2,
    firstCenterY: grid.minY + grid.cellM / 2,
    cellsPerM: 1 / grid.cellM,
    shadow,
    // A shaded cell is raised to Infinity, above every later shadow, so that it counts only once.
    levelsM: grid.levelsM.slice(),
    shadedSteps,
  }
  return (prisms) => {
    for (const prism of prisms) fillBehindPrism(fill, prism)
  }
}
