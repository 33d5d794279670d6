// A prism as the faces that can be seen of it, whatever the camera.

import { boundsOverlap, widenBounds } from '../geo/Bounds'
import { polygonContains } from '../geo/Rings'
import { prismsIn } from '../shadow/Groups'
import { outwardOf } from '../shadow/Prism'
import { footprintMeshOf } from './Footprint'
import { roofSwatchOf, wallSwatchOf } from './Palette'

// What stands this close to a wall is built against it.
const TOUCHING_M = 0.3
const SAMPLES_ALONG_WALL = [0.5, 0.1, 0.9]

function heightMAt(prisms, x, y) {
  let tallestM = 0
  for (const { heightM, rings, minX, minY, maxX, maxY } of prisms) {
    const mayCount = heightM > tallestM && x >= minX && x <= maxX && y >= minY && y <= maxY
    if (mayCount && polygonContains(rings, x, y)) tallestM = heightM
  }
  return tallestM
}

/** Up to what height a wall is covered, all along it, by what is built against it. */
function coveredHeightM(from, to, outward, neighbours) {
  let coveredM = Infinity
  for (const share of SAMPLES_ALONG_WALL) {
    const x = from.x + (to.x - from.x) * share + outward.x * TOUCHING_M
    const y = from.y + (to.y - from.y) * share + outward.y * TOUCHING_M
    coveredM = Math.min(coveredM, heightMAt(neighbours, x, y))
    if (coveredM === 0) break
  }
  return coveredM
}

/** Each wall's two corners, as indices into all the rings' corners. */
function edgesOf(rings) {
  const edges = []
  for (const ring of rings) {
    const first = edges.length
    const count = ring.length / 2
    for (let at = 0; at < count; at++) {
      edges.push({ from: first + at, to: first + ((at + 1) % count) })
    }
  }
  return edges
}

/**
 * The walls that can be seen, each from its `footM` up. What a neighbour or a podium covers is cut
 * away here, because drawing far to near can't hide a wall that is inside another block.
 */
function wallsOf(prism, corners, neighbours) {
  const walls = []
  for (const { from, to } of edgesOf(prism.rings)) {
    const outward = outwardOf(corners[from], corners[to])
    const footM = coveredHeightM(corners[from], corners[to], outward, neighbours)
    if (footM >= prism.heightM) continue
    walls.push({
      from,
      to,
      outward,
      footM,
      x: (corners[from].x + corners[to].x) / 2,
      y: (corners[from].y + corners[to].y) / 2,
      swatch: wallSwatchOf(prism.caster.source, outward),
    })
  }
  return walls
}

function roofTrianglesOf(corners, indices) {
  const triangles = []
  for (let at = 0; at < indices.length; at += 3) {
    const [a, b, c] = indices.slice(at, at + 3)
    const x = (corners[a].x + corners[b].x + corners[c].x) / 3
    const y = (corners[a].y + corners[b].y + corners[c].y) / 3
    triangles.push({ a, b, c, x, y })
  }
  return triangles
}

/**
 * A block for each prism in one of the scene's groups.
 * @returns `[{prism, corners, walls, roofTriangles, roofSwatch}]`. Walls and triangles name their
 *   corners by index, and have their middle at `x`, `y`.
 */
export function blocksOf(group, scene) {
  const nearby = prismsIn(scene.groups, widenBounds(group, TOUCHING_M))
  return group.prisms.map((prism) => {
    const reach = widenBounds(prism, TOUCHING_M)
    const neighbours = nearby.filter((other) => other !== prism && boundsOverlap(other, reach))
    const { corners, indices } = footprintMeshOf(prism)
    return {
      prism,
      corners,
      walls: wallsOf(prism, corners, neighbours),
      roofTriangles: roofTrianglesOf(corners, indices),
      roofSwatch: roofSwatchOf(prism, corners),
    }
  })
}
