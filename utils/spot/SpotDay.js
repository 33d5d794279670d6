// A spot's day, minute by minute. Each minute is judged at its start, the instant at which the map
// draws it.

import { sunSampleAt } from '../sun/SunSample'
import { MINUTE_MS, MINUTES_PER_HOUR } from '../time/Minutes'

/** The sun at each minute of a day given as `{dayStart, dayEnd}`. */
export function sunPathOf({ dayStart, dayEnd }, point) {
  const path = []
  for (let instant = dayStart; instant < dayEnd; instant += MINUTE_MS) {
    path.push(sunSampleAt(instant, point))
  }
  return path
}

/**
 * @returns `{spells, sunMinutes, daylightMinutes, sunsByBlocker}`. The spells, `{state, start, end}`,
 *   fill the day in order. The last is a Map from each caster to the suns that it hides.
 */
export function traceDay(spot, sunPath) {
  const day = { spells: [], sunMinutes: 0, daylightMinutes: 0, sunsByBlocker: new Map() }
  let spell = null
  for (const sun of sunPath) {
    const { state, blocker } = spot.lightUnder(sun)
    if (state !== spell?.state) {
      spell = { state, start: sun.instant, end: sun.instant }
      day.spells.push(spell)
    }
    spell.end += MINUTE_MS
    if (state !== 'down') day.daylightMinutes += 1
    if (state === 'sun') day.sunMinutes += 1
    if (blocker) {
      if (!day.sunsByBlocker.has(blocker)) day.sunsByBlocker.set(blocker, [])
      day.sunsByBlocker.get(blocker).push(sun)
    }
  }
  return day
}

export function sunHoursOf(day) {
  return day.sunMinutes / MINUTES_PER_HOUR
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
