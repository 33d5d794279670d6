import { useTranslation } from 'react-i18next'
import { showUndo } from '../../state/Notices'
import { usePlaces } from '../../state/usePlaces'

/** `(place) → Promise<boolean>`: deletes a place and offers it back. */
export function useDeletePlace() {
  const { t } = useTranslation()
  const { remove, putBack } = usePlaces()

  return async function deletePlace(place) {
    const isDeleted = await remove(place.id)
    if (isDeleted) showUndo(t('deleted', { name: place.name }), () => putBack(place))
    return isDeleted
  }
}
