// Coverage for a whole grid. Most blocks of cells are clearly near data or clearly far from it, and
// one look from the middle settles them. Only those on the data's edge are split and looked at again.

import { isBoxWithin } from '../shadow/Bounds'
import { COVERAGE_RADIUS_M, hasPrismWithin } from '../shadow/Coverage'

// A power of two, so that halving ends at single cells.
const FIRST_BLOCK_CELLS = 16

function markBlock(grid, isCovered, groups, column, row, size) {
  const { minX, minY, cellM, columns, rows } = grid
  if (column >= columns || row >= rows) return
  const half = size / 2
  const middle = { x: minX + (column + half) * cellM, y: minY + (row + half) * cellM }
  const toCornerCellM = (half - 0.5) * cellM * Math.SQRT2

  if (hasPrismWithin(groups, middle, COVERAGE_RADIUS_M - toCornerCellM)) {
    const endColumn = Math.min(column + size, columns)
    for (let y = row; y < row + size && y < rows; y++) {
      isCovered.fill(1, y * columns + column, y * columns + endColumn)
    }
  } else if (size > 1 && hasPrismWithin(groups, middle, COVERAGE_RADIUS_M + toCornerCellM)) {
    const near = groups.filter((box) => isBoxWithin(box, middle, COVERAGE_RADIUS_M + toCornerCellM))
    markBlock(grid, isCovered, near, column, row, half)
    markBlock(grid, isCovered, near, column + half, row, half)
    markBlock(grid, isCovered, near, column, row + half, half)
    markBlock(grid, isCovered, near, column + half, row + half, half)
  }
}

/** A job that gives each cell 1 where `coverageAt` its centre is 'data' or 'drawings', else 0. */
export function* coveredCellsInSteps(scene, grid) {
  const groups = scene.mappedGroups.concat(scene.drawnGroups)
  const isCovered = new Uint8Array(grid.columns * grid.rows)
  for (let row = 0; row < grid.rows; row += FIRST_BLOCK_CELLS) {
    for (let column = 0; column < grid.columns; column += FIRST_BLOCK_CELLS) {
      yield
      markBlock(grid, isCovered, groups, column, row, FIRST_BLOCK_CELLS)
    }
  }
  return isCovered
}
