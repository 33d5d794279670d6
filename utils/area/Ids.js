// Ids that another export of the same ground gives again, so that a corrected height stays with
// its building.

import { UNITS_PER_DEGREE } from './Footprints'

// An editor numbers what was never uploaded from -1 down, anew in each file.
const LASTING_ID = /\/\d+$/

const toShortText = (degrees) => Math.round(degrees * UNITS_PER_DEGREE).toString(36)

/** The id of a caster whose first corner is at this position. */
export function idAt(position) {
  return `${toShortText(position[0])},${toShortText(position[1])}`
}

/** Gives `(osmId, footprint) => id`: OpenStreetMap's where there is one, and never the same twice. */
export function createIdMaker() {
  const useCounts = new Map()
  return (osmId, footprint) => {
    const id = LASTING_ID.test(osmId) ? osmId : idAt(footprint[0][0])
    const useCount = (useCounts.get(id) ?? 0) + 1
    useCounts.set(id, useCount)
    return useCount === 1 ? id : `${id}#${useCount}`
  }
}
