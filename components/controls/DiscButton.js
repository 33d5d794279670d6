import Icon from './Icon'
import ProLock, { useProHint } from './ProLock'
import Tappable from './Tappable'

const SURFACE_CLASSES = {
  none: '',
  control: 'bg-control',
  filled: 'bg-filled',
  floating: 'border-thin border-hairline bg-floating',
}

/** A round button that shows an icon, or its children. `label` is its name for screen readers. */
export default function DiscButton({
  label,
  icon,
  tone = 'white',
  surface = 'none',
  isLocked = false,
  className = '',
  children,
  ...tappableProps
}) {
  const hint = useProHint(isLocked)
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={hint}
      className={`h-11 w-11 items-center justify-center rounded-full ${SURFACE_CLASSES[surface]} ${className}`}
      {...tappableProps}
    >
      {children ?? <Icon name={icon} tone={tone} />}
      {isLocked && <ProLock className='absolute right-0 top-0' />}
    </Tappable>
  )
}
