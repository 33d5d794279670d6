import * as fc from 'fast-check'
import { patchOf } from './Patches'

const GRID = { minX: 0, minY: 0, maxX: 80, maxY: 60, cellM: 10, columns: 8, rows: 6 }
const CELLS = Array.from({ length: GRID.columns * GRID.rows }, (_, cell) => cell)
const someCells = fc.subarray(CELLS, { minLength: 1 })

function sourceAt({ minX, minY, columns, sources }, x, y) {
  return sources[Math.floor((y - minY) / 10) * columns + Math.floor((x - minX) / 10)]
}

test("a patch shows its surface's cells and no other", () => {
  const showsOnlyOwn = (cells) =>
    expect(new Set(patchOf(GRID, GRID, cells).sources)).toEqual(new Set(cells))
  fc.assert(fc.property(someCells, showsOnlyOwn), { seed: 5 })
})

test('a cell stays where it lies on the ground', () => {
  const roof = { minX: 32, minY: 21, maxX: 49, maxY: 29 }
  const patch = patchOf(GRID, roof, [19, 20])
  expect([sourceAt(patch, 35, 25), sourceAt(patch, 45, 25)]).toEqual([19, 20])
})

test('a gap is filled from the nearer side', () => {
  const patch = patchOf(GRID, GRID, [0, 7])
  expect([sourceAt(patch, 35, 5), sourceAt(patch, 45, 5)]).toEqual([0, 7])
})

test('a roof that reaches far beyond the grid gets no larger a patch than the ground', () => {
  const hall = { minX: -900, minY: -900, maxX: 900, maxY: 900 }
  expect(patchOf(GRID, hall, CELLS)).toEqual(patchOf(GRID, GRID, CELLS))
})
