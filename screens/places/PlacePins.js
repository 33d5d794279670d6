import { memo, useMemo } from 'react'
import { View } from 'react-native'
import PlacePin from '../../components/places/PlacePin'
import { useCamera } from '../../state/useCamera'
import { useDrawing } from '../../state/useDrawing'
import { usePlaces } from '../../state/usePlaces'
import { useSheet } from '../../state/useSheet'
import { layOutPins } from '../../utils/places/PinLayout'
import GroundMarker from '../map/GroundMarker'

/** A tap opens the place's report, but while drawing it sets a corner. */
const Pin = memo(function Pin({ place: { id, name, lat, lon }, isNamed }) {
  const { isDrawing } = useDrawing()
  const { openSheet } = useSheet()
  return (
    <GroundMarker point={{ lat, lon }} anchor='bottom'>
      <View pointerEvents={isDrawing ? 'none' : 'auto'}>
        <PlacePin
          name={name}
          isNamed={isNamed}
          onPress={() => openSheet('report', { point: { lat, lon }, placeId: id })}
        />
      </View>
    </GroundMarker>
  )
})

/** The saved places in view. */
export default function PlacePins() {
  const { places } = usePlaces()
  const { camera, viewport } = useCamera()
  // Reversed, so that the pins nearest the middle, which get the names, are drawn on top.
  const pins = useMemo(
    () => layOutPins(places, camera, viewport).reverse(),
    [places, camera, viewport]
  )

  return pins.map(({ place, isNamed }) => <Pin key={place.id} place={place} isNamed={isNamed} />)
}
