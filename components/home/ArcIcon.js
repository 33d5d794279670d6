import Svg, { Circle, Path } from 'react-native-svg'
import { colors } from '../theme'

/** The sun on its path across the sky. Ionicons has nothing like it. */
export default function ArcIcon() {
  return (
    <Svg width={26} height={26} viewBox='0 0 24 24'>
      <Path
        d='M2 18a10 11 0 0 1 20 0'
        stroke={colors.white}
        strokeWidth={1.8}
        strokeDasharray='0.5 3.1'
        strokeLinecap='round'
        fill='none'
      />
      <Circle cx={7.5} cy={8.5} r={3.8} fill={colors.sun} />
    </Svg>
  )
}
