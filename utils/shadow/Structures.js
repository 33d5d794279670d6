// What the user's structures do to a scene. A block adds a prism, an eraser removes mapped
// casters, and a correction gives one mapped building another height.

import { kindOfStructure } from '../draw/StructureList'
import { boundsOverlap, EVERYWHERE } from '../geo/Bounds'
import { distanceBetweenM } from '../geo/Distance'
import { innerPointOf } from '../geo/InnerPoint'
import { centroidOf, polygonContains } from '../geo/Rings'
import { groupOf, prismsIn } from './Groups'
import { toPrism } from './Prism'

// Well beyond any scene. The far side of the Earth would otherwise project onto the near side.
const NEARBY_M = 100000

function prismOfStructure({ id, vertices, heightM, label }, frame) {
  const footprint = [[...vertices, vertices[0]].map(({ lat, lon }) => [lon, lat])]
  const caster = { id, footprint, heightM, source: 'structure', heightFrom: 'measured', label }
  return toPrism(caster, frame)
}

/** A U-shaped building's centroid lies outside its walls, so a point inside them counts too. */
function erases(eraser, prism) {
  if (!boundsOverlap(eraser, prism)) return false
  const isInEraser = ({ x, y }) => polygonContains(eraser.rings, x, y)
  return isInEraser(centroidOf(prism.rings)) || isInEraser(innerPointOf(prism.rings))
}

function withHeight(prism, heightM) {
  return { ...prism, heightM, caster: { ...prism.caster, heightM, heightFrom: 'corrected' } }
}

/** The groups after one eraser or correction. Only those under its outline are looked into. */
function editGroups(groups, structure, frame) {
  const { correctsCasterId, heightM } = structure
  const outline = prismOfStructure(structure, frame)
  const erase = (prisms) => prisms.filter((prism) => !erases(outline, prism))
  const correct = (prisms) =>
    prisms
      .map((prism) => (prism.caster.id === correctsCasterId ? withHeight(prism, heightM) : prism))
      .filter((prism) => prism.heightM > 0)

  return groups.flatMap((group) => {
    if (!boundsOverlap(group, outline)) return group
    const prisms = correctsCasterId ? correct(group.prisms) : erase(group.prisms)
    return prisms.length > 0 ? groupOf(prisms) : []
  })
}

/**
 * A scene of mapped casters with the structures applied, except those switched off. It is the same
 * scene when none is near, and prisms that no structure touches stay the same objects.
 */
export function applyStructures(scene, structures) {
  const isNearby = (vertex) => distanceBetweenM(vertex, scene.origin) < NEARBY_M
  const active = structures.filter(({ isOff, vertices }) => !isOff && vertices.some(isNearby))
  if (active.length === 0) return scene

  let editedGroups = scene.mappedGroups
  const drawnGroups = []
  for (const structure of active) {
    const isBlock = kindOfStructure(structure) === 'block'
    if (isBlock) drawnGroups.push(groupOf([prismOfStructure(structure, scene.frame)]))
    else editedGroups = editGroups(editedGroups, structure, scene.frame)
  }
  const groups = editedGroups.concat(drawnGroups)
  const drawnSurvey = { coverage: 'drawings', bounds: EVERYWHERE, groups: drawnGroups }
  return { ...scene, groups, surveys: [...scene.surveys, drawnSurvey] }
}

/** The mapped prisms that an eraser with these `{lat, lon}` corners removes. */
export function findErasedPrisms(scene, vertices) {
  const eraser = prismOfStructure({ vertices, heightM: 0 }, scene.frame)
  return prismsIn(scene.mappedGroups, eraser).filter((prism) => erases(eraser, prism))
}
