// Coverage for a whole grid. Most blocks of cells are clearly near data or clearly far from it, and
// one look from the middle settles them. Only those on the data's edge are split and looked at again.

import { isBoxWithin } from '../geo/Bounds'
import { COVERAGE_RADIUS_M, hasPrismWithin } from '../shadow/Coverage'
import { cellRangeOf } from './Cells'

/** A block cut across its longer side. */
function halvesOf({ firstColumn, lastColumn, firstRow, lastRow }) {
  if (lastColumn - firstColumn > lastRow - firstRow) {
    const cut = Math.floor((firstColumn + lastColumn) / 2)
    return [
      { firstColumn, lastColumn: cut, firstRow, lastRow },
      { firstColumn: cut + 1, lastColumn, firstRow, lastRow },
    ]
  }
  const cut = Math.floor((firstRow + lastRow) / 2)
  return [
    { firstColumn, lastColumn, firstRow, lastRow: cut },
    { firstColumn, lastColumn, firstRow: cut + 1, lastRow },
  ]
}

function* markBlock(grid, block, groups, isCovered) {
  const { firstColumn, lastColumn, firstRow, lastRow } = block
  if (lastColumn < firstColumn || lastRow < firstRow) return
  const middle = {
    x: grid.minX + ((firstColumn + lastColumn + 1) / 2) * grid.cellM,
    y: grid.minY + ((firstRow + lastRow + 1) / 2) * grid.cellM,
  }
  // For a single cell this is 0, so the two tests below agree and the splitting ends.
  const toFarthestCellM =
    (Math.hypot(lastColumn - firstColumn, lastRow - firstRow) / 2) * grid.cellM
  const reachM = COVERAGE_RADIUS_M + toFarthestCellM

  if (hasPrismWithin(groups, middle, COVERAGE_RADIUS_M - toFarthestCellM)) {
    for (let row = firstRow; row <= lastRow; row++) {
      isCovered.fill(1, row * grid.columns + firstColumn, row * grid.columns + lastColumn + 1)
    }
  } else if (hasPrismWithin(groups, middle, reachM)) {
    yield
    const nearGroups = groups.filter((group) => isBoxWithin(group, middle, reachM))
    for (const half of halvesOf(block)) yield* markBlock(grid, half, nearGroups, isCovered)
  }
}

/** A job that gives each cell 1 where `coverageAt` its centre is 'data' or 'drawings', else 0. */
export function* coveredCellsInSteps(scene, grid) {
  const isCovered = new Uint8Array(grid.columns * grid.rows)
  for (const { bounds, groups } of scene.surveys) {
    yield* markBlock(grid, cellRangeOf(grid, bounds), groups, isCovered)
  }
  return isCovered
}
