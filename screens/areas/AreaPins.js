import AreaPin from '../../components/areas/AreaPin'
import { useAreas } from '../../state/useAreas'
import { useCamera, useCameraActions } from '../../state/useCamera'
import { areasToPin } from '../../utils/area/AreaPins'
import GroundMarker from '../map/GroundMarker'

/** Shows where there is data, while the map is too far out to draw it. */
export default function AreaPins() {
  const { areas } = useAreas()
  const { camera, isZoomedOut } = useCamera()
  const { flyTo } = useCameraActions()
  if (!isZoomedOut) return null

  return areasToPin(areas, camera).map(({ id, name, center }) => (
    <GroundMarker key={id} point={center} anchor='bottom'>
      <AreaPin name={name} onPress={() => flyTo(center)} />
    </GroundMarker>
  ))
}
