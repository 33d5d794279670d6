import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import TextField from '../../components/controls/TextField'
import Typography from '../../components/controls/Typography'
import { useFormat } from '../../state/useFormat'
import { MAX_HEIGHT_M } from '../../utils/units/TypedHeight'
import HeightField from './HeightField'

const MAX_LABEL_LENGTH = 60

/** Height and label side by side. The height's note runs under both, so that it takes one line. */
export default function StructureForm({ control }) {
  const { t } = useTranslation('draw')
  const max = useFormat().length(MAX_HEIGHT_M)
  const error = useFormState({ control }).errors.height

  return (
    <View className='gap-0.5 px-3'>
      <View className='flex-row gap-2'>
        <View className='w-28'>
          <HeightField control={control} isCompact />
        </View>
        <View className='flex-1'>
          <TextField
            control={control}
            name='label'
            label={t('label')}
            maxLength={MAX_LABEL_LENGTH}
            returnKeyType='done'
            isCompact
          />
        </View>
      </View>
      <Typography variant='caption' tone={error ? 'error' : 'muted'} isCompact>
        {error?.message ?? t('height.range', { max })}
      </Typography>
    </View>
  )
}
