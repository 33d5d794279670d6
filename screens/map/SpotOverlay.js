import { Path } from '@shopify/react-native-skia'
import { View } from 'react-native'
import { mapColors } from '../../components/theme'
import { useCamera } from '../../state/useCamera'
import { useIsReportOpen, useSpot } from '../../state/useSpot'
import { toPrism } from '../../utils/shadow/Prism'
import GroundCanvas from './GroundCanvas'
import GroundMarker from './GroundMarker'

const EDGE_WIDTH_PT = 2.5
const FILL_OPACITY = 0.35

function Highlight({ caster, scene }) {
  const { metresPerPoint } = useCamera()
  const outline = toPrism(caster, scene.frame)
    .rings.map((ring) => `M ${ring.map((metres) => metres.toFixed(2)).join(' ')} Z`)
    .join(' ')

  return (
    <GroundCanvas origin={scene.origin} testID='highlight'>
      <Path path={outline} color={mapColors.highlight} opacity={FILL_OPACITY} />
      <Path
        path={outline}
        color={mapColors.highlight}
        style='stroke'
        strokeJoin='round'
        strokeWidth={EDGE_WIDTH_PT * metresPerPoint}
      />
    </GroundCanvas>
  )
}

/** The report on the map: what takes the sun, and the point used. One on a wall outlasts the sheet. */
export default function SpotOverlay() {
  const { spot, highlighted } = useSpot()
  const isReportOpen = useIsReportOpen()

  return (
    <>
      {isReportOpen && highlighted && <Highlight caster={highlighted.caster} scene={spot.scene} />}
      {spot && (isReportOpen || spot.wall) && (
        <GroundMarker point={spot.point}>
          <View
            testID='spot-point'
            pointerEvents='none'
            className='h-4 w-4 rounded-full border-2 border-white bg-filled'
          />
        </GroundMarker>
      )}
    </>
  )
}
