import Tappable from '../controls/Tappable'
import Typography from '../controls/Typography'
import { useHalfWidthClasses } from '../controls/useIsCramped'

/** A named day over its date. Two fit in a row. */
export default function DateShortcut({ name, date, isChosen, onPress }) {
  const halfClasses = useHalfWidthClasses()
  return (
    <Tappable
      aria-label={`${name}, ${date}`}
      aria-selected={isChosen}
      className={`min-h-11 justify-center gap-0.5 rounded-xl px-3 py-2 ${halfClasses} ${isChosen ? 'bg-filled' : 'bg-page'}`}
      onPress={onPress}
    >
      <Typography variant='strong'>{name}</Typography>
      <Typography variant='body' tone={isChosen ? 'white' : 'muted'}>
        {date}
      </Typography>
    </Tappable>
  )
}
