import { boundsAround } from '../geo/Bounds'
import { polygonContains } from '../geo/Rings'
import { prismsIn } from './Groups'
import { isTree } from './Prism'

/**
 * What the sun falls on at a point: the ground, or the highest roof there, perhaps under a tree.
 * @returns `{kind: 'ground' | 'roof' | 'underTree', heightM, roof, tree}`. `heightM` is the roof's
 *   or 0. `roof` is the prism stood on and `tree` the one overhead; either may be null.
 */
export function surfaceAt(scene, point) {
  const local = scene.frame.toLocal(point)
  const tallestFirst = prismsIn(scene.groups, boundsAround(local, 0))
    .filter((prism) => polygonContains(prism.rings, local.x, local.y))
    .sort((a, b) => b.heightM - a.heightM)
  const roof = tallestFirst.find((prism) => !isTree(prism)) ?? null
  const heightM = roof?.heightM ?? 0
  const tree = tallestFirst.find((prism) => isTree(prism) && prism.heightM > heightM) ?? null
  if (tree) return { kind: 'underTree', heightM, roof, tree }
  return { kind: roof ? 'roof' : 'ground', heightM, roof, tree }
}
