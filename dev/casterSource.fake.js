import { bboxesOverlap, bboxOf } from '../utils/geo/Bbox'

/**
 * A CasterSource that serves the given casters.
 * `setBehaviour('refuse')` makes every load fail, until `setBehaviour('answer')`.
 */
export function createFakeCasterSource(casters = []) {
  let behaviour = 'answer'
  return {
    async load(bbox) {
      if (behaviour === 'refuse') throw new Error('The caster source refused')
      return casters.filter(({ footprint }) => bboxesOverlap(bbox, bboxOf(footprint[0])))
    },
    setBehaviour(next) {
      behaviour = next
    },
  }
}
