// A heat map's patches are packed into one image, the atlas, and a mesh lays each patch over its
// own surface. All the roofs then take one drawing call, however many there are.

import { footprintTrianglesOf } from '../blocks/Footprint'
import { prismsIn } from '../shadow/Groups'
import { isTree } from '../shadow/Prism'
import { patchOf } from './Patches'

const ATLAS_WIDTH = 256
// The atlas starts with rows left blank. They read as no sun, which is what every tree shows.
const SUNLESS_ROWS = 3
const [RED, GREEN, ALPHA] = [0, 1, 3]
const BYTES_PER_PIXEL = 4
const FULL = 255

/** The whole grid as a surface, in the shape of a prism. */
function groundOf({ minX, minY, maxX, maxY }) {
  const outline = [minX, minY, maxX, minY, maxX, maxY, minX, maxY]
  return { minX, minY, maxX, maxY, heightM: 0, rings: [outline] }
}

/** The cells under open sky, by the surface that they lie on. */
function openCellsBySurface(grid) {
  const ground = groundOf(grid)
  const cellsBySurface = new Map()
  grid.roofs.forEach((roof, cell) => {
    if (grid.isUnderTree[cell]) return
    const surface = roof ?? ground
    if (!cellsBySurface.has(surface)) cellsBySurface.set(surface, [])
    cellsBySurface.get(surface).push(cell)
  })
  return cellsBySurface
}

/** Puts a patch beside the last one, or on a new shelf. Returns how a local point maps to it. */
function addPatch(atlas, patch, cellM) {
  const last = atlas.patches[atlas.patches.length - 1]
  const fitsBeside = last && last.left + last.columns + patch.columns <= atlas.width
  const left = fitsBeside ? last.left + last.columns : 0
  const top = fitsBeside ? last.top : atlas.height
  atlas.patches.push({ ...patch, left, top })
  atlas.height = Math.max(atlas.height, top + patch.rows)
  return ({ x, y }) => ({ x: left + (x - patch.minX) / cellM, y: top + (y - patch.minY) / cellM })
}

/** Spreads a crown over one sunless pixel. Skia skips a triangle that is mapped to a mere point. */
function sunlessMappingOf({ minX, minY, maxX, maxY }) {
  return ({ x, y }) => ({ x: (x - minX) / (maxX - minX), y: (y - minY) / (maxY - minY) })
}

/**
 * A job that lays out a grid's picture.
 * @returns `{width, height, patches, ground, tops}`. The ground, and the tops of roofs and trees,
 *   are meshes `{corners, texels}`: triangles in local metres, lowest first, and their places in
 *   the atlas.
 */
export function* buildAtlasInSteps(scene, grid) {
  const atlas = { width: ATLAS_WIDTH, height: SUNLESS_ROWS, patches: [] }
  const ground = { corners: [], texels: [] }
  const tops = { corners: [], texels: [] }
  const cellsBySurface = openCellsBySurface(grid)
  const surfaces = [...cellsBySurface.keys(), ...prismsIn(scene.groups, grid).filter(isTree)]

  for (const surface of surfaces.sort((a, b) => a.heightM - b.heightM)) {
    yield
    const cells = cellsBySurface.get(surface)
    const toTexel = cells
      ? addPatch(atlas, patchOf(grid, surface, cells), grid.cellM)
      : sunlessMappingOf(surface)
    const mesh = surface.heightM === 0 ? ground : tops
    for (const corner of footprintTrianglesOf([surface])) {
      mesh.corners.push(corner)
      mesh.texels.push(toTexel(corner))
    }
  }
  return { ...atlas, ground, tops }
}

/** The atlas as RGBA bytes. Red is the share of the most hours, and green marks uncovered ground. */
export function atlasPixelsOf({ atlas: { width, height, patches }, grid, hours, mostHours }) {
  const pixels = new Uint8Array(width * height * BYTES_PER_PIXEL)
  for (const { left, top, columns, sources } of patches) {
    for (let place = 0; place < sources.length; place++) {
      const row = top + Math.floor(place / columns)
      const at = (row * width + left + (place % columns)) * BYTES_PER_PIXEL
      const cell = sources[place]
      pixels[at + RED] = Math.round((hours[cell] / mostHours) * FULL)
      pixels[at + GREEN] = grid.isCovered[cell] ? 0 : FULL
      pixels[at + ALPHA] = FULL
    }
  }
  return pixels
}
