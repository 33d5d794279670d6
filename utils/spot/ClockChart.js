// Days laid out by the wall clock, so that bars of different dates line up under one hour axis.

import { localPartsOf } from '../time/LocalDay'
import { MINUTES_PER_HOUR } from '../time/Minutes'
import { lastMinuteOf } from './SpotDay'

const WHOLE_DAY = [{ fromHour: 0, toHour: 24 }]
const TICK_STEPS_HOURS = [1, 2, 3, 4, 6]
// More labels would touch on a small phone.
const MAX_TICK_COUNT = 5

/** A traced day's spells of sun and shade as `{state, fromHour, toHour}`, in fractions of hours. */
export function clockSpellsOf(day, timeZone) {
  const minuteOf = (instant) => localPartsOf(instant, timeZone).minuteOfDay
  return day.spells
    .filter((spell) => spell.state !== 'down')
    .map((spell) => ({
      state: spell.state,
      fromHour: minuteOf(spell.start) / MINUTES_PER_HOUR,
      toHour: (minuteOf(lastMinuteOf(spell)) + 1) / MINUTES_PER_HOUR,
    }))
}

/** The whole hours that hold these spells: `{tickHours, shareAt(hour)}`, a share being 0 to 1. */
export function hourAxisFor(clockSpells) {
  const shown = clockSpells.length > 0 ? clockSpells : WHOLE_DAY
  const firstHour = Math.floor(Math.min(...shown.map(({ fromHour }) => fromHour)))
  const lastHour = Math.ceil(Math.max(...shown.map(({ toHour }) => toHour)))
  const spanHours = lastHour - firstHour
  const stepHours = TICK_STEPS_HOURS.find((step) => spanHours / step < MAX_TICK_COUNT)

  const tickHours = []
  for (let hour = firstHour + 1; hour < lastHour; hour++) {
    if (hour % stepHours === 0) tickHours.push(hour)
  }
  return { tickHours, shareAt: (hour) => (hour - firstHour) / spanHours }
}
