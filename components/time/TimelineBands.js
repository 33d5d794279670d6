import { Canvas, Group, Rect } from '@shopify/react-native-skia'
import { memo, useMemo } from 'react'
import { useDerivedValue } from 'react-native-reanimated'
import { bandSpansBetween } from '../../utils/sun/BandSpans'
import { MINUTE_MS } from '../../utils/time/Minutes'
import { timelinePtBetween } from '../../utils/time/TimelineDays'
import { bandColors, colors } from '../theme'
import { BANDS_HEIGHT_PT } from './TimelineLayout'

const TICK_STEP_MS = 15 * MINUTE_MS
const TICK_HEIGHTS_PT = { day: BANDS_HEIGHT_PT, hour: 11, quarter: 5 }
const TICK_OPACITY = 0.4
const TICK_COLORS = {
  night: colors.white,
  civilTwilight: colors.white,
  golden: colors.ink,
  day: colors.ink,
}

function tickKindAt(instant, { dayStart, fullHours }) {
  if (instant === dayStart) return 'day'
  return fullHours.some((fullHour) => fullHour.instant === instant) ? 'hour' : 'quarter'
}

function ticksOf(day, spans) {
  const ticks = []
  for (let instant = day.dayStart; instant < day.dayEnd; instant += TICK_STEP_MS) {
    ticks.push({
      xPt: timelinePtBetween(day.dayStart, instant),
      heightPt: TICK_HEIGHTS_PT[tickKindAt(instant, day)],
      color: TICK_COLORS[spans.find((span) => instant < span.end).band],
    })
  }
  return ticks
}

/** Each day is drawn from its own start, since Skia's numbers are too coarse for an instant. */
function DayBands({ day, point, position, needleXPt }) {
  const { dayStart, dayEnd } = day
  const spans = useMemo(() => bandSpansBetween(dayStart, dayEnd, point), [dayStart, dayEnd, point])
  const transform = useDerivedValue(() => [
    { translateX: needleXPt + timelinePtBetween(position.get(), dayStart) },
  ])

  return (
    <Group transform={transform}>
      {spans.map(({ band, start, end }) => (
        <Rect
          key={start}
          x={timelinePtBetween(dayStart, start)}
          width={timelinePtBetween(start, end)}
          height={BANDS_HEIGHT_PT}
          color={bandColors[band]}
          // Smoothed edges would show the dock between two bands.
          antiAlias={false}
        />
      ))}
      <Group opacity={TICK_OPACITY}>
        {ticksOf(day, spans).map(({ xPt, heightPt, color }) => (
          <Rect
            key={xPt}
            x={xPt - 0.5}
            y={BANDS_HEIGHT_PT - heightPt}
            width={1}
            height={heightPt}
            color={color}
          />
        ))}
      </Group>
    </Group>
  )
}

/** Each minute in the colour of the sun's elevation, under a ruler of quarter hours. */
function TimelineBands({ days, point, position, widthPt }) {
  return (
    <Canvas
      testID='timeline-bands'
      pointerEvents='none'
      style={{ width: widthPt, height: BANDS_HEIGHT_PT }}
    >
      {days.map((day) => (
        <DayBands
          key={day.dayStart}
          day={day}
          point={point}
          position={position}
          needleXPt={widthPt / 2}
        />
      ))}
    </Canvas>
  )
}

export default memo(TimelineBands)
