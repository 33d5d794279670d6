import AreaPin from '../../components/areas/AreaPin'
import { useAreas } from '../../state/useAreas'
import { useCamera, useCameraActions } from '../../state/useCamera'
import { offsetOf } from '../../utils/camera/Mercator'
import GroundMarker from '../map/GroundMarker'

const LABEL_SIZE = { widthPt: 90, heightPt: 26 }

/** Leaves out each area whose name would lie over that of one before it. */
function spreadOut(areas, camera) {
  const offsets = areas.map(({ center }) => offsetOf(camera, center))
  const collide = (first, second) =>
    Math.abs(first.eastPt - second.eastPt) < LABEL_SIZE.widthPt &&
    Math.abs(first.northPt - second.northPt) < LABEL_SIZE.heightPt
  return areas.filter(
    (_, index) => !offsets.slice(0, index).some((earlier) => collide(earlier, offsets[index]))
  )
}

/** Shows where there is data, while the map is too far out to draw it. */
export default function AreaPins() {
  const { areas } = useAreas()
  const { camera, isZoomedOut } = useCamera()
  const { flyTo } = useCameraActions()
  if (!isZoomedOut) return null

  return spreadOut(areas, camera).map(({ id, name, center }) => (
    <GroundMarker key={id} point={center} anchor='bottom'>
      <AreaPin name={name} onPress={() => flyTo(center)} />
    </GroundMarker>
  ))
}
