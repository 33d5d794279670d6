// The cells of a heat map. Each is judged at its centre. They are numbered row by row from the
// south-west corner: cell = row × columns + column.

const MAX_CELLS_PER_SIDE = 64

/** Square cells that hold the bounds, centred on them. */
export function layOutCells({ minX, minY, maxX, maxY }) {
  const longSideM = Math.max(maxX - minX, maxY - minY)
  const cellM = longSideM / MAX_CELLS_PER_SIDE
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

/** The columns and rows whose centres lie in the bounds. With none, a last comes before a first. */
export function cellRangeOf({ minX, minY, cellM, columns, rows }, bounds) {
  return {
    firstColumn: Math.max(0, Math.ceil((bounds.minX - minX) / cellM - 0.5)),
    lastColumn: Math.min(columns - 1, Math.floor((bounds.maxX - minX) / cellM - 0.5)),
    firstRow: Math.max(0, Math.ceil((bounds.minY - minY) / cellM - 0.5)),
    lastRow: Math.min(rows - 1, Math.floor((bounds.maxY - minY) / cellM - 0.5)),
  }
}
