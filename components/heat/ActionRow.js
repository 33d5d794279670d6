import { View } from 'react-native'
import Icon from '../controls/Icon'
import ProLock, { useProHint } from '../controls/ProLock'
import Tappable from '../controls/Tappable'
import Typography from '../controls/Typography'

/** A row of the legend that is one button: its children on the left, and what it leads to. */
export default function ActionRow({ action, isLocked = false, onPress, children }) {
  const hint = useProHint(isLocked)
  return (
    <Tappable
      accessibilityHint={hint}
      className='min-h-11 flex-row items-center gap-1'
      onPress={onPress}
    >
      <View className='flex-1'>{children}</View>
      <Typography variant='body' tone='accent' isCompact className='font-bold'>
        {action}
      </Typography>
      {isLocked ? <ProLock /> : <Icon name='chevron-forward' sizePt={14} tone='accent' />}
    </Tappable>
  )
}
