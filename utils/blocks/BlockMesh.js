// The blocks in view as one mesh. Skia has no depth buffer, so faces are listed far to near.

import { metresPerPointAt } from '../camera/Ground'
import { toBlock } from './Block'
import { growthAt, sightOf } from './Sight'

// A corner makes at most five vertices, and Skia's indices end at 65,535.
const MAX_CORNERS = 13000
// Faces are dealt into slices by depth, which is much quicker than sorting them.
const SLICE_COUNT = 1024
const SLICED_DEPTH_IN_FOCAL_LENGTHS = 3

function createDepthSlices({ camera, viewport }, { eye, gaze }) {
  const deepestM = SLICED_DEPTH_IN_FOCAL_LENGTHS * viewport.focalLengthPt * metresPerPointAt(camera)
  const slicesPerM = SLICE_COUNT / deepestM
  const perX = gaze.x * slicesPerM
  const perY = gaze.y * slicesPerM
  const perUp = gaze.up * slicesPerM
  // A whole number, so that a pan doesn't change which faces share a slice, and make them flicker.
  const atOrigin = Math.round(eye.heightM * slicesPerM - eye.x * perX - eye.y * perY)
  const slices = new Array(SLICE_COUNT).fill(null)

  return {
    /** The list of indices that takes a face with its middle here. */
    sliceAt(x, y, upM) {
      let slice = Math.floor(atOrigin + x * perX + y * perY + upM * perUp)
      if (slice < 0) slice = 0
      if (slice >= SLICE_COUNT) slice = SLICE_COUNT - 1
      return (slices[slice] ??= [])
    },
    farToNear: () => [].concat(...slices.filter(Boolean).reverse()),
  }
}

function spreadFrom(eye, { x, y }, spread) {
  return { x: eye.x + (x - eye.x) * spread, y: eye.y + (y - eye.y) * spread }
}

function appendBlock({ positions, swatches, sliceAt }, block, { eye, spreadAt }) {
  const { heightM, corners } = block
  const roofSpread = spreadAt(heightM)
  const tops = corners.map((corner) => spreadFrom(eye, corner, roofSpread))

  const roofStart = positions.length
  positions.push(...tops)
  swatches.push(...block.roofSwatch)
  for (const { a, b, c, x, y } of block.roofTriangles) {
    sliceAt(x, y, heightM).push(roofStart + a, roofStart + b, roofStart + c)
  }

  for (const { from, to, outward, footM, x, y, swatch } of block.walls) {
    const facesEye = (eye.x - x) * outward.x + (eye.y - y) * outward.y > 0
    if (!facesEye) continue
    const at = positions.length
    if (footM === 0) {
      positions.push(corners[from], corners[to], tops[from], tops[to])
    } else {
      const footSpread = spreadAt(footM)
      const fromFoot = spreadFrom(eye, corners[from], footSpread)
      positions.push(fromFoot, spreadFrom(eye, corners[to], footSpread), tops[from], tops[to])
    }
    swatches.push(swatch[0], swatch[1], swatch[2], swatch[3])
    sliceAt(x, y, (footM + heightM) / 2).push(at, at + 1, at + 2, at + 1, at + 3, at + 2)
  }
}

/** All of the prisms, or the tallest of them when there are more than one mesh can hold. */
function thoseThatFit(prisms) {
  const cornersIn = ({ rings }) => rings.reduce((count, ring) => count + ring.length / 2, 0)
  if (prisms.reduce((count, prism) => count + cornersIn(prism), 0) <= MAX_CORNERS) return prisms
  let cornerCount = 0
  return prisms
    .sort((a, b) => b.heightM - a.heightM)
    .filter((prism) => (cornerCount += cornersIn(prism)) <= MAX_CORNERS)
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
    const prisms = scene.groups
      .filter(sight.maySee)
      .flatMap((group) => group.prisms.filter(sight.maySee))

    const { sliceAt, farToNear } = createDepthSlices(view, sight)
    const mesh = { positions: [], swatches: [], sliceAt }
    for (const prism of thoseThatFit(prisms)) {
      if (!blocksByPrism.has(prism)) blocksByPrism.set(prism, toBlock(prism, scene))
      appendBlock(mesh, blocksByPrism.get(prism), sight)
    }
    const indices = farToNear()
    return indices.length > 0
      ? { positions: mesh.positions, swatches: mesh.swatches, indices }
      : null
  }
}
