import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Remark from '../../components/spot/Remark'
import { useSpot } from '../../state/useSpot'
import { compassPointOf } from '../../utils/geo/Angles'
import { topFloorAt } from '../../utils/spot/Floors'
import CorrectHeightButton from './CorrectHeightButton'

/** Which wall the figures are for. On the top floor, a way on for those who live higher still. */
export default function WallNote() {
  const { t } = useTranslation('spot')
  const { surfaceSpot, spot } = useSpot()

  return (
    <View>
      <Remark icon='compass-outline' tone='accent'>
        {t('level.wall', { direction: t(`facing.${compassPointOf(spot.wall.facingDeg)}`) })}
      </Remark>
      {spot.floor === topFloorAt(surfaceSpot) && (
        <CorrectHeightButton
          caster={surfaceSpot.surface.roof.caster}
          label={t('level.moreFloors')}
        />
      )}
    </View>
  )
}
