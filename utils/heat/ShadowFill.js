import { shadowLengthM } from '../shadow/ShadowRule'

/** Adds 1 to `counts` for each cell that these prisms shade. */
export function countShadedCells(grid, prisms, shadow, counts) {
  const { minX, minY, cellM, columns, rows } = grid
  const litLevelsM = grid.levelsM.slice()

  function shadeBehindWall(fromX, fromY, toX, toY, heightM) {
    const length = shadowLengthM(heightM, shadow) / cellM
    const width = (toY - fromY) * shadow.x - (toX - fromX) * shadow.y
    if (width <= 0) return
    const firstRow = Math.max(0, Math.ceil(Math.min(fromY, toY) + Math.min(0, shadow.y * length)))
    const lastRow = Math.min(rows - 1, Math.max(fromY, toY) + Math.max(0, shadow.y * length))
    const west = Math.max(0, Math.min(fromX, toX) + Math.min(0, shadow.x * length))
    const east = Math.min(columns - 1, Math.max(fromX, toX) + Math.max(0, shadow.x * length))
    for (let y = firstRow; y <= lastRow; y++) {
      const fromSideX = fromX + ((y - fromY) * shadow.x) / shadow.y
      const toSideX = toX + ((y - toY) * shadow.x) / shadow.y
      const lastX = Math.min(east, Math.max(fromSideX, toSideX))
      for (let x = Math.ceil(Math.max(west, Math.min(fromSideX, toSideX))); x <= lastX; x++) {
        const behind = ((x - fromX) * (toY - fromY) - (y - fromY) * (toX - fromX)) / width
        const cell = y * columns + x
        const topM = heightM - (behind * cellM) / shadow.ratio
        if (behind >= 0 && behind < length && litLevelsM[cell] < topM) {
          litLevelsM[cell] = Infinity
          counts[cell] += 1
        }
      }
    }
  }

  const toColumn = (x) => (x - minX) / cellM - 0.5
  const toRow = (y) => (y - minY) / cellM - 0.5
  for (const { rings, heightM } of prisms) {
    for (const ring of rings) {
      for (let to = 0, from = ring.length - 2; to < ring.length; from = to, to += 2) {
        const fromX = toColumn(ring[from])
        const toX = toColumn(ring[to])
        shadeBehindWall(fromX, toRow(ring[from + 1]), toX, toRow(ring[to + 1]), heightM)
      }
    }
  }
}
