import Tappable from '../controls/Tappable'
import Typography from '../controls/Typography'

/** A named day over its date. Two fit in a row. */
export default function DateShortcut({ name, date, isChosen, onPress }) {
  return (
    <Tappable
      aria-label={`${name}, ${date}`}
      aria-selected={isChosen}
      className={`min-h-11 grow basis-2/5 justify-center gap-0.5 rounded-xl px-3 py-2 ${isChosen ? 'bg-filled' : 'bg-page'}`}
      onPress={onPress}
    >
      <Typography variant='strong'>{name}</Typography>
      <Typography variant='body' tone={isChosen ? 'white' : 'muted'}>
        {date}
      </Typography>
    </Tappable>
  )
}
