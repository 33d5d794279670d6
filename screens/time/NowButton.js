import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Tappable from '../../components/controls/Tappable'
import Typography from '../../components/controls/Typography'
import { useTimeActions, useViewedTime } from '../../state/useViewedTime'

const NowPill = memo(function NowPill({ isLive, onPress }) {
  const { t } = useTranslation('time')
  return (
    <Tappable
      aria-label={t('now')}
      aria-selected={isLive}
      className='min-h-11 justify-center'
      onPress={onPress}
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
})

/** Filled when there is a present to go back to, and quiet while the map follows the clock. */
export default function NowButton() {
  return <NowPill isLive={useViewedTime().isLive} onPress={useTimeActions().goToNow} />
}
