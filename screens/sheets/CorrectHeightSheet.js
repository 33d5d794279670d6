import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '../../components/controls/Button'
import Typography from '../../components/controls/Typography'
import { useFormat } from '../../state/useFormat'
import { useSettings } from '../../state/useSettings'
import { useSheet } from '../../state/useSheet'
import { useStructures } from '../../state/useStructures'
import { STOREY_HEIGHT_M } from '../../utils/area/Heights'
import { parseHeight, toTypedHeight } from '../../utils/units/TypedHeight'
import HeightField from '../draw/HeightField'
import Sheet from './Sheet'

/** Gives a mapped building another height. `correction` is `{vertices, heightM, correctsCasterId}`. */
export default function CorrectHeightSheet({ correction }) {
  const { t, i18n } = useTranslation('spot')
  const format = useFormat()
  const { units } = useSettings()
  const { closeSheet } = useSheet()
  const { save } = useStructures()
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { height: toTypedHeight(correction.heightM, units, i18n.language) },
  })

  const submit = handleSubmit(async ({ height }) => {
    const isSaved = await save({ ...correction, heightM: parseHeight(height, units).heightM })
    if (isSaved) closeSheet()
  })

  return (
    <Sheet
      icon='create-outline'
      title={t('correction.title')}
      hasUnsavedText={formState.isDirty}
      footer={<Button label={t('common:save')} isBusy={formState.isSubmitting} onPress={submit} />}
    >
      <HeightField control={control} autoFocus onSubmitEditing={submit} />
      <Typography variant='body' tone='soft'>
        {t('correction.help', { storey: format.length(STOREY_HEIGHT_M, 1) })}
      </Typography>
    </Sheet>
  )
}
