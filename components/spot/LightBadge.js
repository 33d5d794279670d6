import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FLOATING_CLASSES } from '../controls/FloatingPanel'
import Icon from '../controls/Icon'
import Tappable from '../controls/Tappable'
import Typography from '../controls/Typography'

const LOOKS = {
  sun: { icon: 'sunny', tone: 'sun' },
  shade: { icon: 'contrast', tone: 'shade' },
  down: { icon: 'moon', tone: 'soft' },
  unknown: { icon: 'sunny-outline', tone: 'white' },
}

function Angle({ label, value }) {
  return (
    <View className='flex-row gap-1'>
      <Typography variant='caption' tone='muted' isCompact>
        {label}
      </Typography>
      <Typography variant='caption' isCompact className='font-bold'>
        {value}
      </Typography>
    </View>
  )
}

/** The floating badge: sun or shade and what comes next, over where the sun stands. */
export default function LightBadge({ state, title, next, bearing, elevation, onPress }) {
  const { t } = useTranslation('spot')
  const { icon, tone } = LOOKS[state]
  const angles = [`${t('bearing')} ${bearing}`, `${t('elevation')} ${elevation}`]

  return (
    <Tappable
      aria-label={[title, next, ...angles].filter(Boolean).join(', ')}
      accessibilityHint={t('opensReport')}
      pressedScale={0.97}
      className={`min-h-11 max-w-80 flex-1 flex-row items-center py-1 pl-3 pr-1.5 ${FLOATING_CLASSES}`}
      onPress={onPress}
    >
      <View className='flex-1'>
        <View className='flex-row flex-wrap items-center gap-x-1.5'>
          <Icon name={icon} sizePt={14} tone={tone} />
          <Typography variant='strong' tone={tone} isCompact>
            {title}
          </Typography>
          {next && (
            <Typography variant='body' tone='soft' isCompact>
              {next}
            </Typography>
          )}
        </View>
        <View className='flex-row flex-wrap gap-x-2'>
          <Angle label={t('bearing')} value={bearing} />
          <Angle label={t('elevation')} value={elevation} />
        </View>
      </View>
      <Icon name='chevron-forward' sizePt={14} tone='muted' />
    </Tappable>
  )
}
