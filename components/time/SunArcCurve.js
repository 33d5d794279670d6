import { StyleSheet } from 'react-native'
import Animated, { interpolate, useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated'
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg'
import { colors } from '../theme'

const AnimatedPath = Animated.createAnimatedComponent(Path)

const HALO_RADIUS_PT = 18
const SUN_RADIUS_PT = 7

const styles = StyleSheet.create({
  sun: { position: 'absolute', left: -HALO_RADIUS_PT, top: -HALO_RADIUS_PT },
})

const pathThrough = (xsPt, ysPt) => `M${xsPt.map((x, index) => `${x},${ysPt[index]}`).join('L')}`

/** The sky between the horizon and the part of the curve above it. */
function skyPathOf({ xsPt, ysPt, horizonYPt }) {
  const aboveYsPt = ysPt.map((yPt) => Math.min(yPt, horizonYPt))
  return `${pathThrough(xsPt, aboveYsPt)}V${horizonYPt}H${xsPt[0]}Z`
}

function SunDot({ plot, position }) {
  const { instants, xsPt, ysPt } = plot
  const placeStyle = useAnimatedStyle(() => {
    const translateX = interpolate(position.get(), instants, xsPt, 'clamp')
    const translateY = interpolate(position.get(), instants, ysPt, 'clamp')
    return { transform: [{ translateX }, { translateY }] }
  })
  const center = { cx: HALO_RADIUS_PT, cy: HALO_RADIUS_PT }

  return (
    <Animated.View testID='arc-sun' style={[styles.sun, placeStyle]}>
      <Svg width={2 * HALO_RADIUS_PT} height={2 * HALO_RADIUS_PT}>
        <Defs>
          <RadialGradient id='sunHalo'>
            <Stop offset={0.3} stopColor={colors.sun} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.sun} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle {...center} r={HALO_RADIUS_PT} fill='url(#sunHalo)' />
        <Circle
          {...center}
          r={SUN_RADIUS_PT}
          fill={colors.sun}
          stroke={colors.white}
          strokeWidth={2}
        />
      </Svg>
    </Animated.View>
  )
}

/** The curve up to the sun: one dash as long as the whole curve, pulled back by what is left. */
function TravelledPath({ plot, position }) {
  const { instants, xsPt, ysPt, lengthsPt } = plot
  const totalPt = lengthsPt[lengthsPt.length - 1]
  const dashProps = useAnimatedProps(() => ({
    strokeDashoffset: totalPt - interpolate(position.get(), instants, lengthsPt, 'clamp'),
  }))
  return (
    <AnimatedPath
      d={pathThrough(xsPt, ysPt)}
      fill='none'
      stroke='url(#arcTravelled)'
      strokeWidth={2.5}
      strokeDasharray={[totalPt, totalPt]}
      animatedProps={dashProps}
    />
  )
}

/** Draws a plot from utils/sun/ArcPlot.js, with the sun at the shared instant `position`. */
export default function SunArcCurve({ plot, position, widthPt, heightPt }) {
  const { xsPt, ysPt, horizonYPt } = plot
  return (
    <>
      <Svg width={widthPt} height={heightPt}>
        <Defs>
          <LinearGradient id='arcSky' x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.sun} stopOpacity={0.22} />
            <Stop offset={1} stopColor={colors.sun} stopOpacity={0.02} />
          </LinearGradient>
          <LinearGradient
            id='arcTravelled'
            gradientUnits='userSpaceOnUse'
            x1={0}
            y1={0}
            x2={0}
            y2={heightPt}
          >
            <Stop offset={0.2} stopColor={colors.sun} />
            <Stop offset={0.7} stopColor={colors.sunrise} />
          </LinearGradient>
        </Defs>
        <Path d={skyPathOf(plot)} fill='url(#arcSky)' />
        <Line
          x1={xsPt[0]}
          x2={xsPt[xsPt.length - 1]}
          y1={horizonYPt}
          y2={horizonYPt}
          stroke={colors.outline}
        />
        <Path
          d={pathThrough(xsPt, ysPt)}
          fill='none'
          stroke={colors.muted}
          strokeDasharray={[3, 4]}
        />
        <TravelledPath plot={plot} position={position} />
      </Svg>
      <SunDot plot={plot} position={position} />
    </>
  )
}
