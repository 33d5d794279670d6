import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import NameField from '../../components/places/NameField'
import { useGate } from '../../state/useGate'
import { usePlaces } from '../../state/usePlaces'
import { useSheet } from '../../state/useSheet'
import { tidyName } from '../../utils/places/Names'
import { useDeletePlace } from '../places/useDeletePlace'
import Sheet from './Sheet'

/** Renames or deletes a place. `olderCount` is how many places were saved before it. */
export default function RenamePlaceSheet({ place, olderCount }) {
  const { t } = useTranslation('places')
  const { rename } = usePlaces()
  const { closeSheet } = useSheet()
  const deletePlace = useDeletePlace()
  const gate = useGate()
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: place.name } })

  function closeIfStored(isStored) {
    if (isStored) closeSheet()
  }

  const submit = handleSubmit(({ name }) => {
    const store = () => rename(place.id, tidyName(name)).then(closeIfStored)
    return gate('morePlaces', store, { placeCount: olderCount })
  })

  const buttons = (
    <View className='flex-row gap-2'>
      <Button
        kind='secondary'
        icon='trash-outline'
        label={t('common:delete')}
        className='flex-1'
        onPress={() => deletePlace(place).then(closeIfStored)}
      />
      <Button
        label={t('common:save')}
        isBusy={formState.isSubmitting}
        className='flex-1'
        onPress={submit}
      />
    </View>
  )

  return (
    <Sheet icon='create' title={t('editTitle')} hasUnsavedText={formState.isDirty} footer={buttons}>
      <NameField control={control} selectTextOnFocus onSubmitEditing={submit} />
    </Sheet>
  )
}
