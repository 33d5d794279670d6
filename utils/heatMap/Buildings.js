import { footprintTrianglesOf } from '../blocks/Footprint'
import { outlineStripOf } from '../blocks/OutlineStrip'
import { prismsIn } from '../shadow/Groups'
import { isTree } from '../shadow/Prism'

const OUTLINE_PT = 0.6

/**
 * A job that returns the buildings' `outlines` as a strip, and the triangles of the `plainRoofs`.
 * Those hold no cell, and are left uncoloured rather than given the figure of the street below.
 */
export function* traceBuildingsInSteps(scene, grid, metresPerPoint) {
  const roofsWithCells = new Set(grid.roofs.filter((roof, cell) => !grid.isUnderTree[cell]))
  const outlines = []
  const plainRoofs = []
  for (const building of prismsIn(scene.groups, grid).filter((prism) => !isTree(prism))) {
    yield
    outlines.push(outlineStripOf([building], OUTLINE_PT * metresPerPoint))
    if (!roofsWithCells.has(building)) plainRoofs.push(footprintTrianglesOf([building]))
  }
  return { outlines: outlines.flat(), plainRoofs: plainRoofs.flat() }
}
