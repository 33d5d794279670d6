import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Typography from '../../components/controls/Typography'
import { useAreas } from '../../state/useAreas'
import { useCamera } from '../../state/useCamera'
import { bboxesOverlap } from '../../utils/geo/Bbox'
import { bboxAround } from '../../utils/geo/Distance'
import { useCoveredPt } from '../map/useCoveredPt'

/** Says whose buildings and trees are on screen, and warns where the ground is steep. */
export default function DataCredit() {
  const { t } = useTranslation('areas')
  const { areas } = useAreas()
  const { camera, viewRadiusM, isZoomedOut } = useCamera()
  const coveredPt = useCoveredPt()
  if (isZoomedOut) return null

  const view = bboxAround(camera, viewRadiusM)
  const areasInView = areas.filter(({ bbox }) => bboxesOverlap(view, bbox))
  const credits = new Set(areasInView.map(({ credit }) => credit).filter(Boolean))
  if (credits.size === 0) return null
  const isSteep = areasInView.some((area) => area.isSteep)

  return (
    // The left of this strip stays clear for Google's logo.
    <View
      pointerEvents='none'
      className='absolute left-24 right-3 h-9 items-end justify-center'
      style={{ bottom: coveredPt }}
    >
      <View className='max-w-full items-end rounded-md bg-floating px-1.5 py-0.5'>
        {isSteep && (
          <Typography variant='caption' tone='sun' isCompact numberOfLines={1}>
            {t('hillsNote')}
          </Typography>
        )}
        <Typography
          variant='caption'
          tone='soft'
          isCompact
          numberOfLines={isSteep ? 1 : 2}
          className='text-right'
        >
          {[...credits].join(' · ')}
        </Typography>
      </View>
    </View>
  )
}
