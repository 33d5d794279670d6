// Boxes in degrees, `{west, south, east, north}`. Across longitude 180, `west` is greater than `east`.

import { wrapBearing, wrapLongitude } from './Angles'

const widthDegOf = ({ west, east }) => (west <= east ? east - west : east - west + 360)

const spansLongitude = (bbox, lon) => wrapBearing(lon - bbox.west) <= widthDegOf(bbox)

/** The box around `[lon, lat]` positions that lie within half the globe of each other. */
export function bboxOf(positions) {
  const [firstLon, firstLat] = positions[0]
  const bbox = { west: firstLon, south: firstLat, east: firstLon, north: firstLat }
  let westmostDeg = 0
  let eastmostDeg = 0
  for (const position of positions) {
    const eastOfFirstDeg = wrapLongitude(position[0] - firstLon)
    if (eastOfFirstDeg < westmostDeg) {
      westmostDeg = eastOfFirstDeg
      bbox.west = position[0]
    }
    if (eastOfFirstDeg > eastmostDeg) {
      eastmostDeg = eastOfFirstDeg
      bbox.east = position[0]
    }
    if (position[1] < bbox.south) bbox.south = position[1]
    if (position[1] > bbox.north) bbox.north = position[1]
  }
  return bbox
}

export function bboxesOverlap(first, second) {
  if (first.south > second.north || second.south > first.north) return false
  return spansLongitude(first, second.west) || spansLongitude(second, first.west)
}

export function bboxContains(bbox, { lat, lon }) {
  return lat >= bbox.south && lat <= bbox.north && spansLongitude(bbox, lon)
}

export function middleOf(bbox) {
  return {
    lat: (bbox.south + bbox.north) / 2,
    lon: wrapLongitude(bbox.west + widthDegOf(bbox) / 2),
  }
}
