// The addresses, streets and named spots that search can find in an area.

import { bboxOf, middleOf } from '../geo/Bbox'
import { distanceBetweenM } from '../geo/Distance'
import { roundDegrees } from './Footprints'
import { isOnGlobe } from './Geometry'

// Where a square, its station and a kiosk share a name, the earliest kind here keeps it.
const SPOT_KEYS = [
  'place',
  'leisure',
  'historic',
  'building',
  'tourism',
  'man_made',
  'natural',
  'amenity',
  'shop',
]
// A street is mapped in many pieces, while two cafés of one name are two spots.
const SAME_THING_WITHIN_M = { street: 3000, spot: 300 }
// Keeps a file quick that calls thousands of things "House".
const MAX_NAMESAKES = 20

function pointOn({ points, line, polygons }) {
  const position = points[0] ?? line[Math.floor(line.length / 2)]
  const positions = position ? [position] : (polygons[0]?.[0] ?? [])
  if (positions.length === 0 || !positions.every(isOnGlobe)) return null
  const { lat, lon } = middleOf(bboxOf(positions))
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) }
}

/** A name's `{kind, rank}`, the lowest rank being the best, or null for what nobody looks for. */
function standingOf(tags, shapes, isBuilding) {
  const rank = SPOT_KEYS.findIndex((key) => tags[key])
  if (rank >= 0) return { kind: 'spot', rank }
  if (tags.highway && shapes.points.length === 0)
    return { kind: 'street', rank: -shapes.line.length }
  return isBuilding || tags.railway === 'station' ? { kind: 'spot', rank: SPOT_KEYS.length } : null
}

/** Collects names feature by feature, each once. */
export function createNameList() {
  const addresses = []
  const spots = []
  const entriesByText = new Map()

  function keepBest(list, text, { kind, rank }, record) {
    const namesakes = entriesByText.get(text) ?? []
    const isSame = ({ index }) => distanceBetweenM(list[index], record) < SAME_THING_WITHIN_M[kind]
    const same = namesakes.find(isSame)
    if (!same) {
      entriesByText.set(text, [...namesakes.slice(-MAX_NAMESAKES), { rank, index: list.length }])
      list.push(record)
    } else if (rank < same.rank) {
      same.rank = rank
      list[same.index] = record
    }
  }

  function add(tags, shapes, isBuilding) {
    const name = tags.name?.normalize()
    const street = (tags.addr_street || tags.addr_place)?.normalize()
    const number = tags.addr_housenumber
    const hasAddress = street && number
    const standing = name && standingOf(tags, shapes, isBuilding)
    const point = (hasAddress || standing) && pointOn(shapes)
    if (!point) return
    const { lat, lon } = point
    if (hasAddress) {
      const address = { street, number, lat, lon }
      keepBest(addresses, `address ${street} ${number}`, { kind: 'spot', rank: 0 }, address)
    }
    if (standing) {
      const { kind } = standing
      keepBest(spots, `${kind} ${name}`, standing, { name, kind, lat, lon })
    }
  }

  return { add, addresses, spots }
}
