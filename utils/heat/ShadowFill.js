// The hot loop of the heat maps: marks the cells that walls shade under one sun.
//
//    from ●╌╌╌╌╌╌╌╌╌╌╌○         A wall that faces away from the sun casts a parallelogram.
//          ╲  ·  ·  ·  ╲        Above it the shadow's top is a plane that falls from the wall's
//  sun →    ╲  ·  ·  ·  ╲       height towards the ground. A cell is shaded when it lies between
//         to ●╌╌╌╌╌╌╌╌╌╌╌○      the two long sides, and its surface is below that plane.
//
// Here x and y count columns and rows, with the cells' centres on whole numbers. Heights stay in
// metres. On Hermes a call to Math costs as much as ten sums, hence the comparisons in place of
// min and max, and `| 0` to round down a number that is not negative.

import { shadowLengthM } from '../shadow/ShadowRule'

// No shadow's top is above this, so a cell is counted only once however many shadows overlap.
const ALREADY_SHADED = Infinity

function fillBehindWall(fill, fromX, fromY, toX, toY, heightM, length) {
  const { alongX, alongY } = fill

  // The box around the parallelogram, cut to the grid. Many hold no cell's centre at all.
  let south = fromY < toY ? fromY : toY
  let north = fromY < toY ? toY : fromY
  if (alongY < 0) south += alongY * length
  else north += alongY * length
  if (south < 0) south = 0
  if (north > fill.lastRow) north = fill.lastRow
  if (north < 0 || (north | 0) < south) return

  let west = fromX < toX ? fromX : toX
  let east = fromX < toX ? toX : fromX
  if (alongX < 0) west += alongX * length
  else east += alongX * length
  if (west < 0) west = 0
  if (east > fill.lastColumn) east = fill.lastColumn
  if (east < 0 || (east | 0) < west) return

  // The long sides are the lines x = side + y × columnsPerRow.
  const { columns, columnsPerRow, dropPerCellM, levelsM, shadedSteps } = fill
  const fromSide = fromX - fromY * columnsPerRow
  const toSide = toX - toY * columnsPerRow
  const westSide = fromSide < toSide ? fromSide : toSide
  const eastSide = fromSide < toSide ? toSide : fromSide

  // The top is level along the wall, and falls by dropPerCellM along the shadow.
  const width = (toY - fromY) * alongX - (toX - fromX) * alongY
  const risePerColumnM = ((fromY - toY) * dropPerCellM) / width
  const risePerRowM = ((toX - fromX) * dropPerCellM) / width
  const topAtFirstCellM = heightM - fromX * risePerColumnM - fromY * risePerRowM
  // This is 0, unless the 2 km cap has cut the shadow short.
  const topAtTipM = heightM - length * dropPerCellM

  for (let y = north | 0; y >= south; y--) {
    const shift = y * columnsPerRow
    let westmost = westSide + shift
    let eastmost = eastSide + shift
    if (westmost < west) westmost = west
    if (eastmost > east) eastmost = east
    if (eastmost < 0) continue
    for (let x = eastmost | 0; x >= westmost; x--) {
      const cell = y * columns + x
      const topM = topAtFirstCellM + y * risePerRowM + x * risePerColumnM
      // The plane runs on past both ends: above the wall on its sunny side, and beyond the tip.
      if (levelsM[cell] < topM && topM <= heightM && topM > topAtTipM) {
        levelsM[cell] = ALREADY_SHADED
        shadedSteps[cell] += 1
      }
    }
  }
}

function fillBehindRing(fill, ring, heightM, length) {
  const { alongX, alongY, firstCenterX, firstCenterY, cellsPerM } = fill
  const end = ring.length
  let fromX = (ring[end - 2] - firstCenterX) * cellsPerM
  let fromY = (ring[end - 1] - firstCenterY) * cellsPerM
  for (let at = 0; at < end; at += 2) {
    const toX = (ring[at] - firstCenterX) * cellsPerM
    const toY = (ring[at + 1] - firstCenterY) * cellsPerM
    const facesAway = (toY - fromY) * alongX > (toX - fromX) * alongY
    if (facesAway) fillBehindWall(fill, fromX, fromY, toX, toY, heightM, length)
    fromX = toX
    fromY = toY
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
    levelsM: grid.levelsM.slice(),
    shadedSteps,
  }
  return (prisms) => {
    for (const { rings, heightM } of prisms) {
      const length = shadowLengthM(heightM, shadow) * fill.cellsPerM
      for (let at = 0; at < rings.length; at++) fillBehindRing(fill, rings[at], heightM, length)
    }
  }
}
