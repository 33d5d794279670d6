// The hot loop of the heat maps. `fill`, x and y are as in ShadowFill.js.
//
//      to ●╌╌╌╌╌╌╌╌╌╌╌○         A wall that faces away from the sun casts a parallelogram.
//          ╲  ·  ·  ·  ╲        Above it the shadow's top is a plane that falls from the wall's
//  sun →    ╲  ·  ·  ·  ╲       height towards the ground. A cell is shaded when it lies between
//       from ●╌╌╌╌╌╌╌╌╌╌╌○      the two long sides, and its surface is below that plane.

function fillBehindWall(fill, fromX, fromY, toX, toY, heightM, lengthInCells) {
  const { alongX, alongY } = fill

  // The box around the parallelogram, cut to the grid. Many hold no cell's centre at all.
  let south = fromY < toY ? fromY : toY
  let north = fromY < toY ? toY : fromY
  if (alongY < 0) south += alongY * lengthInCells
  else north += alongY * lengthInCells
  if (south < 0) south = 0
  if (north > fill.lastRow) north = fill.lastRow
  if (north < 0 || (north | 0) < south) return

  let west = fromX < toX ? fromX : toX
  let east = fromX < toX ? toX : fromX
  if (alongX < 0) west += alongX * lengthInCells
  else east += alongX * lengthInCells
  if (west < 0) west = 0
  if (east > fill.lastColumn) east = fill.lastColumn
  if (east < 0 || (east | 0) < west) return

  // The long sides are the lines x = side + y × columnsPerRow.
  const { columns, columnsPerRow, dropPerCellM, levelsM, shadedSteps } = fill
  const fromSide = fromX - fromY * columnsPerRow
  const toSide = toX - toY * columnsPerRow
  const westSide = alongY < 0 ? fromSide : toSide
  const eastSide = alongY < 0 ? toSide : fromSide

  // The top is level along the wall, and falls by dropPerCellM along the shadow.
  const width = (toY - fromY) * alongX - (toX - fromX) * alongY
  const risePerColumnM = ((fromY - toY) * dropPerCellM) / width
  const risePerRowM = ((toX - fromX) * dropPerCellM) / width
  const topAtFirstCellM = heightM - fromX * risePerColumnM - fromY * risePerRowM
  // This is 0, unless the 2 km cap has cut the shadow short.
  const topAtTipM = heightM - lengthInCells * dropPerCellM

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
        levelsM[cell] = Infinity
        shadedSteps[cell] += 1
      }
    }
  }
}

/** Marks the cells that a ring's walls shade. On the ground they reach `lengthInCells`. */
export function fillBehindRing(fill, ring, heightM, lengthInCells) {
  const { alongX, alongY, firstCenterX, firstCenterY, cellsPerM } = fill
  const end = ring.length
  let fromX = (ring[end - 2] - firstCenterX) * cellsPerM
  let fromY = (ring[end - 1] - firstCenterY) * cellsPerM
  for (let at = 0; at < end; at += 2) {
    const toX = (ring[at] - firstCenterX) * cellsPerM
    const toY = (ring[at + 1] - firstCenterY) * cellsPerM
    const facesAway = (toY - fromY) * alongX > (toX - fromX) * alongY
    if (facesAway) fillBehindWall(fill, fromX, fromY, toX, toY, heightM, lengthInCells)
    fromX = toX
    fromY = toY
  }
}
