import { memo } from 'react'
import { timelinePtBetween } from '../../utils/time/TimelineDays'
import Typography from '../controls/Typography'
import { LABELS_TOP_PT } from './TimelineLayout'
import TimelineRow from './TimelineRow'

// Wide enough for a date, which stands in for the day's first hour.
const LABEL_WIDTH_PT = 96
const ROW_STYLE = { top: LABELS_TOP_PT, bottom: 0 }

/** One day's labels, each centred on its hour. */
function HourLabels({ day, position }) {
  const { dayStart, dayEnd, fullHours } = day
  return (
    <TimelineRow start={dayStart} end={dayEnd} position={position} style={ROW_STYLE}>
      {fullHours.map(({ instant, label }) => (
        <Typography
          key={instant}
          isCompact
          selectable={false}
          variant='caption'
          tone={instant === dayStart ? 'white' : 'muted'}
          className='absolute text-center'
          style={{
            left: timelinePtBetween(dayStart, instant) - LABEL_WIDTH_PT / 2,
            width: LABEL_WIDTH_PT,
          }}
        >
          {label}
        </Typography>
      ))}
    </TimelineRow>
  )
}

export default memo(HourLabels)
