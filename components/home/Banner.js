import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import DiscButton from '../controls/DiscButton'
import FloatingPanel from '../controls/FloatingPanel'
import Icon from '../controls/Icon'
import Tappable from '../controls/Tappable'
import Typography from '../controls/Typography'

/** A dismissible line over the map. With `onPress` it is a button, and `action` says what it does. */
export default function Banner({ icon, tone, message, action, onPress, onDismiss }) {
  const { t } = useTranslation()
  const Body = onPress ? Tappable : View
  return (
    <FloatingPanel className='flex-row items-center' aria-live='polite'>
      <Body className='min-h-11 flex-1 flex-row items-center gap-2 py-1 pl-3' onPress={onPress}>
        <Icon name={icon} sizePt={18} tone={tone} />
        <View className='flex-1'>
          <Typography variant='body' tone={tone} isCompact>
            {message}
          </Typography>
          {action && (
            <Typography variant='caption' tone='soft' isCompact className='underline'>
              {action}
            </Typography>
          )}
        </View>
      </Body>
      <DiscButton label={t('dismiss')} onPress={onDismiss}>
        <Icon name='close' sizePt={18} tone='soft' />
      </DiscButton>
    </FloatingPanel>
  )
}
