import Icon from './Icon'
import ListRow from './ListRow'

/** A row that leads to another page. */
export default function LinkRow({ title, detail, ...rowProps }) {
  return (
    <ListRow
      title={title}
      detail={detail}
      aria-label={title}
      accessibilityHint={detail}
      {...rowProps}
    >
      <Icon name='chevron-forward' sizePt={18} tone='muted' />
    </ListRow>
  )
}
