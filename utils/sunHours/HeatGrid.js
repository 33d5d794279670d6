import { polygonContains } from '../geo/Rings'
import { prismsIn } from '../shadow/Groups'
import { isTree } from '../shadow/Prism'
import { cellCenterOf, cellRangeOf, layOutCells } from './Cells'
import { coveredCellsInSteps } from './CoveredCells'

function cellsInside(prism, layout) {
  const { firstColumn, lastColumn, firstRow, lastRow } = cellRangeOf(layout, prism)
  const cells = []
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cell = row * layout.columns + column
      const { x, y } = cellCenterOf(layout, cell)
      if (polygonContains(prism.rings, x, y)) cells.push(cell)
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
