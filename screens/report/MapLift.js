import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useIsReportOpen, useSpot } from '../../state/useSpot'
import { CoveredPtContext } from '../map/useCoveredPt'
import { useMapWindow } from './useMapWindow'

const SLIDE = { duration: 220 }

/**
 * Slides the map up while the report covers its centre. Panning instead would take the centre, and
 * with it the badge, away from the reported spot.
 */
export default function MapLift({ children }) {
  const { liftPt, belowPt } = useMapWindow()
  const { day } = useSpot()
  const isReportOpen = useIsReportOpen()
  const offsetPt = isReportOpen && day ? -liftPt : 0
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offsetPt, SLIDE) }],
  }))

  return (
    <Animated.View style={[StyleSheet.absoluteFill, slide]}>
      <CoveredPtContext value={isReportOpen ? belowPt + offsetPt : 0}>{children}</CoveredPtContext>
    </Animated.View>
  )
}
