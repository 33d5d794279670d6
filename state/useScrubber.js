// Joins the viewed time, which React holds, to the finger that moves it on the UI thread.
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'
import { DAY_MS, roundToMinute } from '../utils/time/Minutes'
import { useGestureActivity } from './useGestureActivity'

const GLIDE_MS = 280

function glideTo(instant, position, isHeld) {
  'worklet'
  if (isHeld.get()) return
  // The timeline draws one day to either side, so a longer glide would cross a blank.
  const isNear = Math.abs(instant - position.get()) < DAY_MS
  const glide = { duration: GLIDE_MS, easing: Easing.out(Easing.cubic) }
  position.set(isNear ? withTiming(instant, glide) : instant)
}

/** The worklets with which a gesture takes the position over and hands it back. */
function useGrip({ position, isHeld, onHold, onRelease }) {
  return useMemo(() => {
    function hold() {
      'worklet'
      cancelAnimation(position)
      isHeld.set(true)
      scheduleOnRN(onHold)
    }
    function release() {
      'worklet'
      if (!isHeld.get()) return
      isHeld.set(false)
      scheduleOnRN(onRelease, roundToMinute(position.get()))
    }
    /** Stops momentum, but lets a glide arrive. */
    function brake() {
      'worklet'
      if (isHeld.get()) cancelAnimation(position)
    }
    return { position, hold, release, brake }
  }, [position, isHeld, onHold, onRelease])
}

/**
 * Reports each new minute of a held position. At most one report waits for the JS thread, and it
 * reads the position when it runs, so a busy thread skips minutes instead of replaying them.
 */
function useMinuteReports(position, isHeld, onMinute) {
  const isReportWaiting = useSharedValue(false)
  const reportedMinute = useSharedValue(null)

  const report = useCallback(() => {
    isReportWaiting.set(false)
    onMinute(roundToMinute(position.get()))
  }, [isReportWaiting, onMinute, position])

  useAnimatedReaction(
    () => ({
      minute: isHeld.get() ? roundToMinute(position.get()) : null,
      mustWait: isReportWaiting.get(),
    }),
    ({ minute, mustWait }) => {
      if (mustWait || minute === reportedMinute.get()) return
      reportedMinute.set(minute)
      if (minute === null) return
      isReportWaiting.set(true)
      scheduleOnRN(report)
    }
  )
}

/**
 * `scrubber.position` is the viewed instant as a shared value. It follows `instant`, except
 * between the worklets `scrubber.hold()` and `scrubber.release()`, when a gesture moves it and
 * `onScrub` gets each new minute. `interrupt()` stops a gesture's momentum.
 */
export function useScrubber(instant, onScrub) {
  const activity = useGestureActivity()
  const position = useSharedValue(instant)
  const isHeld = useSharedValue(false)
  const [isScrubbing, setIsScrubbing] = useState(false)
  const [hasScrubbed, setHasScrubbed] = useState(false)
  // Reports that were on their way when a scrub was interrupted must not undo the interruption.
  const isInterrupted = useRef(false)

  const onMinute = useCallback(
    (minute) => {
      if (!isInterrupted.current) onScrub(minute)
    },
    [onScrub]
  )
  useMinuteReports(position, isHeld, onMinute)

  const onHold = useCallback(() => {
    isInterrupted.current = false
    setIsScrubbing(true)
    setHasScrubbed(true)
    activity.begin()
  }, [activity])

  const onRelease = useCallback(
    (minute) => {
      onMinute(minute)
      setIsScrubbing(false)
      activity.end()
    },
    [activity, onMinute]
  )

  useEffect(() => {
    if (!isScrubbing) scheduleOnUI(glideTo, instant, position, isHeld)
  }, [instant, isScrubbing, position, isHeld])

  const scrubber = useGrip({ position, isHeld, onHold, onRelease })
  const interrupt = useCallback(() => {
    isInterrupted.current = true
    scheduleOnUI(scrubber.brake)
  }, [scrubber])

  return { scrubber, hasScrubbed, interrupt }
}
