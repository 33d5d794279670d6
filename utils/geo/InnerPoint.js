import { centroidOf, polygonContains } from './Rings'

/** The middle of the widest stretch that lies inside the polygon on the east–west line at `y`. */
function middleOfWidestStretch(rings, y) {
  const crossings = []
  for (const ring of rings) {
    for (let to = 0, from = ring.length - 2; to < ring.length; from = to, to += 2) {
      if (ring[from + 1] > y === ring[to + 1] > y) continue
      const share = (y - ring[from + 1]) / (ring[to + 1] - ring[from + 1])
      crossings.push(ring[from] + share * (ring[to] - ring[from]))
    }
  }
  crossings.sort((a, b) => a - b)
  let widest = 0
  for (let at = 2; at < crossings.length; at += 2) {
    if (crossings[at + 1] - crossings[at] > crossings[widest + 1] - crossings[widest]) widest = at
  }
  return { x: (crossings[widest] + crossings[widest + 1]) / 2, y }
}

/** A point `{x, y}` inside a polygon: its centroid, unless that lies outside, as a U's does. */
export function innerPointOf(rings) {
  const centroid = centroidOf(rings)
  if (polygonContains(rings, centroid.x, centroid.y)) return centroid
  return middleOfWidestStretch(rings, centroid.y)
}
