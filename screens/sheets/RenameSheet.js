import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import NameField from '../../components/places/NameField'
import { tidyName } from '../../utils/places/Names'
import Sheet from './Sheet'

/**
 * A name field over Delete and Save. `onSave` gets the tidied name, and a `question` takes the
 * place of the buttons. Other props go to the field.
 */
export default function RenameSheet({ title, name, question, onSave, onDelete, ...fieldProps }) {
  const { t } = useTranslation()
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name } })
  const submit = handleSubmit((typed) => onSave(tidyName(typed.name)))

  const buttons = (
    <View className='flex-row gap-2'>
      <Button
        kind='secondary'
        icon='trash-outline'
        label={t('delete')}
        isCompact
        className='flex-1'
        onPress={onDelete}
      />
      <Button
        label={t('save')}
        isBusy={formState.isSubmitting}
        isCompact
        className='flex-1'
        onPress={submit}
      />
    </View>
  )

  return (
    <Sheet
      icon='create-outline'
      title={title}
      hasUnsavedText={formState.isDirty}
      footer={question || buttons}
    >
      <NameField control={control} onSubmitEditing={submit} {...fieldProps} />
    </Sheet>
  )
}
