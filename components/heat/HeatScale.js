import { LinearGradient } from 'expo-linear-gradient'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { toPercent } from '../controls/Percent'
import Typography from '../controls/Typography'
import { heatRamp } from '../theme'

const LEFT = { x: 0, y: 0 }
const RIGHT = { x: 1, y: 0 }
const RAMP_STYLE = { height: 8, borderRadius: 4 }

/** The heat map's colours between two labels, with a mark at `markedShare` (0 to 1) if given. */
export default function HeatScale({ leastText, mostText, markedShare }) {
  const { t } = useTranslation('heat')
  return (
    <View
      accessible
      role='img'
      aria-label={t('scale', { most: mostText })}
      className='flex-row items-center gap-2'
    >
      <Typography variant='caption' isCompact>
        {leastText}
      </Typography>
      <View className='flex-1 justify-center'>
        <LinearGradient colors={heatRamp} start={LEFT} end={RIGHT} style={RAMP_STYLE} />
        {markedShare !== undefined && (
          <View
            className='absolute -ml-[3px] h-4 w-1.5 rounded-full border border-ink bg-white'
            style={{ left: toPercent(Math.min(1, markedShare)) }}
          />
        )}
      </View>
      <Typography variant='caption' isCompact>
        {mostText}
      </Typography>
    </View>
  )
}
