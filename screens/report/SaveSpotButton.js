import { useTranslation } from 'react-i18next'
import Button from '../../components/controls/Button'
import { useSheet } from '../../state/useSheet'
import { useSpot } from '../../state/useSpot'
import { useViewedDay } from '../../state/useViewedTime'

/** Saves the spot that the report shows, on its floor, as a place. */
export default function SaveSpotButton() {
  const { t } = useTranslation('spot')
  const { openSheet } = useSheet()
  const { point } = useViewedDay()
  const { floor } = useSpot()
  return (
    <Button
      kind='secondary'
      icon='bookmark-outline'
      label={t('savePlace')}
      onPress={() => openSheet('savePlace', { point, floor })}
    />
  )
}
