import { useCallback, useEffect, useState } from 'react'
import { floorToMinute, MINUTE_MS } from '../utils/time/Minutes'
import { useServices } from './useServices'

/** The present, as the start of its minute. */
export function useCurrentMinute() {
  const { clock } = useServices()
  // An object, so that every reading restarts the timer, also one within the same minute.
  const [reading, setReading] = useState(() => ({ now: clock.now() }))
  const readClock = useCallback(() => setReading({ now: clock.now() }), [clock])

  useEffect(() => {
    const timer = setTimeout(readClock, MINUTE_MS - (reading.now % MINUTE_MS))
    return () => clearTimeout(timer)
  }, [reading, readClock])

  // Timers stand still in the background, so the clock reports each return from it.
  useEffect(() => clock.subscribe(readClock), [clock, readClock])

  return floorToMinute(reading.now)
}
