import AreaPin from '../../components/areas/AreaPin'
import { useAreas } from '../../state/useAreas'
import { useCamera, useCameraActions } from '../../state/useCamera'
import GroundMarker from './GroundMarker'

/** Shows where there is data, while the map is too far out to draw it. */
export default function AreaPins() {
  const { areas } = useAreas()
  const { isZoomedOut } = useCamera()
  const { flyTo } = useCameraActions()
  if (!isZoomedOut) return null

  return areas.map(({ id, name, center }) => (
    <GroundMarker key={id} point={center} anchor='bottom'>
      <AreaPin name={name} onPress={() => flyTo(center)} />
    </GroundMarker>
  ))
}
