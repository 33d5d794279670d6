// Casters for tests, placed in metres east and north of a `center` point.

import { createLocalFrame } from '../../utils/geo/LocalFrame'

/** A rectangle's corners as `[eastM, northM]` pairs, anticlockwise about its middle. */
export function boxCorners({ eastM = 0, northM = 0, widthM = 10, depthM = 10 } = {}) {
  return [
    [eastM - widthM / 2, northM - depthM / 2],
    [eastM + widthM / 2, northM - depthM / 2],
    [eastM + widthM / 2, northM + depthM / 2],
    [eastM - widthM / 2, northM + depthM / 2],
  ]
}

/**
 * A building with any outline. `corners` and each of `holes` are `[eastM, northM]` pairs.
 * Other fields (`id`, `source`, `heightFrom`) replace the defaults.
 */
export function polygonCaster({ center, corners, holes = [], heightM = 10, ...fields }) {
  const frame = createLocalFrame(center)
  const toPosition = ([x, y]) => {
    const { lat, lon } = frame.toLatLon({ x, y })
    return [lon, lat]
  }
  return {
    id: `test/${corners.join(' ')}/${heightM}`,
    footprint: [corners, ...holes].map((ring) => [...ring, ring[0]].map(toPosition)),
    heightM,
    source: 'building',
    heightFrom: 'measured',
    ...fields,
  }
}

/** A building `widthM` from west to east and `depthM` from south to north, its middle at `eastM`, `northM`. */
export function boxCaster({ eastM, northM, widthM, depthM, ...fields }) {
  return polygonCaster({ corners: boxCorners({ eastM, northM, widthM, depthM }), ...fields })
}

/** A tree with a square crown, 5 m wide and 9 m tall unless told otherwise. */
export function treeCaster(fields) {
  return boxCaster({ widthM: 5, depthM: 5, heightM: 9, source: 'canopy', ...fields })
}
