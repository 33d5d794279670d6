// Geometry for building the stand-in map. A line is an array of `{x, y}` points.

import simplify from 'simplify-js'
import { toDegrees } from '../../utils/geo/Angles'

// How far a street may stray from the straight line that its name is written on.
const STRAIGHT_WITHIN_M = 2.5
const SHORTEST_NAMED_RUN_M = 30
const WIDEST_BAY_M = 1500

const isSamePoint = (a, b) => a.x === b.x && a.y === b.y

/** Joins lines that continue one another. OpenStreetMap cuts a way wherever a tag changes. */
function joinLines(lines) {
  const joined = []
  const waiting = [...lines]
  const take = (matches) => {
    const index = waiting.findIndex(matches)
    return index < 0 ? [] : waiting.splice(index, 1)[0]
  }
  while (waiting.length > 0) {
    const line = waiting.pop()
    const before = take((other) => isSamePoint(other.at(-1), line[0]))
    const after = take((other) => isSamePoint(other[0], line.at(-1)))
    if (before.length + after.length === 0) joined.push(line)
    else waiting.push([...before.slice(0, -1), ...line, ...after.slice(1)])
  }
  return joined
}

/** The straight stretches of a street's lines: each one's middle, direction and length. */
export function straightRunsOf(lines) {
  return joinLines(lines)
    .map((line) => simplify(line, STRAIGHT_WITHIN_M, true))
    .flatMap((line) => line.slice(1).map((to, index) => [line[index], to]))
    .map(([from, to]) => ({
      x: Math.round((from.x + to.x) / 2),
      y: Math.round((from.y + to.y) / 2),
      // Always eastwards, so that the name is upright.
      angleDeg: Math.round(toDegrees(Math.atan((to.y - from.y) / (to.x - from.x)))),
      lengthM: Math.round(Math.hypot(to.x - from.x, to.y - from.y)),
    }))
    .filter((run) => run.lengthM >= SHORTEST_NAMED_RUN_M)
}

/**
 * The water beside coastlines, which are mapped with the water on their right. A bay is closed
 * across its mouth, and the open sea far offshore.
 */
export function seaBeside(coastlines) {
  return joinLines(coastlines).map((coast) => {
    const [start, end] = [coast[0], coast.at(-1)]
    const along = { x: end.x - start.x, y: end.y - start.y }
    if (Math.hypot(along.x, along.y) < WIDEST_BAY_M) return coast
    const offshore = ({ x, y }) => ({ x: x + along.y, y: y - along.x })
    return [...coast, offshore(end), offshore(start)]
  })
}

/** Lines as SVG path text, to a tenth of a unit. */
export function pathTextOf(lines) {
  const pointText = ({ x, y }) => `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`
  return lines.map((line) => `M${simplify(line, 0.1, true).map(pointText).join(' ')}`).join('')
}
