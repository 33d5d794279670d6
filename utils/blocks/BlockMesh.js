// The blocks in view as one mesh of triangles, far to near. It is made afresh for every frame.

import { toBlock } from './Block'
import { createDepthSorter } from './DepthSorter'
import { growthAt, sightOf } from './Sight'

// One for the roof and four for the wall that starts there.
const VERTICES_PER_CORNER = 5
// Two for the wall, and fewer than two for the roof however many courtyards it has.
const TRIANGLES_PER_CORNER = 4
// Skia's indices have 16 bits.
const MAX_CORNERS = Math.floor(2 ** 16 / VERTICES_PER_CORNER)

function cornerCountOf(prisms) {
  let count = 0
  for (const { rings } of prisms) {
    for (const ring of rings) count += ring.length / 2
  }
  return count
}

/** All of the prisms, or the tallest of them when there are more than one mesh can hold. */
function thoseThatFit(prisms) {
  if (cornerCountOf(prisms) <= MAX_CORNERS) return prisms
  let cornerCount = 0
  return prisms
    .sort((a, b) => b.heightM - a.heightM)
    .filter((prism) => {
      cornerCount += cornerCountOf([prism])
      return cornerCount <= MAX_CORNERS
    })
}

/** It writes by index: on Hermes, `push` and `for…of` for each vertex would double a frame's time. */
function createMeshBuilder(sight, cornerCount) {
  const { eye, spreadAt } = sight
  const { sliceAt, add, listFarToNear } = createDepthSorter(
    sight,
    cornerCount * TRIANGLES_PER_CORNER
  )
  const positions = new Array(cornerCount * VERTICES_PER_CORNER)
  const swatchLists = []
  let count = 0

  function raise({ x, y }, spread) {
    return { x: eye.x + (x - eye.x) * spread, y: eye.y + (y - eye.y) * spread }
  }

  function addRoof({ heightM, corners, roofSwatch, roofTriangles }) {
    const first = count
    const spread = spreadAt(heightM)
    count += corners.length
    for (let at = 0; at < corners.length; at++) positions[first + at] = raise(corners[at], spread)
    swatchLists.push(roofSwatch)
    for (let at = 0; at < roofTriangles.length; at++) {
      const { a, b, c, x, y } = roofTriangles[at]
      add(sliceAt(x, y, heightM), first + a, first + b, first + c)
    }
  }

  function addWall({ from, to, footM, x, y, swatch }, { heightM, corners }, roofStart) {
    const first = count
    count += 4
    positions[first] = footM > 0 ? raise(corners[from], spreadAt(footM)) : corners[from]
    positions[first + 1] = footM > 0 ? raise(corners[to], spreadAt(footM)) : corners[to]
    positions[first + 2] = positions[roofStart + from]
    positions[first + 3] = positions[roofStart + to]
    swatchLists.push(swatch)
    const slice = sliceAt(x, y, (footM + heightM) / 2)
    add(slice, first, first + 1, first + 2)
    add(slice, first + 1, first + 3, first + 2)
  }

  function addBlock(block) {
    const roofStart = count
    addRoof(block)
    for (let at = 0; at < block.walls.length; at++) {
      const wall = block.walls[at]
      const facesEye = (eye.x - wall.x) * wall.outward.x + (eye.y - wall.y) * wall.outward.y > 0
      if (facesEye) addWall(wall, block, roofStart)
    }
  }

  function finish() {
    positions.length = count
    return { positions, swatches: [].concat(...swatchLists), indices: listFarToNear() }
  }

  return { addBlock, finish }
}

/**
 * Make one for each scene and call it for each view.
 * @returns `(view) => {positions, swatches, indices}`, or null when nothing stands. Positions are in
 *   the scene's metres, and swatches are their places in the palette.
 */
export function createBlockMesher(scene) {
  const blocksByPrism = new Map()

  return (view) => {
    if (growthAt(view.camera) === 0) return null
    const sight = sightOf(view, scene.frame)
    const prisms = thoseThatFit(
      scene.groups.filter(sight.maySee).flatMap((group) => group.prisms.filter(sight.maySee))
    )
    if (prisms.length === 0) return null

    const builder = createMeshBuilder(sight, cornerCountOf(prisms))
    for (const prism of prisms) {
      if (!blocksByPrism.has(prism)) blocksByPrism.set(prism, toBlock(prism, scene))
      builder.addBlock(blocksByPrism.get(prism))
    }
    return builder.finish()
  }
}
