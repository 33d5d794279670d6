import { useNavigation } from '@react-navigation/native'
import { useCameraActions } from '../../state/useCamera'

/** `({lat, lon, zoom?}) → void`: goes back from a screen to the map, and flies it there. */
export function useShowOnMap() {
  const navigation = useNavigation()
  const { flyTo } = useCameraActions()

  return function showOnMap(view) {
    navigation.popTo('Map')
    flyTo(view)
  }
}
