import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Tappable from '../controls/Tappable'
import PinLabel from '../map/PinLabel'

/** A covered area's name, over a dot that marks it. */
export default function AreaPin({ name, onPress }) {
  const { t } = useTranslation('areas')
  return (
    <Tappable
      aria-label={t('goTo', { name })}
      className='min-h-11 items-center justify-end gap-0.5 bg-nearlyClear'
      onPress={onPress}
    >
      <PinLabel icon='sunny' tone='sun' name={name} className='max-w-40' />
      <View className='h-2.5 w-2.5 rounded-full border-2 border-ink bg-sun' />
    </Tappable>
  )
}
