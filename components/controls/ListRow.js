import { View } from 'react-native'
import IconDisc from './IconDisc'
import Tappable from './Tappable'
import Typography from './Typography'
import { useIsCramped } from './useIsCramped'

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3'
// A row is wide: the usual dip would move its ends by ten points.
const ROW_PRESSED_SCALE = 0.98

/** A row of a list or a card: icon, title over detail, then its children. A button if `onPress`. */
export default function ListRow({ icon, iconTone, title, detail, onPress, children, ...rowProps }) {
  const isCramped = useIsCramped()
  const content = (
    <>
      {icon && !isCramped && <IconDisc name={icon} tone={iconTone} />}
      <View className='flex-1 gap-0.5'>
        <Typography variant='strong'>{title}</Typography>
        {Boolean(detail) && (
          <Typography variant='body' tone='muted'>
            {detail}
          </Typography>
        )}
      </View>
      {children}
    </>
  )

  if (!onPress) {
    return (
      <View className={ROW_CLASSES} {...rowProps}>
        {content}
      </View>
    )
  }
  return (
    <Tappable
      className={ROW_CLASSES}
      pressedScale={ROW_PRESSED_SCALE}
      onPress={onPress}
      {...rowProps}
    >
      {content}
    </Tappable>
  )
}
