import { PALETTE_SIZE, paletteBytesFor, wallSwatchOf } from './Palette'

const BLACK_TO_WHITE = { shaded: [0, 0, 0], lit: [255, 255, 255], golden: [255, 255, 0] }
const MATERIAL = { wall: BLACK_TO_WHITE, roof: BLACK_TO_WHITE }
const MATERIALS = { building: MATERIAL, canopy: MATERIAL, structure: MATERIAL }
const WEST = { x: -1, y: 0 }
const EAST = { x: 1, y: 0 }

function wallTopColor(outward, sun) {
  const { x, y } = wallSwatchOf('building', outward)[2]
  const at = (Math.floor(y) * PALETTE_SIZE.width + Math.floor(x)) * 4
  const [red, , blue] = paletteBytesFor(sun, MATERIALS).slice(at)
  return { red, blue }
}

test('a western sun lights a wall that faces west', () => {
  expect(wallTopColor(WEST, { azimuthDeg: 270, elevationDeg: 20 }).red).toBeGreaterThan(250)
})

test('a western sun leaves a wall that faces east in shade', () => {
  expect(wallTopColor(EAST, { azimuthDeg: 270, elevationDeg: 20 }).red).toBeLessThan(5)
})

test('a sun that has set lights no wall', () => {
  expect(wallTopColor(WEST, { azimuthDeg: 270, elevationDeg: -1 }).red).toBeLessThan(5)
})

test('a low sun is golden', () => {
  expect(wallTopColor(WEST, { azimuthDeg: 270, elevationDeg: 2 }).blue).toBeLessThan(25)
})
