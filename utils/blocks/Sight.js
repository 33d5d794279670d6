// A tilted camera as blocks need it. Seen from the eye, a raised point covers one point of the
// ground: where its shadow would fall if the eye were a lamp. So a block is drawn flat on the
// ground, under the same matrix as its shadow, with its roof spread away from the eye.

import { eyeOf, metresPerPointAt, visibleCornersOf } from '../camera/Ground'
import { FARTHEST_DEPTH } from '../camera/Projection'
import { toRadians } from '../geo/Angles'
import { clamp } from '../math/Clamp'
import { outwardOf } from '../shadow/Prism'

// Blocks grow out of the flat map as it tilts. They sink back as it zooms out, before there are too
// many to draw.
const FULL_HEIGHT_TILT_DEG = 25
const SINKING_METRES_PER_POINT = { from: 1.7, to: 2.1 }
// A roof at the eye's height would be drawn infinitely far away. A tower that is cut off at this
// share of it still runs off the screen.
const TALLEST_SHARE_OF_EYE = 0.92

/** How much of their height blocks have under a camera, from 0 to 1. */
export function growthAt(camera) {
  const { from, to } = SINKING_METRES_PER_POINT
  const byZoom = (to - metresPerPointAt(camera)) / (to - from)
  return clamp(Math.min(camera.tiltDeg / FULL_HEIGHT_TILT_DEG, byZoom), 0, 1)
}

/** The lines round the visible ground: the way `inward`, and how far the eye is on that side. */
function bordersOf(corners, eye) {
  return corners.map((corner, at) => {
    // These corners run clockwise, so what is outward for a prism is inward here.
    const inward = outwardOf(corner, corners[(at + 1) % corners.length])
    return { inward, eyeInsideM: (eye.x - corner.x) * inward.x + (eye.y - corner.y) * inward.y }
  })
}

/**
 * @returns `{eye, gaze, deepestM, spreadAt, maySee}` in the frame's metres. A point's depth in the
 *   view grows by `gaze.x`, `gaze.y` and `gaze.up` for each metre east, north and up.
 */
export function sightOf({ camera, viewport }, frame) {
  const eye = eyeOf(camera, viewport, frame)
  const growth = growthAt(camera)
  const borders = bordersOf(visibleCornersOf(camera, viewport, frame), eye)
  const tiltRad = toRadians(camera.tiltDeg)
  const headingRad = toRadians(camera.headingDeg)
  const gaze = {
    x: Math.sin(headingRad) * Math.sin(tiltRad),
    y: Math.cos(headingRad) * Math.sin(tiltRad),
    up: -Math.cos(tiltRad) * growth,
  }

  /** How many times farther from under the eye a point at this height is drawn. */
  function spreadAt(heightM) {
    return 1 / (1 - Math.min((heightM * growth) / eye.heightM, TALLEST_SHARE_OF_EYE))
  }

  /** False when a prism, or a group of them, lies beyond one border with both foot and roof. */
  function maySee({ minX, minY, maxX, maxY, heightM }) {
    const spread = spreadAt(heightM)
    for (const { inward, eyeInsideM } of borders) {
      const innermostX = inward.x > 0 ? maxX : minX
      const innermostY = inward.y > 0 ? maxY : minY
      const pastEyeM = (innermostX - eye.x) * inward.x + (innermostY - eye.y) * inward.y
      if (eyeInsideM + pastEyeM < 0 && eyeInsideM + pastEyeM * spread < 0) return false
    }
    return true
  }

  const deepestM = FARTHEST_DEPTH * viewport.focalLengthPt * metresPerPointAt(camera)
  return { eye, gaze, deepestM, spreadAt, maySee }
}
