// OpenStreetMap elements as features: `{id, tags, geometry}`, the geometry being GeoJSON's, or
// null where the file holds only a piece of the outline.

import osm2geojson from 'osm2geojson-lite'
import { bboxOf } from '../geo/Bbox'
import { forEachInSteps, stage } from '../jobs/Steps'
import { isOnGlobe } from './Geometry'
import { isOfUse } from './Kinds'
import { AreaFileRefusal } from './Refusal'
import { tagsOf } from './Tags'

// Very old relations leave the role of their outer ways blank.
const RING_ROLES = { outer: 'outer', inner: 'inner', '': 'outer' }

const plain = (word) => String(word).trim().toLowerCase()
const positionOf = ({ lon, lat }) => [lon, lat]

/** A way's corners, with a gap for each node that the file leaves out. */
function cornersOf(way, nodes) {
  if (way?.geometry) return Array.from(way.geometry)
  return way?.nodes?.map((id) => nodes.get(String(id))) ?? []
}

const isWhole = (corners) => corners.length > 1 && corners.every(Boolean)

function wayGeometry(way, { nodes }) {
  const corners = cornersOf(way, nodes)
  const positions = corners.filter(Boolean).map(positionOf)
  const isRing = isWhole(corners) && String(positions[0]) === String(positions[corners.length - 1])
  if (isRing) return { type: 'Polygon', coordinates: [positions] }
  return positions.length > 0 ? { type: 'LineString', coordinates: positions } : null
}

// osm2geojson's time grows with the square of what it is given, so it gets one relation a call.
function multipolygonGeometry({ id, members = [] }, { nodes, ways }) {
  const wholeWays = members
    .filter(({ type, role }) => plain(type) === 'way' && plain(role) in RING_ROLES)
    .map((member) => ({
      type: 'way',
      ref: member.ref,
      role: RING_ROLES[plain(member.role)],
      geometry: cornersOf(member.geometry ? member : ways.get(String(member.ref)), nodes),
    }))
    .filter(({ geometry }) => isWhole(geometry))
  const relation = { type: 'relation', id, members: wholeWays }
  const { features } = osm2geojson({ elements: [relation] }, { completeFeature: true })
  return features.find(({ geometry }) => geometry?.type.endsWith('Polygon'))?.geometry ?? null
}

function geometryOf(element, index) {
  const type = plain(element.type)
  if (type === 'node') return { type: 'Point', coordinates: positionOf(element) }
  return type === 'relation' ? multipolygonGeometry(element, index) : wayGeometry(element, index)
}

/** In France, many houses name no street: a relation lists them under its name. */
function streetsByMemberId(relations) {
  const streets = new Map()
  for (const { tags, members = [] } of relations) {
    if (tags?.type !== 'associatedStreet') continue
    for (const { type, ref } of members) streets.set(`${type}/${ref}`, tags.name)
  }
  return streets
}

/** An editor's file has one set of bounds for each download. */
function statedBboxOf(bounds) {
  const corners = [bounds ?? []].flat().flatMap(({ minlon, minlat, maxlon, maxlat }) => [
    [Number(minlon), Number(minlat)],
    [Number(maxlon), Number(maxlat)],
  ])
  return corners.length > 0 && corners.every(isOnGlobe) ? bboxOf(corners) : undefined
}

/** An Overpass JSON document's `{features, statedBbox}`: only features that an area has a use for. */
export function* osmFeaturesOf({ elements, bounds, remark }) {
  // Overpass ends a query that ran out of time or memory with a well-formed, partial answer.
  if (/runtime error/.test(remark)) throw new AreaFileRefusal('damaged')

  const index = { nodes: new Map(), ways: new Map(), relations: [] }
  // By id, as Overpass repeats an element that two parts of a query find.
  const tagged = new Map()
  function note(element) {
    const type = plain(element?.type)
    if (type === 'node') index.nodes.set(String(element.id), element)
    if (type === 'way') index.ways.set(String(element.id), element)
    if (type === 'relation') index.relations.push(element)
    if (element?.tags) tagged.set(`${type}/${element.id}`, element)
  }
  yield* stage(0, 0.3, forEachInSteps(elements, note))

  const streets = streetsByMemberId(index.relations)
  const features = []
  function convert([id, element]) {
    const tags = tagsOf(element.tags)
    const isGrouping = plain(element.type) === 'relation' && plain(tags.type) !== 'multipolygon'
    if (isGrouping || !isOfUse(tags)) return
    if (streets.has(id)) tags.addr_street ??= streets.get(id)
    features.push({ id, tags, geometry: geometryOf(element, index) })
  }
  yield* stage(0.3, 1, forEachInSteps([...tagged], convert))
  return { features, statedBbox: statedBboxOf(bounds) }
}
