// A spot's day, minute by minute. Each minute is judged at its start, the instant at which the map
// draws it.

import { sunSampleAt } from '../sun/SunSample'
import { MINUTE_MS } from '../time/Minutes'

/** The sun at each minute of a day given as `{dayStart, dayEnd}`. */
export function sunPathOf({ dayStart, dayEnd }, point) {
  const path = []
  for (let instant = dayStart; instant < dayEnd; instant += MINUTE_MS) {
    path.push(sunSampleAt(instant, point))
  }
  return path
}

/**
 * @returns `{spells, sunMinutes, minutesByBlocker}`. The spells, `{state, start, end}`, fill the
 *   day in order. The last is a Map from each caster that shades the spot to how long it does.
 */
export function traceDay(spot, sunPath) {
  const spells = []
  const minutesByBlocker = new Map()
  let sunMinutes = 0
  for (const sun of sunPath) {
    const { state, blocker } = spot.lightUnder(sun)
    const last = spells[spells.length - 1]
    if (last?.state === state) last.end += MINUTE_MS
    else spells.push({ state, start: sun.instant, end: sun.instant + MINUTE_MS })
    if (state === 'sun') sunMinutes += 1
    if (blocker) minutesByBlocker.set(blocker, (minutesByBlocker.get(blocker) ?? 0) + 1)
  }
  return { spells, sunMinutes, minutesByBlocker }
}

export function sunnySpellsOf(day) {
  return day.spells.filter((spell) => spell.state === 'sun')
}

/** A spell is named by its first and last minutes, at both of which the badge shows its state. */
export function lastMinuteOf(spell) {
  return spell.end - MINUTE_MS
}

/**
 * What follows an instant of the day: `{kind: 'sunUntil' | 'sunAt', instant}`, or `{kind}` alone
 * for 'sunPastMidnight', 'noMoreSun' and 'noSun'.
 */
export function nextChangeAfter(instant, day) {
  const spell = sunnySpellsOf(day).find(({ end }) => end > instant)
  if (!spell) return { kind: day.sunMinutes > 0 ? 'noMoreSun' : 'noSun' }
  if (spell.start > instant) return { kind: 'sunAt', instant: spell.start }
  if (spell === day.spells[day.spells.length - 1]) return { kind: 'sunPastMidnight' }
  return { kind: 'sunUntil', instant: lastMinuteOf(spell) }
}
