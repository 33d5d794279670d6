import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import DiscButton from '../controls/DiscButton'
import Typography from '../controls/Typography'

/** Steps from floor 1 to `topFloor`. `label` names the floor and its height. */
export default function FloorStepper({ floor, topFloor, label, onChange }) {
  const { t } = useTranslation('spot')
  return (
    <View className='flex-row items-center gap-2 rounded-full bg-page'>
      <DiscButton
        icon='remove'
        surface='control'
        label={t('level.lower')}
        disabled={floor <= 1}
        onPress={() => onChange(floor - 1)}
      />
      <Typography variant='heading' aria-live='polite' className='flex-1 text-center'>
        {label}
      </Typography>
      <DiscButton
        icon='add'
        surface='control'
        label={t('level.higher')}
        disabled={floor >= topFloor}
        onPress={() => onChange(floor + 1)}
      />
    </View>
  )
}
