import { useTranslation } from 'react-i18next'
import { useGate } from '../../state/useGate'
import { usePlaces } from '../../state/usePlaces'
import { useSheet } from '../../state/useSheet'
import { useDeletePlace } from '../places/useDeletePlace'
import RenameSheet from './RenameSheet'

/** Renames or deletes a place. `olderCount` is how many places were saved before it. */
export default function RenamePlaceSheet({ place, olderCount }) {
  const { t } = useTranslation('places')
  const { rename } = usePlaces()
  const { closeSheet } = useSheet()
  const deletePlace = useDeletePlace()
  const gate = useGate()

  function closeIfStored(isStored) {
    if (isStored) closeSheet()
  }

  function save(name) {
    const store = () => rename(place.id, name).then(closeIfStored)
    return gate('morePlaces', store, { placeCount: olderCount })
  }

  return (
    <RenameSheet
      title={t('editTitle')}
      name={place.name}
      selectTextOnFocus
      onSave={save}
      onDelete={() => deletePlace(place).then(closeIfStored)}
    />
  )
}
