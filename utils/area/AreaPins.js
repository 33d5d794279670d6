import { offsetOf } from '../camera/Mercator'

const NAME_WIDTH_PT = 90
const NAME_HEIGHT_PT = 26

function namesOverlap(first, second) {
  return (
    Math.abs(first.eastPt - second.eastPt) < NAME_WIDTH_PT &&
    Math.abs(first.northPt - second.northPt) < NAME_HEIGHT_PT
  )
}

/** The areas that get a pin: those whose name would not lie over that of one before it. */
export function areasToPin(areas, camera) {
  const offsets = areas.map(({ center }) => offsetOf(camera, center))
  return areas.filter(
    (_, index) => !offsets.slice(0, index).some((earlier) => namesOverlap(earlier, offsets[index]))
  )
}
