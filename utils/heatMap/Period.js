// A period is the time that a heat map counts sunshine over: `{range, instant, timeZone,
// customRange?}`, where `range` is one of the day's ranges, or 'year'.

import { DAY_STEP_MINUTES, daySteps, openSkyHours, yearSteps } from '../sunHours/SunSteps'
import { instantAt, localPartsOf } from '../time/LocalDay'
import { MINUTE_MS } from '../time/Minutes'

const STEP_MS = DAY_STEP_MINUTES * MINUTE_MS

/**
 * The one instant that stands for all the viewed times that give a range the same sun steps, so
 * that scrubbing outdates a heat map only when it would change it.
 */
export function periodInstantOf(range, instant, { dayStart, dayEnd, timeZone }) {
  if (range === 'year') {
    return instantAt({ year: localPartsOf(dayStart, timeZone).year, month: 1, day: 1 }, timeZone)
  }
  if (range !== 'nowToSunset') return dayStart
  // A step counts for as long as its middle is still to come.
  const stepsPassed = Math.ceil((instant - dayStart) / STEP_MS - 0.5)
  return Math.min(dayStart + stepsPassed * STEP_MS, dayEnd - MINUTE_MS)
}

export function isSamePeriod(a, b) {
  return (
    a.range === b.range &&
    a.instant === b.instant &&
    a.customRange?.fromMinute === b.customRange?.fromMinute &&
    a.customRange?.toMinute === b.customRange?.toMinute
  )
}

export function sunStepsOf(period, point) {
  const request = { ...period, point }
  return period.range === 'year' ? yearSteps(request) : daySteps(request)
}

/** Why a period has no sun to count, 'afterSunset' or 'noDaylight', or null when it has some. */
export function whySunless(period, point) {
  const hasSunIn = (range) => openSkyHours(sunStepsOf({ ...period, range }, point)) > 0
  if (period.range === 'year' || hasSunIn(period.range)) return null
  return period.range === 'nowToSunset' && hasSunIn('fullDay') ? 'afterSunset' : 'noDaylight'
}
