import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Tappable from '../controls/Tappable'
import PinLabel from '../map/PinLabel'

/** A saved place on the map: a flag with its name, on a stem whose foot is the point. */
export default function PlacePin({ name, isNamed, onPress }) {
  const { t } = useTranslation('places')
  return (
    <Tappable
      aria-label={t('pin', { name })}
      className='min-h-11 min-w-11 items-center justify-end bg-nearlyClear'
      onPress={onPress}
    >
      <PinLabel icon='bookmark' tone='accent' name={isNamed ? name : null} className='max-w-32' />
      <View className='h-3.5 w-0.5 bg-ink' />
    </Tappable>
  )
}
