import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import FloatingPanel from '../controls/FloatingPanel'
import Icon from '../controls/Icon'
import Tappable from '../controls/Tappable'
import Typography from '../controls/Typography'

/** A saved place on the map: a flag with its name, on a stem whose foot is the point. */
export default function PlacePin({ name, isNamed, onPress }) {
  const { t } = useTranslation('places')
  return (
    <Tappable
      aria-label={t('pin', { name })}
      className='min-h-11 min-w-11 items-center justify-end'
      onPress={onPress}
    >
      <FloatingPanel className='max-w-32 flex-row items-center gap-1 px-2 py-1'>
        <Icon name='bookmark' sizePt={13} tone='accent' />
        {isNamed && (
          <Typography variant='body' isCompact numberOfLines={1} className='shrink font-bold'>
            {name}
          </Typography>
        )}
      </FloatingPanel>
      <View className='h-3.5 w-0.5 bg-ink' />
    </Tappable>
  )
}
