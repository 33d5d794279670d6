import FloatingPanel from '../controls/FloatingPanel'
import Icon from '../controls/Icon'
import Typography from '../controls/Typography'

/** The head of a pin on the map: an icon, and a `name` if there is room for one. */
export default function PinLabel({ icon, tone, name, className }) {
  return (
    <FloatingPanel className={`flex-row items-center gap-1 px-2 py-1 ${className}`}>
      <Icon name={icon} sizePt={13} tone={tone} />
      {Boolean(name) && (
        <Typography variant='body' isCompact numberOfLines={1} className='shrink font-bold'>
          {name}
        </Typography>
      )}
    </FloatingPanel>
  )
}
