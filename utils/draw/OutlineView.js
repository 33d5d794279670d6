import { metresPerPointAt } from '../camera/Ground'
import { STREET_ZOOM } from '../camera/Limits'
import { boundsOfRing } from '../geo/Bounds'
import { createLocalFrame } from '../geo/LocalFrame'
import { ringOf } from '../geo/Rings'

// Half of a small phone's width, which leaves room for the shadow.
const SHOWN_SIZE_PT = 160
// Any closer, and a shed has no street around it.
const CLOSEST_ZOOM = 19

/** The `{lat, lon, zoom}` that shows a whole outline. */
export function viewOfOutline(vertices) {
  const frame = createLocalFrame(vertices[0])
  const { minX, minY, maxX, maxY } = boundsOfRing(ringOf(vertices.map(frame.toLocal)))
  const center = frame.toLatLon({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 })
  const sizeM = Math.max(maxX - minX, maxY - minY)
  const streetSizePt = sizeM / metresPerPointAt({ ...center, zoom: STREET_ZOOM })
  const zoom = STREET_ZOOM + Math.log2(SHOWN_SIZE_PT / streetSizePt)
  return { ...center, zoom: Math.min(zoom, CLOSEST_ZOOM) }
}
