// The cells of a heat map. Each is judged at its centre. They are numbered row by row from the
// south-west corner: cell = row × columns + column.

import { polygonContains } from '../geo/Rings'
import { prismsIn } from '../shadow/Scene'
import { isTree } from '../shadow/Surface'
import { coveredCellsInSteps } from './CoveredCells'

const MAX_CELLS_A_SIDE = 64

/** Square cells that hold the bounds, centred on them. */
function layOutCells({ minX, minY, maxX, maxY }) {
  const longSideM = Math.max(maxX - minX, maxY - minY)
  const cellM = longSideM / MAX_CELLS_A_SIDE
  const columns = Math.ceil((maxX - minX) / cellM)
  const rows = Math.ceil((maxY - minY) / cellM)
  return {
    minX: (minX + maxX - columns * cellM) / 2,
    minY: (minY + maxY - rows * cellM) / 2,
    maxX: (minX + maxX + columns * cellM) / 2,
    maxY: (minY + maxY + rows * cellM) / 2,
    cellM,
    columns,
    rows,
  }
}

export function cellCenterOf({ minX, minY, cellM, columns }, cell) {
  const column = cell % columns
  const row = (cell - column) / columns
  return { x: minX + (column + 0.5) * cellM, y: minY + (row + 0.5) * cellM }
}

function cellsInside(prism, { minX, minY, cellM, columns, rows }) {
  const firstColumn = Math.max(0, Math.ceil((prism.minX - minX) / cellM - 0.5))
  const lastColumn = Math.min(columns - 1, (prism.maxX - minX) / cellM - 0.5)
  const firstRow = Math.max(0, Math.ceil((prism.minY - minY) / cellM - 0.5))
  const lastRow = Math.min(rows - 1, (prism.maxY - minY) / cellM - 0.5)
  const cells = []
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const x = minX + (column + 0.5) * cellM
      const y = minY + (row + 0.5) * cellM
      if (polygonContains(prism.rings, x, y)) cells.push(row * columns + column)
    }
  }
  return cells
}

/**
 * A job that lays at most 64×64 cells over the bounds, and notes what the sun falls on in each.
 * @returns the grid's own bounds, `cellM`, `columns` and `rows`, and by cell: `roofs` (a prism or
 *   null), `levelsM` (that roof's height, or 0), `isUnderTree` and `isCovered`
 */
export function* buildGridInSteps(scene, bounds) {
  const layout = layOutCells(bounds)
  const cellCount = layout.columns * layout.rows
  const roofs = new Array(cellCount).fill(null)
  const levelsM = new Float64Array(cellCount)
  const isUnderTree = new Uint8Array(cellCount)
  const prisms = prismsIn(scene.groups, layout)
  for (const building of prisms.filter((prism) => !isTree(prism))) {
    yield
    for (const cell of cellsInside(building, layout)) {
      if (building.heightM <= levelsM[cell]) continue
      levelsM[cell] = building.heightM
      roofs[cell] = building
    }
  }
  for (const tree of prisms.filter(isTree)) {
    yield
    for (const cell of cellsInside(tree, layout)) {
      if (tree.heightM > levelsM[cell]) isUnderTree[cell] = 1
    }
  }
  const isCovered = yield* coveredCellsInSteps(scene, layout)
  return { ...layout, roofs, levelsM, isUnderTree, isCovered }
}
