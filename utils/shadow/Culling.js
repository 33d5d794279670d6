// Finds the few prisms whose shadows can reach a view, for the map, the heat maps and one point.

import { boundsOverlap, gapBetweenM } from '../geo/Bounds'
import { prismsIn } from './Groups'
import { MAX_SHADOW_M, shadowLengthM } from './ShadowRule'

/** A test of whether a box with a height, slid along its shadow, ever touches the view. */
function createReachTest(view, shadow) {
  const { minX, minY, maxX, maxY } = view
  // Metres slid for each metre east, and north. Along an axis one is ±Infinity, which works too.
  const perX = 1 / shadow.x
  const perY = 1 / shadow.y

  return (box) => {
    // How far the box slides before it meets the view, and before it has passed it, on each axis.
    const meetsX = (perX > 0 ? minX - box.maxX : maxX - box.minX) * perX
    const passesY = (perY > 0 ? maxY - box.minY : minY - box.maxY) * perY
    if (passesY < 0 || passesY < meetsX) return false
    const meetsY = (perY > 0 ? minY - box.maxY : maxY - box.minY) * perY
    const passesX = (perX > 0 ? maxX - box.minX : minX - box.maxX) * perX
    if (passesX < 0 || passesX < meetsY) return false
    const lengthM = shadowLengthM(box.heightM, shadow)
    return meetsX <= lengthM && meetsY <= lengthM
  }
}

/**
 * The groups within 2 km, each with its prisms `outside` the view, in order of the shadow ratio at
 * which they first reach it.
 */
function rankByReach(groups, view) {
  const isOutside = (prism) => !boundsOverlap(prism, view)
  const ranked = []
  for (const group of groups) {
    const gapM = gapBetweenM(group, view)
    if (gapM > MAX_SHADOW_M) continue
    const outside = gapM > 0 ? group.prisms : group.prisms.filter(isOutside)
    if (outside.length > 0) ranked.push({ group, outside, firstRatio: gapM / group.heightM })
  }
  return ranked.sort((a, b) => a.firstRatio - b.firstRatio)
}

/**
 * Does the work that depends only on the view. Make one for each view and call it for each sun.
 * @param view bounds in the scene's metres
 * @param {number} [options.minSizeM] leaves out prisms narrower and lower than this, for drawing
 * @returns `(shadow) => prisms`: those in the view, and those outside that may shade it
 */
export function createCuller(scene, view, { minSizeM = 0 } = {}) {
  const isLargeEnough = ({ heightM, minX, minY, maxX, maxY }) =>
    heightM >= minSizeM || maxX - minX >= minSizeM || maxY - minY >= minSizeM
  const inView = prismsIn(scene.groups, view).filter(isLargeEnough)
  const ranked = rankByReach(scene.groups, view)
  // Shadows come from the sun's side, so each sun need look at only half of the groups.
  const westward = ranked.filter(({ group }) => group.minX <= view.maxX)
  const eastward = ranked.filter(({ group }) => group.maxX >= view.minX)

  return (shadow) => {
    const reachesView = createReachTest(view, shadow)
    const found = inView.slice()
    const sunward = shadow.x > 0 ? westward : eastward
    for (const { group, firstRatio, outside } of sunward) {
      if (firstRatio > shadow.ratio) break
      if (!reachesView(group)) continue
      for (const prism of outside) {
        if (reachesView(prism) && isLargeEnough(prism)) found.push(prism)
      }
    }
    return found
  }
}
