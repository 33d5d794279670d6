import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import ProgressBar from '../../components/controls/ProgressBar'
import Typography from '../../components/controls/Typography'
import { useEntitlement } from '../../state/useEntitlement'
import { OVERLAY_FEATURES, useHeatMap, useHeatProgress } from '../../state/useHeatMap'

/** Whether this is a free user whose preview is still to be had. */
export function useHasPreview() {
  const { isPro, allows } = useEntitlement()
  return !isPro && allows(OVERLAY_FEATURES.hours)
}

function Progress() {
  const { t } = useTranslation('heat')
  const { showShadows } = useHeatMap()
  return (
    <View className='flex-row items-center gap-2'>
      <View className='flex-1'>
        <ProgressBar label={t('progress')} share={useHeatProgress()} />
      </View>
      <Button kind='secondary' label={t('common:cancel')} isCompact onPress={showShadows} />
    </View>
  )
}

function RunButton({ label }) {
  const { t } = useTranslation('heat')
  const { allows } = useEntitlement()
  const { choice, run } = useHeatMap()
  const isLocked = !allows(OVERLAY_FEATURES[choice.overlay])
  return (
    <Button
      kind={isLocked ? 'secondary' : 'primary'}
      label={useHasPreview() && !isLocked ? t('usePreview') : label}
      isLocked={isLocked}
      isCompact
      className='max-w-full grow'
      onPress={run}
    />
  )
}

/** Why the heat map isn't current and what to do about it, on the map and in the Layers sheet. */
export default function HeatStatus() {
  const { t } = useTranslation('heat')
  const { status, staleness } = useHeatMap()

  if (status === 'computing') return <Progress />
  if (status === 'idle') return <RunButton label={t('calculate')} />
  return (
    <View className='flex-row flex-wrap items-center gap-x-3 gap-y-1'>
      <Typography variant='body' tone='sun' isCompact role='alert' className='shrink grow'>
        {t(`status.${status}`)}
      </Typography>
      {status === staleness && <RunButton label={t('update')} />}
    </View>
  )
}
