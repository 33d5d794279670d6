import { clock } from '../services/clock'

/** A running clock that can be set. It starts at `instant`, or at the device's time. */
export function createFakeClock(instant = Date.now()) {
  const listeners = new Set()
  let offsetMs = instant - Date.now()

  return {
    now: () => Date.now() + offsetMs,
    subscribe(onJump) {
      const stopWatchingDevice = clock.subscribe(onJump)
      listeners.add(onJump)
      return () => {
        stopWatchingDevice()
        listeners.delete(onJump)
      }
    },
    set(newInstant) {
      offsetMs = newInstant - Date.now()
      listeners.forEach((onJump) => onJump())
    },
  }
}
