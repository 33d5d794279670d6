import Svg, { G, Path } from 'react-native-svg'
import { colors } from '../theme'

const SIZE_PT = 28

/** A needle whose red end points north on a map that faces `headingDeg`. */
export default function CompassNeedle({ headingDeg }) {
  return (
    <Svg width={SIZE_PT} height={SIZE_PT} viewBox='-14 -14 28 28'>
      <G transform={`rotate(${-headingDeg})`}>
        <Path d='M0 -13 L5 0 L-5 0 Z' fill={colors.sunset} />
        <Path d='M0 13 L5 0 L-5 0 Z' fill={colors.white} />
      </G>
    </Svg>
  )
}
