import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { CLOCK_MINUTES, moveEnd, nearestEndTo, NOTCH_MINUTES } from '../../utils/heatMap/TimeRange'
import Adjustable from '../controls/Adjustable'
import { toPercent } from '../controls/Percent'
import Typography from '../controls/Typography'
import { bandColors } from '../theme'

const ENDS = ['fromMinute', 'toMinute']
// Half a handle, so that one at either end of the day stays inside the control.
const INSET_PT = 12
// A drag must start sideways: up and down scrolls the sheet.
const SIDEWAYS_PT = [-3, 3]

const percentOf = (minutes) => toPercent(minutes / CLOCK_MINUTES)
const stretchStyle = (from, to) => ({ left: percentOf(from), width: percentOf(to - from) })

/** One end's time, which a screen reader adjusts a notch at a time. */
function EndReadout({ label, text, onStep }) {
  return (
    <Adjustable
      label={label}
      valueText={text}
      step={NOTCH_MINUTES}
      onStep={onStep}
      className='min-h-11 flex-row items-center gap-2'
    >
      <Typography variant='body' tone='muted'>
        {label}
      </Typography>
      <Typography variant='readout'>{text}</Typography>
    </Adjustable>
  )
}

/** The day's night, twilight and daylight, dimmed outside the range, with a handle at each end. */
function Track({ bands, range }) {
  return (
    <View pointerEvents='none' className='h-11 justify-center'>
      <View className='h-3 overflow-hidden rounded-full'>
        {bands.map(({ band, fromMinute }) => (
          <View
            key={fromMinute}
            className='absolute h-full'
            style={{
              ...stretchStyle(fromMinute, CLOCK_MINUTES),
              backgroundColor: bandColors[band],
            }}
          />
        ))}
        <View
          className='absolute h-full bg-control opacity-70'
          style={stretchStyle(0, range.fromMinute)}
        />
        <View
          className='absolute h-full bg-control opacity-70'
          style={stretchStyle(range.toMinute, CLOCK_MINUTES)}
        />
      </View>
      {ENDS.map((end) => (
        <View
          key={end}
          className='absolute -ml-3 h-6 w-6 rounded-full border-2 border-card bg-white'
          style={{ left: percentOf(range[end]) }}
        />
      ))}
    </View>
  )
}

/**
 * Chooses two times of day. A touch moves the nearer one, and `onChange` is called on release.
 * `bands` are the day's elevation bands in order, each `{band, fromMinute}`.
 */
export default function TimeRangeSlider({ range, bands, formatMinute, onChange }) {
  const { t } = useTranslation('heat')
  const [widthPt, setWidthPt] = useState(0)
  const [draggedRange, setDraggedRange] = useState(null)
  const shownRange = draggedRange ?? range

  const minuteAt = (x) => ((x - INSET_PT) / (widthPt - 2 * INSET_PT)) * CLOCK_MINUTES
  function rangeAt({ x, translationX = 0 }) {
    const heldEnd = nearestEndTo(minuteAt(x - translationX), range)
    return moveEnd(range, heldEnd, minuteAt(x))
  }
  const putDown = (touch, isSuccess) => isSuccess && onChange(rangeAt(touch))

  const tap = Gesture.Tap().runOnJS(true).onEnd(putDown)
  const drag = Gesture.Pan()
    .withTestId('timeRange')
    .runOnJS(true)
    .activeOffsetX(SIDEWAYS_PT)
    .onUpdate((touch) => setDraggedRange(rangeAt(touch)))
    .onEnd(putDown)
    .onFinalize(() => setDraggedRange(null))

  return (
    <View>
      <View className='flex-row flex-wrap justify-between gap-x-4 px-3'>
        {ENDS.map((end) => (
          <EndReadout
            key={end}
            label={t(`ends.${end}`)}
            text={formatMinute(shownRange[end])}
            onStep={(stepMinutes) => onChange(moveEnd(range, end, range[end] + stepMinutes))}
          />
        ))}
      </View>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          style={{ paddingHorizontal: INSET_PT }}
          onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
        >
          <Track bands={bands} range={shownRange} />
        </View>
      </GestureDetector>
    </View>
  )
}
