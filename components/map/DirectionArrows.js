import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { toDegrees } from '../../utils/geo/Angles'
import Typography from '../controls/Typography'
import { colors, mapColors } from '../theme'

export const CROSSHAIR_RADIUS_PT = 8
const SIZE_PT = 220
const LABEL_BOX = { width: 120, height: 40 }
// A dark rim keeps a line readable on roofs, shadows and photos alike.
const RIM_PT = 2
const HEAD_SPREAD = 0.4
// Without its border, the label would melt into the yellow of a heat map.
const SUN_LABEL_CLASSES = 'border border-ink bg-sun'

const LOOKS = {
  sun: { color: colors.sun, widthPt: 3.5, headPt: 11, tone: 'ink', labelClass: SUN_LABEL_CLASSES },
  sunrise: { color: colors.sunrise, widthPt: 2, headPt: 8, labelClass: 'bg-floating' },
  sunset: { color: colors.sunset, widthPt: 2, headPt: 8, labelClass: 'bg-floating' },
}

// The parts take plain numbers and are memoised, so that a scrub redraws only the sun's.
const Arrow = memo(function Arrow({ kind, x, y }) {
  const { color, widthPt, headPt } = LOOKS[kind]
  const lengthPt = Math.hypot(x, y) - widthPt
  const neckPt = lengthPt - headPt
  const barbPt = headPt * HEAD_SPREAD
  const shaft = `M${CROSSHAIR_RADIUS_PT} 0 H${neckPt}`
  const path = `${shaft} M${lengthPt} 0 L${neckPt} ${-barbPt} V${barbPt} Z`
  return (
    <G
      transform={`rotate(${toDegrees(Math.atan2(y, x)).toFixed(2)})`}
      strokeLinecap='round'
      strokeLinejoin='round'
    >
      <Path d={path} fill='none' stroke={mapColors.rim} strokeWidth={widthPt + RIM_PT} />
      <Path d={path} fill={color} stroke={color} strokeWidth={widthPt} />
    </G>
  )
})

const ArrowLabel = memo(function ArrowLabel({ kind, direction, x, y }) {
  const { t } = useTranslation('map')
  const name = t(`arrow.${kind}`)
  const { tone, labelClass } = LOOKS[kind]
  const transform = [{ translateX: x }, { translateY: y }]
  return (
    <View className='absolute items-center justify-center' style={[LABEL_BOX, { transform }]}>
      <View className={`rounded-full px-2 py-0.5 ${labelClass}`}>
        <Typography
          variant='caption'
          tone={tone}
          isCompact
          aria-label={t('arrowTowards', { name, direction })}
          className='font-bold'
        >
          {name}
        </Typography>
      </View>
    </View>
  )
})

/** An open ring, so that the sun or shade at the very centre shows through. */
const Crosshair = memo(function Crosshair() {
  return (
    <G fill='none'>
      <Circle r={CROSSHAIR_RADIUS_PT} stroke={colors.white} strokeWidth={5} />
      <Circle r={CROSSHAIR_RADIUS_PT} stroke={colors.ink} strokeWidth={2.5} />
      <Circle r={1.5} fill={colors.ink} />
    </G>
  )
})

/** The crosshair in the middle of its parent, with arrows from `layOutArrows` and their labels. */
export default function DirectionArrows({ arrows, hasLabels }) {
  return (
    <View pointerEvents='none' className='absolute inset-0 items-center justify-center'>
      <Svg
        width={SIZE_PT}
        height={SIZE_PT}
        viewBox={`${-SIZE_PT / 2} ${-SIZE_PT / 2} ${SIZE_PT} ${SIZE_PT}`}
      >
        {[...arrows].reverse().map(({ kind, tip }) => (
          <Arrow key={kind} kind={kind} {...tip} />
        ))}
        <Crosshair />
      </Svg>
      {hasLabels &&
        arrows.map(({ kind, direction, labelCenter }) => (
          <ArrowLabel key={kind} kind={kind} direction={direction} {...labelCenter} />
        ))}
    </View>
  )
}
