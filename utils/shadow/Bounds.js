// Upright boxes `{minX, minY, maxX, maxY}` in local metres.

/** The square that reaches `radiusM` from a local point on every side. */
export function boundsAround({ x, y }, radiusM) {
  return { minX: x - radiusM, minY: y - radiusM, maxX: x + radiusM, maxY: y + radiusM }
}

export function boundsOfRing(ring) {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity }
  for (let at = 0; at < ring.length; at += 2) {
    const x = ring[at]
    const y = ring[at + 1]
    if (x < bounds.minX) bounds.minX = x
    if (x > bounds.maxX) bounds.maxX = x
    if (y < bounds.minY) bounds.minY = y
    if (y > bounds.maxY) bounds.maxY = y
  }
  return bounds
}

export function boundsOverlap(a, b) {
  return a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY
}

/** The shortest distance between two boxes: 0 when they overlap. */
export function gapBetweenM(a, b) {
  const gapX = Math.max(0, a.minX - b.maxX, b.minX - a.maxX)
  const gapY = Math.max(0, a.minY - b.maxY, b.minY - a.maxY)
  return Math.sqrt(gapX * gapX + gapY * gapY)
}

/** Whether any part of a box lies within `radiusM` of a local point. */
export function isBoxWithin(box, { x, y }, radiusM) {
  const gapX = (x < box.minX ? box.minX - x : 0) + (x > box.maxX ? x - box.maxX : 0)
  const gapY = (y < box.minY ? box.minY - y : 0) + (y > box.maxY ? y - box.maxY : 0)
  return radiusM >= 0 && gapX * gapX + gapY * gapY <= radiusM * radiusM
}
