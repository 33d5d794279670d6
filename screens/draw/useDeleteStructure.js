import { useTranslation } from 'react-i18next'
import { showUndo } from '../../state/Notices'
import { useDrawing } from '../../state/useDrawing'
import { useStructures } from '../../state/useStructures'

/** `(structure, name)`: deletes a structure, ends any edit of it, and offers it back. */
export function useDeleteStructure() {
  const { t } = useTranslation()
  const { remove, putBack } = useStructures()
  const drawing = useDrawing()

  return async function deleteStructure(structure, name) {
    if (!(await remove(structure.id))) return
    if (drawing.id === structure.id) drawing.discard()
    showUndo(t('deleted', { name }), () => putBack(structure))
  }
}
