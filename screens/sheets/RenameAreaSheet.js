import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import NameField from '../../components/places/NameField'
import DiscardQuestion from '../../components/sheets/DiscardQuestion'
import { showError } from '../../state/Notices'
import { useAreaActions } from '../../state/useAreas'
import { useSheet } from '../../state/useSheet'
import { tidyName } from '../../utils/places/Names'
import Sheet from './Sheet'

/** Renames an added area, or deletes it. Deleting asks first, as it can't be undone. */
export default function RenameAreaSheet({ area }) {
  const { t } = useTranslation('areas')
  const { rename, remove } = useAreaActions()
  const { closeSheet } = useSheet()
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: area.name } })
  const [isAsking, setIsAsking] = useState(false)

  const save = handleSubmit(({ name }) =>
    rename(area.id, tidyName(name)).then(closeSheet, () => showError(t('edit.renameFailed')))
  )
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
  const actions = (
    <View className='flex-row gap-2'>
      <Button
        kind='secondary'
        icon='trash-outline'
        label={t('common:delete')}
        className='flex-1'
        onPress={() => setIsAsking(true)}
      />
      <Button
        label={t('common:save')}
        isBusy={formState.isSubmitting}
        className='flex-1'
        onPress={save}
      />
    </View>
  )

  return (
    <Sheet
      icon='create-outline'
      title={t('edit.title')}
      hasUnsavedText={formState.isDirty}
      footer={isAsking ? question : actions}
    >
      <NameField control={control} autoFocus={false} onSubmitEditing={save} />
    </Sheet>
  )
}
