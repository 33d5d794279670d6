import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import ProgressBar from '../../components/controls/ProgressBar'
import Typography from '../../components/controls/Typography'
import ActionRow from '../../components/heat/ActionRow'
import { useEntitlement } from '../../state/useEntitlement'
import { OVERLAY_FEATURES, useHeatMap, useHeatProgress } from '../../state/useHeatMap'

function Progress() {
  const { t } = useTranslation('heat')
  const { showShadows } = useHeatMap()
  const share = useHeatProgress()
  return (
    <View className='flex-row items-center gap-2'>
      <View className='flex-1'>
        <ProgressBar label={t('progress')} share={share} />
      </View>
      <Button kind='secondary' label={t('common:cancel')} isCompact onPress={showShadows} />
    </View>
  )
}

/** Why the heat map isn't current and what to do about it, on the map and in the Layers sheet. */
export default function HeatStatus() {
  const { t } = useTranslation('heat')
  const { allows, hasHoursPreview } = useEntitlement()
  const { choice, status, run } = useHeatMap()
  const isLocked = !allows(OVERLAY_FEATURES[choice.overlay])
  const isPreview = hasHoursPreview && !isLocked
  const isStale = status === 'moved' || status === 'outdated'

  if (status === 'computing') return <Progress />

  // A button that spends the preview always says so.
  const label = t(isPreview ? 'usePreview' : 'calculate')
  const button = <Button label={label} isLocked={isLocked} isCompact onPress={run} />
  if (status === 'idle') return button

  const message = (
    <Typography variant='body' tone='sun' isCompact aria-live='polite'>
      {t(`status.${status}`)}
    </Typography>
  )
  if (!isStale) return message
  if (isPreview) {
    return (
      <>
        {message}
        {button}
      </>
    )
  }
  return (
    <ActionRow action={t('update')} isLocked={isLocked} onPress={run}>
      {message}
    </ActionRow>
  )
}
