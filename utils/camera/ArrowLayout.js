// Where the direction arrows end and their labels go, in points from the centre of the view.

import { toRadians } from '../geo/Angles'
import { clamp } from '../math/Clamp'
import { offsetToScreen } from './Projection'

const LENGTH_PER_VIEW_HEIGHT = 0.125
const SHORTEST_PT = 44
const LONGEST_PT = 88
// Labels aren't measured: this is room for the longest, with a little air round it.
const LABEL = { widthPt: 62, heightPt: 23 }

function tipOf(bearingDeg, angles, viewport) {
  const lengthPt = clamp(viewport.heightPt * LENGTH_PER_VIEW_HEIGHT, SHORTEST_PT, LONGEST_PT)
  const { x, y } = offsetToScreen(angles, viewport, {
    eastPt: lengthPt * Math.sin(toRadians(bearingDeg)),
    northPt: lengthPt * Math.cos(toRadians(bearingDeg)),
  })
  return { x: x - viewport.widthPt / 2, y: y - viewport.heightPt / 2 }
}

/** The middle of a label that lies straight on from a tip, and just touches it. */
function beyond(tip) {
  const share = Math.min(LABEL.widthPt / 2 / Math.abs(tip.x), LABEL.heightPt / 2 / Math.abs(tip.y))
  return { x: tip.x * (1 + share), y: tip.y * (1 + share) }
}

/** The nearest place straight above or below `wanted` where a label covers none of the others. */
function clearOf(others, wanted) {
  const inColumn = others.filter(({ x }) => Math.abs(x - wanted.x) < LABEL.widthPt)
  const isFree = (row) => inColumn.every(({ y }) => Math.round(Math.abs(y - row)) >= LABEL.heightPt)
  const rowsBeside = inColumn.flatMap(({ y }) => [y - LABEL.heightPt, y + LABEL.heightPt])
  const [y] = [wanted.y, ...rowsBeside]
    .filter(isFree)
    .sort((a, b) => Math.abs(a - wanted.y) - Math.abs(b - wanted.y))
  return { x: wanted.x, y }
}

/**
 * Lays arrows on the ground under a camera's `{headingDeg, tiltDeg}`.
 * @param arrows each with a `bearingDeg`; a later one's label makes way for an earlier one's
 * @returns the arrows, each with a `tip` and a `labelCenter`
 */
export function layOutArrows(arrows, angles, viewport) {
  const labelCenters = []
  return arrows.map((arrow) => {
    const tip = tipOf(arrow.bearingDeg, angles, viewport)
    const labelCenter = clearOf(labelCenters, beyond(tip))
    labelCenters.push(labelCenter)
    return { ...arrow, tip, labelCenter }
  })
}
