import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Tappable from '../../components/controls/Tappable'
import Typography from '../../components/controls/Typography'
import { useIsLive, useTimeActions } from '../../state/useViewedTime'

/** Filled when there is a present to go back to, and quiet while the map follows the clock. */
export default function NowButton() {
  const { t } = useTranslation('time')
  const isLive = useIsLive()
  const { goToNow } = useTimeActions()
  return (
    <Tappable
      aria-label={t('now')}
      aria-selected={isLive}
      className='min-h-11 justify-center'
      onPress={goToNow}
    >
      <View
        className={`h-8 min-w-16 items-center justify-center rounded-xl px-2.5 ${isLive ? 'bg-accentTint' : 'bg-filled'}`}
      >
        <Typography isCompact variant='strong' tone={isLive ? 'accent' : 'white'}>
          {t('nowShort')}
        </Typography>
      </View>
    </Tappable>
  )
}
