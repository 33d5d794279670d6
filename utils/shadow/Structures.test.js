import { boxCaster, boxCorners, polygonCaster, treeCaster } from '../../tests/support/casters'
import { createLocalFrame } from '../geo/LocalFrame'
import { coverageAt } from './Coverage'
import { createBlockerLookup } from './PointShade'
import { buildScene } from './Scene'
import { applyStructures, findErasedPrisms } from './Structures'

const center = { lat: 52.52, lon: 13.4 }
const SOUTH_AT_45 = { azimuthDeg: 180, elevationDeg: 45 }
const HOUSE = boxCaster({ center, id: 'house', northM: -20, heightM: 10 })
const OVER_HOUSE = boxCorners({ northM: -20, widthM: 14, depthM: 14 })
// prettier-ignore
const U_CORNERS = [[0, 0], [30, 0], [30, 30], [25, 30], [25, 5], [5, 5], [5, 30], [0, 30]]
const U_BUILDING = polygonCaster({ center, corners: U_CORNERS })

function structure({ corners = OVER_HOUSE, about = center, ...fields }) {
  const vertices = corners.map(([x, y]) => createLocalFrame(about).toLatLon({ x, y }))
  return { id: 'drawn', vertices, ...fields }
}

const eraser = (corners) => structure({ id: 'eraser', corners, heightM: 0 })
const sceneWith = (casters, ...structures) =>
  applyStructures(buildScene(casters, center), structures)
const idsOf = (prisms) => prisms.map(({ caster }) => caster.id)
const idsIn = (scene) => idsOf(scene.groups.flatMap((group) => group.prisms))
const blockerIn = (scene) => createBlockerLookup(scene, center)(SOUTH_AT_45)

describe('a drawing', () => {
  test('casts a shadow', () => {
    const scene = sceneWith([], structure({ heightM: 30 }))

    expect(blockerIn(scene)).toMatchObject({ id: 'drawn', source: 'structure', heightM: 30 })
  })

  test('covers its surroundings where there is no data', () => {
    expect(coverageAt(sceneWith([], structure({ heightM: 30 })), center)).toBe('drawings')
  })

  test('does nothing when switched off', () => {
    expect(idsIn(sceneWith([], structure({ heightM: 30, isOff: true })))).toEqual([])
  })

  test('does not show through from the far side of the Earth', () => {
    const about = { lat: -center.lat, lon: center.lon - 180 }

    expect(idsIn(sceneWith([], structure({ about, heightM: 30 })))).toEqual([])
  })
})

describe('an eraser', () => {
  test('removes the buildings and trees whose centroids it holds', () => {
    const tree = treeCaster({ center, id: 'tree', eastM: 6, northM: -20 })

    expect(idsIn(sceneWith([HOUSE, tree], eraser()))).toEqual([])
  })

  test('leaves a building of which it holds only an edge', () => {
    const neighbour = boxCaster({ center, id: 'neighbour', eastM: 10, northM: -20 })

    expect(idsIn(sceneWith([HOUSE, neighbour], eraser()))).toEqual(['neighbour'])
  })

  test('removes a U-shaped building traced exactly', () => {
    expect(idsIn(sceneWith([U_BUILDING], eraser(U_CORNERS)))).toEqual([])
  })

  test('removes a U-shaped building by the centroid in its yard', () => {
    const inYard = boxCorners({ eastM: 15, northM: 13, widthM: 4, depthM: 4 })
    expect(idsIn(sceneWith([U_BUILDING], eraser(inYard)))).toEqual([])
  })

  test('never removes a drawing', () => {
    const scene = sceneWith([HOUSE], structure({ heightM: 30 }), eraser())

    expect(idsIn(scene)).toEqual(['drawn'])
  })

  test('leaves the ground covered', () => {
    expect(coverageAt(sceneWith([HOUSE], eraser()), center)).toBe('data')
  })

  test('leaves the mapped scene as it was', () => {
    const mapped = buildScene([{ ...HOUSE, heightM: 30 }], center)
    applyStructures(mapped, [eraser()])

    expect(blockerIn(mapped).id).toBe('house')
  })

  test('can still list what it removes once it is applied', () => {
    const scene = sceneWith([HOUSE], eraser())

    expect(idsOf(findErasedPrisms(scene, eraser().vertices))).toEqual(['house'])
  })
})

describe('a correction', () => {
  const correction = (heightM) => structure({ correctsCasterId: 'house', heightM })

  test('gives its building the new height', () => {
    const scene = sceneWith([HOUSE], correction(30))

    expect(blockerIn(scene)).toMatchObject({ id: 'house', heightM: 30, heightFrom: 'corrected' })
  })

  test('to height 0 removes that building alone', () => {
    const tree = treeCaster({ center, id: 'tree', northM: -20 })

    expect(idsIn(sceneWith([HOUSE, tree], correction(0)))).toEqual(['tree'])
  })

  test('casts nothing once its building is gone from the data', () => {
    expect(idsIn(sceneWith([], correction(30)))).toEqual([])
  })
})
