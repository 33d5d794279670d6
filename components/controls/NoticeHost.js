import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import FlashMessage, { hideMessage } from 'react-native-flash-message'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Button from './Button'
import DiscButton from './DiscButton'
import Icon from './Icon'
import Typography from './Typography'

// Below a page's header or the map's readouts, so that a search field stays in reach.
const TOP_GAP_PT = 60
const BOTTOM_GAP_PT = 12

function NoticeCard({ message: { message, description, type, onUndo }, position }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isError = type === 'danger'
  const gap =
    position === 'top'
      ? { marginTop: insets.top + TOP_GAP_PT }
      : { marginBottom: insets.bottom + BOTTOM_GAP_PT }

  function undo() {
    hideMessage()
    onUndo()
  }

  return (
    <View
      role='alert'
      style={gap}
      className={`mx-3 flex-row items-center rounded-2xl border bg-dock py-1 pl-3 pr-1 ${isError ? 'border-error' : 'border-outline'}`}
    >
      {isError && <Icon name='alert-circle' tone='error' />}
      <View className='flex-1 gap-0.5 py-2 pl-2'>
        <Typography variant='strong' isCompact>
          {message}
        </Typography>
        {description && (
          <Typography variant='body' tone='soft' isCompact>
            {description}
          </Typography>
        )}
      </View>
      {onUndo && <Button kind='link' label={t('undo')} isCompact onPress={undo} />}
      <DiscButton icon='close' tone='soft' label={t('dismiss')} onPress={() => hideMessage()} />
    </View>
  )
}

/** Shows flash messages, above screens and sheets. */
export default function NoticeHost() {
  // When animated, the library drops a message that arrives while the one before is leaving.
  return <FlashMessage MessageComponent={NoticeCard} animated={false} />
}
