// The moment that the map shows. It has several contexts, so that a scrub re-renders only what
// shows the minute.
import { createContext, useContext, useEffect, useMemo, useState } from 'react'
import { daylightOn } from '../utils/sun/Daylight'
import { isWithinDay, localDayOf, moveIntoDay } from '../utils/time/LocalDay'
import { roundToMinute } from '../utils/time/Minutes'
import { useCamera } from './useCamera'
import { useCurrentMinute } from './useCurrentMinute'
import { useEntitlement } from './useEntitlement'
import { useScrubber } from './useScrubber'
import { useViewedZone } from './useViewedZone'
import { useViewState } from './useViewState'

const TimeContext = createContext(null)
const IsLiveContext = createContext(true)
const HasScrubbedContext = createContext(false)
const DayContext = createContext(null)
const ActionsContext = createContext(null)

/** The local day that holds an instant. It is the same object all that day. */
function useLocalDay(instant, timeZone) {
  const { dayStart, dayEnd } = useMemo(() => localDayOf(instant, timeZone), [instant, timeZone])
  return useMemo(() => ({ dayStart, dayEnd }), [dayStart, dayEnd])
}

function restoreInstant({ viewedInstant }, onlyDay) {
  if (!viewedInstant) return null
  const instant = roundToMinute(Date.parse(viewedInstant))
  return onlyDay && !isWithinDay(instant, onlyDay) ? null : instant
}

/** The instant that the user chose, or null while the map follows the clock. */
function useChosenInstant(onlyDay, timeZone) {
  const { initial, remember } = useViewState()
  const [asked, choose] = useState(() => restoreInstant(initial, onlyDay))

  // Corrected while rendering, so that a free user doesn't see another day for even a frame,
  // whether it came by midnight, another zone or the end of a subscription.
  const chosen = asked !== null && onlyDay ? moveIntoDay(asked, onlyDay, timeZone) : asked
  if (chosen !== asked) choose(chosen)

  useEffect(() => {
    const viewedInstant = chosen === null ? undefined : new Date(chosen).toISOString()
    remember({ viewedInstant, timeZone })
  }, [chosen, timeZone, remember])

  return [chosen, choose]
}

function useActions(scrubber, interrupt, choose) {
  return useMemo(
    () => ({
      scrubber,
      setInstant(wanted) {
        interrupt()
        choose(roundToMinute(wanted))
      },
      goToNow() {
        interrupt()
        choose(null)
      },
    }),
    [scrubber, interrupt, choose]
  )
}

export function ViewedTimeProvider({ children }) {
  const { lat, lon } = useCamera().camera
  const point = useMemo(() => ({ lat, lon }), [lat, lon])
  const { timeZone, isZoneApproximate } = useViewedZone(point)

  const now = useCurrentMinute()
  const today = useLocalDay(now, timeZone)
  const onlyDay = useEntitlement().allows('otherDays') ? null : today

  const [chosen, choose] = useChosenInstant(onlyDay, timeZone)
  const instant = chosen ?? now
  const time = useMemo(() => ({ instant, now }), [instant, now])
  const { scrubber, hasScrubbed, interrupt } = useScrubber(instant, choose)
  const actions = useActions(scrubber, interrupt, choose)

  const viewedDay = useLocalDay(instant, timeZone)
  const day = useMemo(
    () => ({
      ...viewedDay,
      point,
      timeZone,
      isZoneApproximate,
      daylight: daylightOn(viewedDay.dayStart, point, timeZone),
      isToday: viewedDay.dayStart === today.dayStart,
      onlyDay,
    }),
    [viewedDay, point, timeZone, isZoneApproximate, today, onlyDay]
  )

  return (
    <ActionsContext value={actions}>
      <DayContext value={day}>
        <IsLiveContext value={chosen === null}>
          <HasScrubbedContext value={hasScrubbed}>
            <TimeContext value={time}>{children}</TimeContext>
          </HasScrubbedContext>
        </IsLiveContext>
      </DayContext>
    </ActionsContext>
  )
}

/** `{instant, now}`, in whole minutes. It changes with every minute of a scrub. */
export const useViewedTime = () => useContext(TimeContext)

/** Whether the map follows the clock. */
export const useIsLive = () => useContext(IsLiveContext)

/** Whether a finger has moved the time since launch. */
export const useHasScrubbed = () => useContext(HasScrubbedContext)

/**
 * `{dayStart, dayEnd, point, timeZone, isZoneApproximate, daylight, isToday, onlyDay}` for the map's
 * centre. `onlyDay` is the one day that the plan allows, or null. A scrub within the day changes none.
 */
export const useViewedDay = () => useContext(DayContext)

/** `{setInstant, goToNow, scrubber}`, which never change. */
export const useTimeActions = () => useContext(ActionsContext)
