import { ActivityIndicator } from 'react-native'
import { colors } from '../theme'
import Icon from './Icon'
import ProLock, { useProHint } from './ProLock'
import Tappable from './Tappable'
import Typography from './Typography'
import { useHalfWidthClasses } from './useIsCramped'

const KINDS = {
  primary: { surfaceClass: 'bg-filled', tone: 'white' },
  secondary: { surfaceClass: 'bg-control', tone: 'white' },
  danger: { surfaceClass: 'bg-danger', tone: 'white' },
  link: { surfaceClass: '', tone: 'accent' },
  quiet: { surfaceClass: '', tone: 'soft' },
}

/**
 * A labelled button. While `isBusy` it shows a spinner and takes no press. With `isHalf` it shares
 * a line of a wrapping row with one other, as long as the text size allows.
 */
export default function Button({
  label,
  icon,
  kind = 'primary',
  isBusy = false,
  isLocked = false,
  isCompact = false,
  isHalf = false,
  disabled = false,
  className = '',
  ...tappableProps
}) {
  const { surfaceClass, tone } = KINDS[kind]
  const halfClasses = useHalfWidthClasses()
  const hint = useProHint(isLocked)
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={hint}
      disabled={disabled || isBusy}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-xl px-3 py-2 ${surfaceClass} ${isHalf ? halfClasses : ''} ${className}`}
      {...tappableProps}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} sizePt={18} tone={tone} />}
      <Typography variant='strong' tone={tone} isCompact={isCompact} className='shrink text-center'>
        {label}
      </Typography>
      {isLocked && <ProLock />}
    </Tappable>
  )
}
