import { Canvas, Group, Points, Rect } from '@shopify/react-native-skia'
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

/** The two ends of each tick that falls within a span. */
function tickEndsIn({ start, end }, day) {
  const firstTick = day.dayStart + Math.ceil((start - day.dayStart) / TICK_STEP_MS) * TICK_STEP_MS
  const ends = []
  for (let instant = firstTick; instant < end; instant += TICK_STEP_MS) {
    const x = timelinePtBetween(day.dayStart, instant)
    const heightPt = TICK_HEIGHTS_PT[tickKindAt(instant, day)]
    ends.push({ x, y: BANDS_HEIGHT_PT }, { x, y: BANDS_HEIGHT_PT - heightPt })
  }
  return ends
}

function Band({ span, day }) {
  const tickEnds = tickEndsIn(span, day)
  return (
    <>
      <Rect
        x={timelinePtBetween(day.dayStart, span.start)}
        y={0}
        width={timelinePtBetween(span.start, span.end)}
        height={BANDS_HEIGHT_PT}
        color={bandColors[span.band]}
        // Smoothed edges would show the dock between two bands.
        antiAlias={false}
      />
      {tickEnds.length > 0 && (
        <Points
          mode='lines'
          points={tickEnds}
          color={TICK_COLORS[span.band]}
          opacity={TICK_OPACITY}
          strokeWidth={1}
        />
      )}
    </>
  )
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
      {spans.map((span) => (
        <Band key={span.start} span={span} day={day} />
      ))}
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
