import { distanceBetweenM } from '../geo/Distance'
import { roundPosition } from './Footprints'
import { idAt } from './Ids'
import { MAX_TREE_HEIGHT_M } from './Trees'

const MIN_CELL_M = 10
const MIN_HEIGHT_M = 2
// Lets a nominal 2 m pixel that measures 1.99 m on the ground still go five to a cell.
const SIZE_TOLERANCE = 0.98

const toPoint = ([lon, lat]) => ({ lat, lon })

function pixelsPerCell(from, to) {
  return Math.ceil((MIN_CELL_M * SIZE_TOLERANCE) / distanceBetweenM(toPoint(from), toPoint(to)))
}

/**
 * The mean height of a cell's canopy, or 0 where that covers under half of it. The tallest pixel
 * would grow every lone tree to a whole cell, and the mean of all would shrink a wood's edge.
 */
function cellHeightOf({ heightsM, columnCount }, { left, top, right, bottom }) {
  let canopyCount = 0
  let totalM = 0
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const heightM = heightsM[row * columnCount + column]
      if (heightM >= MIN_HEIGHT_M && heightM <= MAX_TREE_HEIGHT_M) {
        canopyCount++
        totalM += heightM
      }
    }
  }
  return canopyCount >= ((right - left) * (bottom - top)) / 2 ? totalM / canopyCount : 0
}

function casterOf({ positionAt }, { left, top, right, bottom }, heightM) {
  const ring = [
    positionAt(left, bottom),
    positionAt(right, bottom),
    positionAt(right, top),
    positionAt(left, top),
  ].map(roundPosition)
  const footprint = [[...ring, ring[0]]]
  return { id: idAt(ring[0]), footprint, heightM, source: 'canopy', heightFrom: 'measured' }
}

/**
 * A canopy height raster as casters, one for each cell of 10 m or more.
 * @param {object} raster `{heightsM, columnCount, rowCount, positionAt}`: heights row by row, NaN
 * for no data, and `positionAt(column, row)` giving a pixel's top left corner as `[lon, lat]`
 */
export function canopyCastersOf(raster) {
  const { columnCount, rowCount, positionAt } = raster
  const cellColumns = pixelsPerCell(positionAt(0, 0), positionAt(1, 0))
  const cellRows = pixelsPerCell(positionAt(0, 0), positionAt(0, 1))
  const casters = []
  for (let top = 0; top < rowCount; top += cellRows) {
    for (let left = 0; left < columnCount; left += cellColumns) {
      const right = Math.min(left + cellColumns, columnCount)
      const bottom = Math.min(top + cellRows, rowCount)
      const cell = { left, top, right, bottom }
      const heightM = cellHeightOf(raster, cell)
      if (heightM > 0) casters.push(casterOf(raster, cell, heightM))
    }
  }
  return casters
}
