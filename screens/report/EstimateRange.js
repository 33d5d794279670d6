import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Typography from '../../components/controls/Typography'
import Remark from '../../components/spot/Remark'
import { useJobResult } from '../../state/useJob'
import { useSpot } from '../../state/useSpot'
import { estimateRangeInSteps, hasEstimatedHeight } from '../../utils/spot/Estimates'
import { useSpotWords } from './useSpotWords'

/** Says so when the total rests on estimated heights, with the total for a storey less and more. */
export default function EstimateRange() {
  const { t } = useTranslation('spot')
  const words = useSpotWords()
  const { spot, sunPath, blockers } = useSpot()
  const range = useJobResult(
    useCallback(() => estimateRangeInSteps(spot, sunPath), [spot, sunPath])
  )

  const lower = range ? words.sunHours(range.lower) : t('pending')
  const higher = range ? words.sunHours(range.higher) : t('pending')
  const namesAnEstimate = blockers.some(({ caster }) => hasEstimatedHeight(caster))
  if (lower === higher && !namesAnEstimate) return null

  return (
    <View className='gap-1 rounded-2xl bg-sunTint px-2 py-3'>
      <Remark icon='alert-circle-outline' tone='sun'>
        {t('estimates.warning')}
      </Remark>
      {Object.entries({ lower, higher }).map(([name, hours]) => (
        <View key={name} accessible className='flex-row items-center gap-2 pl-7 pr-1'>
          <Typography variant='body' tone='soft' className='flex-1'>
            {t(`estimates.${name}`)}
          </Typography>
          <Typography variant='strong' testID={`total-if-${name}`}>
            {hours}
          </Typography>
        </View>
      ))}
    </View>
  )
}
