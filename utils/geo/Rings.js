// Plane geometry on rings. A ring is a flat array [x0, y0, x1, y1, …] that does not repeat its
// first corner. A polygon is an array of rings: the outline, then its holes.

import { clamp } from '../math/Clamp'

/** A list of `{x, y}` corners as a ring. */
export function ringOf(corners) {
  return corners.flatMap(({ x, y }) => [x, y])
}

/** A ring as a list of `{x, y}` corners. */
export function cornersOf(ring) {
  const corners = []
  for (let at = 0; at < ring.length; at += 2) corners.push({ x: ring[at], y: ring[at + 1] })
  return corners
}

/** Each corner with the next, as `[from, to]`, the closing edge last. */
export function edgesBetween(corners) {
  return corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]])
}

/** The ring's area: positive when it runs anticlockwise, negative when clockwise. */
export function signedAreaOf(ring) {
  let twiceArea = 0
  for (let to = 0, from = ring.length - 2; to < ring.length; from = to, to += 2) {
    twiceArea += (ring[from] - ring[to]) * (ring[from + 1] + ring[to + 1])
  }
  return twiceArea / 2
}

/** The centre of mass `{x, y}` of a polygon that has an area, whichever way its rings run. */
export function centroidOf(rings) {
  // Measuring from a corner keeps the products small, and so precise, far from the origin.
  const [baseX, baseY] = rings[0]
  let totalWeight = 0
  let sumX = 0
  let sumY = 0
  rings.forEach((ring, ringIndex) => {
    const isHole = ringIndex > 0
    const sign = Math.sign(signedAreaOf(ring)) * (isHole ? -1 : 1)
    for (let to = 0, from = ring.length - 2; to < ring.length; from = to, to += 2) {
      const fromX = ring[from] - baseX
      const fromY = ring[from + 1] - baseY
      const toX = ring[to] - baseX
      const toY = ring[to + 1] - baseY
      const weight = sign * (fromX * toY - toX * fromY)
      totalWeight += weight
      sumX += (fromX + toX) * weight
      sumY += (fromY + toY) * weight
    }
  })
  return { x: baseX + sumX / (3 * totalWeight), y: baseY + sumY / (3 * totalWeight) }
}

/** Whether a point is inside the ring: a line due east from it crosses an odd number of edges. */
export function ringContains(ring, x, y) {
  let isInside = false
  for (let to = 0, from = ring.length - 2; to < ring.length; from = to, to += 2) {
    const fromY = ring[from + 1]
    const toY = ring[to + 1]
    if (fromY > y === toY > y) continue
    const crossingX = ring[from] + ((y - fromY) / (toY - fromY)) * (ring[to] - ring[from])
    if (crossingX > x) isInside = !isInside
  }
  return isInside
}

/** Whether a point is inside the outline and in none of its holes. */
export function polygonContains(rings, x, y) {
  if (!ringContains(rings[0], x, y)) return false
  for (let hole = 1; hole < rings.length; hole++) {
    if (ringContains(rings[hole], x, y)) return false
  }
  return true
}

/** How far a point is from the nearest of a polygon's edges, or 0 if it is inside. */
export function distanceToPolygon(rings, x, y) {
  if (polygonContains(rings, x, y)) return 0
  let nearest = Infinity
  for (const ring of rings) {
    for (let to = 0, from = ring.length - 2; to < ring.length; from = to, to += 2) {
      const edgeX = ring[to] - ring[from]
      const edgeY = ring[to + 1] - ring[from + 1]
      const offsetX = x - ring[from]
      const offsetY = y - ring[from + 1]
      const shareAlongLine = (offsetX * edgeX + offsetY * edgeY) / (edgeX * edgeX + edgeY * edgeY)
      const share = clamp(shareAlongLine, 0, 1)
      const distance = Math.hypot(offsetX - share * edgeX, offsetY - share * edgeY)
      if (distance < nearest) nearest = distance
    }
  }
  return nearest
}
