import { memo, useState } from 'react'
import { View } from 'react-native'
import { useCamera, useCameraRig } from '../../state/useCamera'
import { useMapLink } from '../../state/useMapLink'
import { useScene } from '../../state/useScene'
import { useServices } from '../../state/useServices'
import { useCoveredPt } from './useCoveredPt'

/** The handed-in MapView, which shows the app's camera and takes no touches of its own. */
function BaseMap() {
  const { MapView } = useServices()
  const { mode } = useCamera()
  const { centerCoverage } = useScene()
  const rig = useCameraRig()
  const [initialCamera] = useState(() => rig.getView().camera)
  const coveredPt = useCoveredPt()
  const { mapRef, onReady } = useMapLink(coveredPt)

  return (
    <View aria-hidden pointerEvents='none' className='absolute inset-0'>
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        mode={mode}
        coveredPt={coveredPt}
        // Google's buildings have other heights than ours, so they stand only where we have none.
        showsBuildings={centerCoverage === 'none'}
        onReady={onReady}
      />
    </View>
  )
}

export default memo(BaseMap)
