import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import StatusBarScrim from '../components/home/StatusBarScrim'
import { useDrawing } from '../state/useDrawing'
import { useIsReportOpen } from '../state/useSpot'
import DataCredit from './areas/DataCredit'
import DrawDock from './draw/DrawDock'
import DrawGuide from './draw/DrawGuide'
import MapBanner from './home/MapBanner'
import MapControls from './home/MapControls'
import MapToolbar from './home/MapToolbar'
import CompassControl from './map/CompassControl'
import MapLayers from './map/MapLayers'
import MapLift from './report/MapLift'
import SunBadge from './spot/SunBadge'
import TimeDock from './time/TimeDock'
import UvReadout from './time/UvReadout'

const FILL = { flex: 1 }

/** Home: readouts on top, the map, and the controls in reach of the thumb. */
export default function MapScreen() {
  const insets = useSafeAreaInsets()
  const { isDrawing } = useDrawing()
  const isReportOpen = useIsReportOpen()

  return (
    <KeyboardAvoidingView behavior='padding' enabled={isDrawing} style={FILL}>
      <View className='flex-1 overflow-hidden'>
        <MapLift>
          <MapLayers />
          <DataCredit />
        </MapLift>
        <StatusBarScrim heightPt={insets.top} />
        <View
          pointerEvents='box-none'
          className='absolute inset-0 px-3'
          style={{ paddingTop: insets.top }}
        >
          <View pointerEvents='box-none' className='flex-1 gap-2 pt-2'>
            <View pointerEvents='box-none' className='flex-row items-start justify-between gap-2'>
              <SunBadge />
              <UvReadout />
            </View>
            <MapBanner isHidden={isDrawing || isReportOpen} />
            <View className='self-end'>
              <CompassControl />
            </View>
          </View>
          {isDrawing ? <DrawGuide /> : <MapControls />}
          {/* Room for Google's logo and the data credit. */}
          <View pointerEvents='none' className='h-9' />
        </View>
      </View>
      <View className='bg-dock' style={{ paddingBottom: insets.bottom }}>
        {/* Both docks fill the same height, so that the map doesn't jump between them. */}
        <View className='min-h-[140px]'>
          {isDrawing ? (
            <DrawDock />
          ) : (
            <>
              <TimeDock />
              <MapToolbar />
            </>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}
