import Svg, { Circle, Path } from 'react-native-svg'
import { colors } from '../theme'

/** The sun on its path over the horizon. Ionicons has nothing like it. */
export default function ArcIcon() {
  return (
    <Svg width={24} height={24} viewBox='0 0 24 24'>
      <Path
        d='M1.5 18h21M3.5 18a8.5 11 0 0 1 17 0'
        stroke={colors.white}
        strokeWidth={1.5}
        strokeLinecap='round'
        fill='none'
      />
      <Circle cx={16} cy={8.3} r={3.3} fill={colors.sun} />
    </Svg>
  )
}
