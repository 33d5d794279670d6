import { LinearGradient } from 'expo-linear-gradient'
import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import ProLock from '../controls/ProLock'
import { colors, timelineGloss } from '../theme'
import HourLabels from './HourLabels'
import TimelineBands from './TimelineBands'
import { BANDS_HEIGHT_PT, LABELS_TOP_PT, STRIP_HEIGHT_PT, STRIP_TOP_PT } from './TimelineLayout'
import TimelineRow from './TimelineRow'

const EDGE_FADE = {
  colors: [colors.dock, colors.dockClear, colors.dockClear, colors.dock],
  locations: [0, 0.08, 0.92, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
}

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
      <View className='h-2.5 w-2.5 rounded-full border border-dock bg-accent' />
      <View className='w-0.5 flex-1 bg-accent' />
    </TimelineRow>
  )
}

/** What the timeline shows. It scrolls on the UI thread, and React redraws it for a new day. */
function TimelineTrack({ days, point, now, position, areOtherDaysLocked, Strip }) {
  const { width } = useWindowDimensions()
  const [dayBefore, viewedDay, dayAfter] = days

  return (
    <View aria-hidden className='pointer-events-none flex-1 overflow-hidden'>
      <TimelineBands days={days} point={point} position={position} widthPt={width} />
      <LinearGradient colors={timelineGloss} style={styles.gloss} />
      {areOtherDaysLocked &&
        [dayBefore, dayAfter].map((day) => (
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
      <PresentMark now={now} position={position} />
      <LinearGradient {...EDGE_FADE} style={StyleSheet.absoluteFill} />
      <View
        className='absolute w-1.5 self-center rounded-full border border-dock bg-white'
        style={styles.needle}
      />
    </View>
  )
}

export default memo(TimelineTrack)

const styles = StyleSheet.create({
  bands: { height: BANDS_HEIGHT_PT },
  gloss: { position: 'absolute', width: '100%', height: BANDS_HEIGHT_PT },
  mark: { height: BANDS_HEIGHT_PT, alignItems: 'center' },
  strip: { top: STRIP_TOP_PT, height: STRIP_HEIGHT_PT },
  needle: { top: -1, height: LABELS_TOP_PT + 1 },
})
