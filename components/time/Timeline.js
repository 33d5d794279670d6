import { LinearGradient } from 'expo-linear-gradient'
import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import ProLock from '../controls/ProLock'
import { colors, timelineGloss } from '../theme'
import HourLabels from './HourLabels'
import ScrubArea from './ScrubArea'
import TimelineBands from './TimelineBands'
import { BANDS_HEIGHT_PT, LABELS_TOP_PT, STRIP_HEIGHT_PT, STRIP_TOP_PT } from './TimelineLayout'
import TimelineRow from './TimelineRow'
import { useTimelineDrag } from './useTimelineDrag'

// Cut off sharply by the screen's edge, 15:00 would read as 5:00.
const LABEL_FADE = {
  colors: [colors.dock, colors.dockClear, colors.dockClear, colors.dock],
  locations: [0.02, 0.14, 0.86, 0.98],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
}

const styles = StyleSheet.create({
  bands: { height: BANDS_HEIGHT_PT },
  gloss: { position: 'absolute', width: '100%', height: BANDS_HEIGHT_PT },
  labelFade: { position: 'absolute', width: '100%', top: LABELS_TOP_PT, bottom: 0 },
  mark: { top: 1, alignItems: 'center' },
  strip: { top: STRIP_TOP_PT, height: STRIP_HEIGHT_PT },
  needle: { top: -1, height: LABELS_TOP_PT + 1 },
})

function LockedDay({ day, position }) {
  return (
    <TimelineRow start={day.dayStart} end={day.dayEnd} position={position} style={styles.bands}>
      <View className='flex-1 flex-row items-center justify-between bg-backdrop px-3'>
        <ProLock />
        <ProLock />
      </View>
    </TimelineRow>
  )
}

function PresentMark({ now, position }) {
  return (
    <TimelineRow start={now} position={position} style={styles.mark}>
      <View className='h-3 w-3 rounded-full border border-dock bg-accent' />
    </TimelineRow>
  )
}

/**
 * The ruler of time that slides under a fixed needle. It scrolls on the UI thread, and React
 * redraws it only for another day or place.
 * @param {object} props
 * @param {object[]} props.days the viewed day between its neighbours, with labelled `fullHours`
 * @param {object | null} props.onlyDay the day that a drag may not leave, if any
 * @param {Function} props.Strip a component to draw under the viewed day's bands
 */
function Timeline({ days, point, now, scrubber, onlyDay, onPassLimit, Strip }) {
  const { width } = useWindowDimensions()
  const drag = useTimelineDrag({ scrubber, onlyDay, onPassLimit })
  const { position } = scrubber
  const [dayBefore, viewedDay, dayAfter] = days
  const lockedDays = onlyDay ? [dayBefore, dayAfter] : []

  return (
    <ScrubArea gesture={drag} scrubber={scrubber} className='h-12 overflow-hidden'>
      <TimelineBands days={days} point={point} position={position} widthPt={width} />
      <LinearGradient colors={timelineGloss} style={styles.gloss} />
      {lockedDays.map((day) => (
        <LockedDay key={day.dayStart} day={day} position={position} />
      ))}
      <TimelineRow
        key={viewedDay.dayStart}
        start={viewedDay.dayStart}
        end={viewedDay.dayEnd}
        position={position}
        style={styles.strip}
      >
        <Strip />
      </TimelineRow>
      {days.map((day) => (
        <HourLabels key={day.dayStart} day={day} position={position} />
      ))}
      <LinearGradient {...LABEL_FADE} style={styles.labelFade} />
      <View
        className='absolute w-1.5 self-center rounded-full border border-dock bg-white'
        style={styles.needle}
      />
      <PresentMark now={now} position={position} />
    </ScrubArea>
  )
}

export default memo(Timeline)
