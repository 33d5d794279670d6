// Shade worked out the slow, obvious way, with none of the engine's code: no culling, no winding,
// and a ray against every wall. Also seeded random towns to try it on.

import * as fc from 'fast-check'
import { createLocalFrame } from '../../utils/geo/LocalFrame'
import { polygonCaster } from './casters'
import { anyBetween } from './random'

const RADIANS_PER_DEGREE = Math.PI / 180

/** The distances at which a ray from `start` along the unit vector `ray` crosses the walls. */
function crossingsM(walls, start, ray) {
  const distancesM = []
  for (const { from, to } of walls) {
    const determinant = ray.x * (to.y - from.y) - ray.y * (to.x - from.x)
    const offsetX = from.x - start.x
    const offsetY = from.y - start.y
    const shareOfWall = (offsetX * ray.y - offsetY * ray.x) / determinant
    const distanceM = (offsetX * (to.y - from.y) - offsetY * (to.x - from.x)) / determinant
    if (shareOfWall >= 0 && shareOfWall < 1 && distanceM > 0) distancesM.push(distanceM)
  }
  return distancesM
}

/** @returns `({x, y}) => (sun) => boolean`: whether that point, in metres from `center`, is shaded */
export function bruteForceShade(casters, center) {
  const frame = createLocalFrame(center)
  const solids = casters.map(({ footprint, heightM, source }) => {
    const rings = footprint.map((ring) => ring.map(([lon, lat]) => frame.toLocal({ lat, lon })))
    const walls = rings.flatMap((ring) => ring.slice(1).map((to, at) => ({ from: ring[at], to })))
    return { walls, heightM, isTree: source === 'canopy' }
  })

  return (point) => {
    const around = solids.filter(({ walls }) => crossingsM(walls, point, { x: 1, y: 0 }).length % 2)
    const levelM = Math.max(0, ...around.map(({ isTree, heightM }) => (isTree ? 0 : heightM)))
    if (around.some(({ heightM }) => heightM > levelM)) return () => true

    return ({ azimuthDeg, elevationDeg }) => {
      const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE
      const ray = { x: Math.sin(azimuthRad), y: Math.cos(azimuthRad) }
      const slope = Math.tan(elevationDeg * RADIANS_PER_DEGREE)
      return solids.some(({ walls, heightM }) =>
        crossingsM(walls, point, ray).some((farM) => farM < 2000 && levelM + farM * slope < heightM)
      )
    }
  }
}

export const TOWN_CENTER = { lat: 48.85, lon: 2.35 }

/** A star-shaped building, perhaps round a courtyard, or a tree. */
function starCaster({ eastM, northM, turnRad, radiiM, kind, heightM }) {
  const cornersAt = (scale, leastM = 0) =>
    radiiM.map((radiusM, at) => {
      const angleRad = turnRad + (2 * Math.PI * at) / radiiM.length
      const reachM = leastM + scale * radiusM
      return [eastM + reachM * Math.cos(angleRad), northM + reachM * Math.sin(angleRad)]
    })
  const shapes = {
    anticlockwise: { corners: cornersAt(1) },
    clockwise: { corners: cornersAt(1).reverse() },
    courtyard: { corners: cornersAt(1.5), holes: [cornersAt(0.9)] },
    roundTree: { corners: cornersAt(0.01, radiiM[0] / 2), source: 'canopy' },
    tree: { corners: cornersAt(0.4), source: 'canopy' },
  }
  return polygonCaster({ center: TOWN_CENTER, heightM, ...shapes[kind] })
}

function anyCasters(count, spreadM, tallestM) {
  const star = fc.record({
    eastM: anyBetween(-spreadM, spreadM),
    northM: anyBetween(-spreadM, spreadM),
    turnRad: anyBetween(0, 2 * Math.PI),
    radiiM: fc.array(anyBetween(spreadM / 30, spreadM / 5), { minLength: 3, maxLength: 9 }),
    kind: fc.constantFrom('anticlockwise', 'clockwise', 'courtyard', 'tree', 'roundTree'),
    heightM: anyBetween(2, tallestM),
  })
  return fc.array(star.map(starCaster), { minLength: count, maxLength: count })
}

/** Overlapping casters within 150 m of TOWN_CENTER, and towers either side of the 2 km cap. */
export const anyTown = fc
  .tuple(anyCasters(25, 150, 40), anyCasters(8, 2500, 300))
  .map((lists) => lists.flat())

/** A sun that is up, and half the time very low. */
export const anySun = fc.record({
  azimuthDeg: anyBetween(0, 360),
  elevationDeg: fc.oneof(anyBetween(0.05, 6), anyBetween(6, 90)),
})
