import { View } from 'react-native'
import Icon from './Icon'
import ProLock, { useProHint } from './ProLock'
import Tappable from './Tappable'
import Typography from './Typography'

/** An icon over its name, sharing a row of the dock equally with its neighbours. */
export default function ToolButton({ icon, label, isLocked = false, ...tappableProps }) {
  const hint = useProHint(isLocked)
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={hint}
      className='h-12 min-w-11 grow items-center justify-center gap-0.5'
      {...tappableProps}
    >
      <View>
        <Icon name={icon} />
        {isLocked && <ProLock className='absolute -right-3 -top-0.5' />}
      </View>
      <Typography variant='caption' tone='soft' isCompact numberOfLines={1}>
        {label}
      </Typography>
    </Tappable>
  )
}
