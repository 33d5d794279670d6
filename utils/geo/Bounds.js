// Upright boxes `{minX, minY, maxX, maxY}` in local metres.

import { wrapBearing, wrapLongitude } from './Angles'
import { middleOf } from './Bbox'

export const EVERYWHERE = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity }

// Past a quarter of the way round the Earth, local metres turn back towards 0.
const QUARTER_TURN_DEG = 90

/** The square that reaches `radiusM` from a local point on every side. */
export function boundsAround({ x, y }, radiusM) {
  return { minX: x - radiusM, minY: y - radiusM, maxX: x + radiusM, maxY: y + radiusM }
}

export function widenBounds({ minX, minY, maxX, maxY }, marginM) {
  return { minX: minX - marginM, minY: minY - marginM, maxX: maxX + marginM, maxY: maxY + marginM }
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

/** A box in degrees as local bounds, each edge measured straight out from the frame's origin. */
export function boundsOfBbox(bbox, { origin, toLocal }) {
  const middleLon = middleOf(bbox).lon
  const middleEastDeg = wrapLongitude(middleLon - origin.lon)
  const halfWidthDeg = wrapBearing(middleLon - bbox.west)
  const xAt = (eastDeg) => toLocal({ lat: origin.lat, lon: origin.lon + eastDeg }).x
  const yAt = (lat) => toLocal({ lat, lon: origin.lon }).y
  return {
    minX: xAt(Math.max(middleEastDeg - halfWidthDeg, -QUARTER_TURN_DEG)),
    minY: yAt(bbox.south),
    maxX: xAt(Math.min(middleEastDeg + halfWidthDeg, QUARTER_TURN_DEG)),
    maxY: yAt(bbox.north),
  }
}

export function boundsContain({ minX, minY, maxX, maxY }, { x, y }) {
  return x >= minX && x <= maxX && y >= minY && y <= maxY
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
