import { useTranslation } from 'react-i18next'
import Button from '../../components/controls/Button'
import { useEntitlement } from '../../state/useEntitlement'
import { usePlaces } from '../../state/usePlaces'
import { useAllowedFloor, useSpot } from '../../state/useSpot'

/** Looking at another floor changes nothing: this makes it the saved place's own. */
export default function KeepFloorButton({ place }) {
  const { t } = useTranslation('spot')
  const { places, keepFloor } = usePlaces()
  const { floor } = useSpot()
  const savedFloor = useAllowedFloor(place.floor)
  const isEditable = useEntitlement().allows('morePlaces', { placeCount: places.indexOf(place) })
  if (floor === savedFloor || !isEditable) return null

  return (
    <Button
      kind='secondary'
      icon='bookmark-outline'
      label={t('keepFloor')}
      onPress={() => keepFloor(place.id, floor)}
    />
  )
}
