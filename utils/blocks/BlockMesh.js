// The blocks in view as one mesh of triangles, far to near. It is made afresh for every frame.

import { blocksOf } from './Block'
import { createDepthSorter } from './DepthSorter'
import { growthAt, sightOf } from './Sight'

// One for the roof and four for the wall that starts there.
const VERTICES_PER_CORNER = 5
// Two for the wall, and fewer than two for the roof however many courtyards it has.
const TRIANGLES_PER_CORNER = 4
// Skia's indices have 16 bits.
const MAX_CORNERS = Math.floor(2 ** 16 / VERTICES_PER_CORNER)

const cornerCountOf = (blocks) => blocks.reduce((count, { corners }) => count + corners.length, 0)

/** All of the blocks, or the tallest of them when there are more than one mesh can hold. */
function thoseThatFit(blocks) {
  if (cornerCountOf(blocks) <= MAX_CORNERS) return blocks
  let cornerCount = 0
  return blocks
    .sort((a, b) => b.prism.heightM - a.prism.heightM)
    .filter(({ corners }) => {
      cornerCount += corners.length
      return cornerCount <= MAX_CORNERS
    })
}

/** It writes by index: on Hermes, `push` and `for…of` for each vertex are too slow for a frame. */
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

  function addRoof({ prism: { heightM }, corners, roofSwatch, roofTriangles }) {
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

  function addWall({ from, to, footM, x, y, swatch }, { prism, corners }, roofStart) {
    const first = count
    count += 4
    positions[first] = footM > 0 ? raise(corners[from], spreadAt(footM)) : corners[from]
    positions[first + 1] = footM > 0 ? raise(corners[to], spreadAt(footM)) : corners[to]
    positions[first + 2] = positions[roofStart + from]
    positions[first + 3] = positions[roofStart + to]
    swatchLists.push(swatch)
    const slice = sliceAt(x, y, (footM + prism.heightM) / 2)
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
 * @returns `(view) => {positions, swatches, indices}`, or null when nothing stands. Positions are
 *   in the scene's metres, and swatches are their places in the palette.
 */
export function createBlockMesher(scene) {
  const blocksByGroup = new Map()

  function blocksInSight({ maySee }) {
    return scene.groups.filter(maySee).flatMap((group) => {
      if (!blocksByGroup.has(group)) blocksByGroup.set(group, blocksOf(group, scene))
      return blocksByGroup.get(group).filter(({ prism }) => maySee(prism))
    })
  }

  return (view) => {
    if (growthAt(view.camera) === 0) return null
    const sight = sightOf(view, scene.frame)
    const blocks = thoseThatFit(blocksInSight(sight))
    const builder = createMeshBuilder(sight, cornerCountOf(blocks))
    blocks.forEach(builder.addBlock)
    const mesh = builder.finish()
    return mesh.indices.length > 0 ? mesh : null
  }
}
