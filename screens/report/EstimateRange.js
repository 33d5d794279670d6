import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import Remark from '../../components/spot/Remark'
import { useJobResult } from '../../state/useJobResult'
import { useSpot } from '../../state/useSpot'
import { estimateRangeInSteps, hasEstimatedHeight } from '../../utils/spot/Blockers'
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
    <Remark icon='alert-circle-outline' tone='sun'>
      {t('estimates', { lower, higher })}
    </Remark>
  )
}
