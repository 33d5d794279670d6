import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import Typography from '../../components/controls/Typography'
import { useEntitlement } from '../../state/useEntitlement'
import { useHeatMap } from '../../state/useHeatMap'
import { useSheet } from '../../state/useSheet'
import HeatStatus from './HeatStatus'

/** The foot of the Layers sheet while a heat map is chosen: how its run stands, and the way on. */
export default function HeatFooter() {
  const { t } = useTranslation('heat')
  const { status } = useHeatMap()
  const { closeSheet } = useSheet()
  const { hasHoursPreview } = useEntitlement()

  if (status === 'current') return <Button label={t('seeMap')} onPress={closeSheet} />
  return (
    <View className='min-h-11 justify-center gap-2'>
      {hasHoursPreview && status === 'idle' && (
        <Typography variant='body' tone='soft' isCompact>
          {t('previewNote')}
        </Typography>
      )}
      <HeatStatus />
    </View>
  )
}
