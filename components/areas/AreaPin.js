import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import FloatingPanel from '../controls/FloatingPanel'
import Icon from '../controls/Icon'
import Tappable from '../controls/Tappable'
import Typography from '../controls/Typography'

/** A covered area's name, over a dot that marks it. */
export default function AreaPin({ name, onPress }) {
  const { t } = useTranslation('areas')
  return (
    <Tappable
      aria-label={t('goTo', { name })}
      className='min-h-11 items-center justify-end gap-0.5'
      onPress={onPress}
    >
      <FloatingPanel className='max-w-40 flex-row items-center gap-1 px-2 py-1'>
        <Icon name='sunny' sizePt={13} tone='sun' />
        <Typography variant='body' isCompact numberOfLines={1} className='shrink font-bold'>
          {name}
        </Typography>
      </FloatingPanel>
      <View className='h-2.5 w-2.5 rounded-full border-2 border-ink bg-sun' />
    </Tappable>
  )
}
