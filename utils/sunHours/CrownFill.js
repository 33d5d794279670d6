// A round tree has many walls, each much narrower than a cell, so it is filled in one go. Its shadow
// is its outline slid away from the sun. Cells close to the line that its centre slides along are
// surely shaded, those far from it surely not, and the few between get the badge's exact ray.
// `fill`, x and y are as in ShadowFill.js.

import { distanceToWallM } from '../shadow/PointShade'
import { shadowLengthM } from '../shadow/ShadowRule'

function shadesCell(fill, { crown, rings, heightM }, x, y, levelM) {
  const { alongX, alongY, shadow } = fill
  const eastM = fill.firstCenterX + x / fill.cellsPerM
  const northM = fill.firstCenterY + y / fill.cellsPerM
  const lengthM = shadowLengthM(heightM - levelM, shadow)

  // How far the cell's centre is from the nearest point of the line that the crown slides along.
  let slideM = (eastM - crown.x) * alongX + (northM - crown.y) * alongY
  if (slideM < 0) slideM = 0
  if (slideM > lengthM) slideM = lengthM
  const missX = eastM - (crown.x + slideM * alongX)
  const missY = northM - (crown.y + slideM * alongY)
  const missSquared = missX * missX + missY * missY

  if (missSquared > crown.outerRadiusM * crown.outerRadiusM) return false
  if (missSquared < crown.innerRadiusM * crown.innerRadiusM) return true
  return distanceToWallM(rings[0], eastM, northM, shadow) < lengthM
}

/** Marks the cells that a prism with a `crown` shades. On the ground it reaches `lengthInCells`. */
export function fillBehindCrown(fill, tree, lengthInCells) {
  const { alongX, alongY, cellsPerM, columns, columnsPerRow, levelsM, shadedSteps } = fill
  const { crown, heightM } = tree
  const centerX = (crown.x - fill.firstCenterX) * cellsPerM
  const centerY = (crown.y - fill.firstCenterY) * cellsPerM
  const radius = crown.outerRadiusM * cellsPerM

  // The box around the slid outer circle, cut to the grid.
  let south = centerY - radius + (alongY < 0 ? alongY * lengthInCells : 0)
  let north = centerY + radius + (alongY < 0 ? 0 : alongY * lengthInCells)
  let west = centerX - radius + (alongX < 0 ? alongX * lengthInCells : 0)
  let east = centerX + radius + (alongX < 0 ? 0 : alongX * lengthInCells)
  if (south < 0) south = 0
  if (north > fill.lastRow) north = fill.lastRow
  if (west < 0) west = 0
  if (east > fill.lastColumn) east = fill.lastColumn
  if (north < 0) return

  // On each row, only cells this near to the shadow's middle line can be in it.
  const halfSpan = radius / (alongY < 0 ? -alongY : alongY)
  for (let y = north | 0; y >= south; y--) {
    const middle = centerX + (y - centerY) * columnsPerRow
    const westmost = middle - halfSpan < west ? west : middle - halfSpan
    const eastmost = middle + halfSpan > east ? east : middle + halfSpan
    if (eastmost < 0) continue
    for (let x = eastmost | 0; x >= westmost; x--) {
      const cell = y * columns + x
      if (levelsM[cell] < heightM && shadesCell(fill, tree, x, y, levelsM[cell])) {
        levelsM[cell] = Infinity
        shadedSteps[cell] += 1
      }
    }
  }
}
