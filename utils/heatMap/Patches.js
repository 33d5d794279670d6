// Smoothing a heat map as one image would blur sunny roofs into shaded streets. So the ground and
// each roof get a patch of their own: a small grid that holds only that surface's cells.

// Smoothing reads two cells to every side.
const MARGIN_CELLS = 2
const EMPTY = -1

/** Fills each empty place from the nearest filled one, spreading outwards a step at a time. */
function spread(sources, columns, filledPlaces) {
  const queue = [...filledPlaces]
  function copy(from, to) {
    if (sources[to] !== EMPTY) return
    sources[to] = sources[from]
    queue.push(to)
  }
  for (let next = 0; next < queue.length; next++) {
    const place = queue[next]
    if (place % columns > 0) copy(place, place - 1)
    if (place % columns < columns - 1) copy(place, place + 1)
    if (place >= columns) copy(place, place - columns)
    if (place + columns < sources.length) copy(place, place + columns)
  }
}

/**
 * The patch of a surface that lies within `bounds` and has `ownCells` of the grid on it.
 * @returns `{minX, minY, columns, rows, sources}`, where `sources` names the grid cell that each
 *   place shows, row by row from the south-west
 */
export function patchOf(grid, bounds, ownCells) {
  const columnAt = (x) => Math.floor((x - grid.minX) / grid.cellM)
  const rowAt = (y) => Math.floor((y - grid.minY) / grid.cellM)
  const firstColumn = Math.max(0, columnAt(bounds.minX)) - MARGIN_CELLS
  const firstRow = Math.max(0, rowAt(bounds.minY)) - MARGIN_CELLS
  const columns = Math.min(grid.columns, columnAt(bounds.maxX) + 1) + MARGIN_CELLS - firstColumn
  const rows = Math.min(grid.rows, rowAt(bounds.maxY) + 1) + MARGIN_CELLS - firstRow

  const placeOf = (cell) =>
    (Math.floor(cell / grid.columns) - firstRow) * columns + (cell % grid.columns) - firstColumn
  const sources = new Int16Array(columns * rows).fill(EMPTY)
  for (const cell of ownCells) sources[placeOf(cell)] = cell
  spread(sources, columns, ownCells.map(placeOf))

  const minX = grid.minX + firstColumn * grid.cellM
  const minY = grid.minY + firstRow * grid.cellM
  return { minX, minY, columns, rows, sources }
}
