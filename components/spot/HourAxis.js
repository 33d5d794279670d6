import { View } from 'react-native'
import { toPercent } from '../controls/Percent'
import Typography from '../controls/Typography'

/** The hour labels of one or more SpellBars. Screen readers get the times as text elsewhere. */
export default function HourAxis({ axis, formatHour, className = '' }) {
  return (
    <View aria-hidden className={`h-4 ${className}`}>
      {axis.tickHours.map((hour) => (
        <Typography
          key={hour}
          variant='caption'
          tone='muted'
          isCompact
          className='absolute -ml-6 w-12 text-center'
          style={{ left: toPercent(axis.shareAt(hour)) }}
        >
          {formatHour(hour)}
        </Typography>
      ))}
    </View>
  )
}
