// Marks the cells of a heat map that are in shade under one sun.
//
// Here x and y count columns and rows, with the cells' centres on whole numbers. Heights stay in
// metres.
//
// WallFill.js and CrownFill.js never call Math: with its min, max and ceil, a heat map takes about
// half as long again on Hermes. So they compare by hand, round down with `| 0` (which is right only
// from 0 up), and visit cells from the north-east, so that nothing needs rounding up.

import { shadowLengthM } from '../shadow/ShadowRule'
import { fillBehindCrown } from './CrownFill'
import { fillBehindRing } from './WallFill'

function fillBehindPrism(fill, prism) {
  const { rings, heightM } = prism
  const lengthInCells = shadowLengthM(heightM, fill.shadow) * fill.cellsPerM
  if (prism.crown) {
    fillBehindCrown(fill, prism, lengthInCells)
    return
  }
  for (let at = 0; at < rings.length; at++) fillBehindRing(fill, rings[at], heightM, lengthInCells)
}

/**
 * Starts one sun's shadows on a grid.
 * @returns `(prisms) => void`, which adds 1 to `shadedSteps` for each cell that these prisms are
 *   the first to shade
 */
export function createShadowFill(grid, shadow, shadedSteps) {
  const fill = {
    // The unit vector along the shadows.
    alongX: shadow.x,
    alongY: shadow.y,
    lastRow: grid.rows - 1,
    lastColumn: grid.columns - 1,
    columns: grid.columns,
    // How far a shadow's side runs east for each row north.
    columnsPerRow: shadow.x / shadow.y,
    // How far a shadow's top falls over the length of one cell.
    dropPerCellM: grid.cellM / shadow.ratio,
    // Where x and y are 0, in the scene's metres.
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
