// Blocks take their colours from a tiny texture, so the sun can move without any block changing.
// It has a column for each way that a wall can face. Each kind of caster has four rows: a wall
// blends from the first at its foot to the second at its top, and a roof across the other two.

import { bearingDegOf, toRadians } from '../geo/Angles'
import { clamp } from '../math/Clamp'
import { isSunUp } from '../shadow/ShadowRule'
import { CASTER_SOURCES } from './Scenery'

const ROWS_PER_SOURCE = 4
export const PALETTE_SIZE = { width: 72, height: CASTER_SOURCES.length * ROWS_PER_SOURCE }
const COLUMN_DEG = 360 / PALETTE_SIZE.width

// Light runs from 0, a material's shaded colour, to 1, its lit one. Even a grazing sun gives this
// much, so that a lit face is never mistaken for a shaded one.
const GRAZING_LIGHT = 0.72
// The sky alone gives up to this much, which tells two shaded walls apart at their corner.
const SKY_LIGHT = 0.22
const FOOT_BRIGHTNESS = 0.87
// A roof dims a little from one side to the other, which parts it from the roof next door.
const ROOF_SIDE_BRIGHTNESS = 0.955
// Sunlight turns from white to gold as the sun sinks from here.
const WHITE_SUN_DEG = 40

/** The places in the palette of a wall's corners: the two at its foot, then the two at its top. */
export function wallSwatchOf(source, outward) {
  const x = Math.floor(bearingDegOf(outward) / COLUMN_DEG)
  const y = CASTER_SOURCES.indexOf(source) * ROWS_PER_SOURCE + 0.5
  // The corners are a little apart, because Skia skips a triangle that is mapped to a line.
  return [
    { x: x + 0.4, y },
    { x: x + 0.6, y },
    { x: x + 0.4, y: y + 1 },
    { x: x + 0.6, y: y + 1 },
  ]
}

/** The places in the palette of a roof's corners. */
export function roofSwatchOf({ caster, minX, minY, maxX, maxY }, corners) {
  const firstRow = CASTER_SOURCES.indexOf(caster.source) * ROWS_PER_SOURCE + 2.5
  return corners.map(({ x, y }) => ({
    x: (x - minX) / (maxX - minX),
    y: firstRow + (y - minY) / (maxY - minY),
  }))
}

const mix = (from, to, share) => from.map((channel, at) => channel + (to[at] - channel) * share)

function lightOnWall(facingDeg, sun) {
  const sunward = Math.cos(toRadians(facingDeg - sun.azimuthDeg))
  if (isSunUp(sun) && sunward > 0) return GRAZING_LIGHT + (1 - GRAZING_LIGHT) * sunward
  return SKY_LIGHT * (1 - Math.abs(sunward))
}

/**
 * The palette under a sun, as RGBA bytes.
 * @param materials for each source, a `wall` and a `roof` of `{shaded, lit, golden}` RGB triples
 */
export function paletteBytesFor(sun, materials) {
  const bytes = new Uint8Array(PALETTE_SIZE.width * PALETTE_SIZE.height * 4).fill(255)
  const whiteness = clamp(sun.elevationDeg / WHITE_SUN_DEG, 0, 1)

  function put(column, row, [red, green, blue], brightness) {
    const at = (row * PALETTE_SIZE.width + column) * 4
    bytes[at] = red * brightness
    bytes[at + 1] = green * brightness
    bytes[at + 2] = blue * brightness
  }

  CASTER_SOURCES.forEach((source, index) => {
    const { wall, roof } = materials[source]
    const row = index * ROWS_PER_SOURCE
    const litWall = mix(wall.golden, wall.lit, whiteness)
    const roofColor = isSunUp(sun) ? mix(roof.golden, roof.lit, whiteness) : roof.shaded
    for (let column = 0; column < PALETTE_SIZE.width; column++) {
      const wallColor = mix(wall.shaded, litWall, lightOnWall((column + 0.5) * COLUMN_DEG, sun))
      put(column, row, wallColor, FOOT_BRIGHTNESS)
      put(column, row + 1, wallColor, 1)
      put(column, row + 2, roofColor, 1)
      put(column, row + 3, roofColor, ROOF_SIDE_BRIGHTNESS)
    }
  })
  return bytes
}
