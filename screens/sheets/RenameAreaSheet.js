import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import DiscardQuestion from '../../components/sheets/DiscardQuestion'
import { showError } from '../../state/Notices'
import { useAreaActions } from '../../state/useAreas'
import { useSheet } from '../../state/useSheet'
import RenameSheet from './RenameSheet'

/** Renames an added area, or deletes it. Deleting asks first, as it can't be undone. */
export default function RenameAreaSheet({ area }) {
  const { t } = useTranslation('areas')
  const { rename, remove } = useAreaActions()
  const { closeSheet } = useSheet()
  const [isAsking, setIsAsking] = useState(false)

  const save = (name) =>
    rename(area.id, name).then(closeSheet, () => showError(t('edit.renameFailed')))
  const deleteArea = () => remove(area.id).then(closeSheet, () => showError(t('edit.deleteFailed')))

  const question = (
    <DiscardQuestion
      question={t('edit.deleteQuestion')}
      keepLabel={t('edit.keep')}
      discardLabel={t('common:delete')}
      onKeep={() => setIsAsking(false)}
      onDiscard={deleteArea}
    />
  )

  return (
    <RenameSheet
      title={t('edit.title')}
      name={area.name}
      question={isAsking && question}
      autoFocus={false}
      onSave={save}
      onDelete={() => setIsAsking(true)}
    />
  )
}
