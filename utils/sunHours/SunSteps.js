// The moments at which sunlight is sampled. Steps are `{stepMinutes, days}`, and each day is a list
// of the suns that are up. A step is judged at its middle, and every range counts its steps from
// the day's start, so that "whole day" and "sunrise to sunset" agree.

import { isSunUp } from '../shadow/ShadowRule'
import { daylightOn } from '../sun/Daylight'
import { sunSampleAt } from '../sun/SunSample'
import { instantAt, localDayOf, localPartsOf } from '../time/LocalDay'
import { DAY_MS, MINUTE_MS, MINUTES_PER_HOUR } from '../time/Minutes'

export const DAY_STEP_MINUTES = 10
export const YEAR_STEP_MINUTES = 20
const YEAR_SAMPLE_DAYS = [1, 15]
// Opposite seasons in pairs, so that the first few days already stand for the whole year.
const YEAR_SAMPLE_MONTHS = [5, 11, 2, 8, 1, 7, 4, 10, 6, 12, 3, 9]

function sunsBetween({ start, end }, dayStart, stepMinutes, point) {
  const stepMs = stepMinutes * MINUTE_MS
  const firstMiddle = dayStart + stepMs / 2
  const skippedSteps = Math.ceil((start - firstMiddle) / stepMs)
  const suns = []
  for (let instant = firstMiddle + skippedSteps * stepMs; instant < end; instant += stepMs) {
    suns.push(sunSampleAt(instant, point))
  }
  return suns.filter(isSunUp)
}

function spanOfRange({ range, customRange, instant, point, timeZone }, { dayStart, dayEnd }) {
  if (range === 'fullDay') return { start: dayStart, end: dayEnd }
  if (range === 'betweenTimes') {
    const date = localPartsOf(instant, timeZone)
    return {
      start: instantAt({ ...date, minuteOfDay: customRange.fromMinute }, timeZone),
      end: instantAt({ ...date, minuteOfDay: customRange.toMinute }, timeZone),
    }
  }
  const { sunrise, sunset } = daylightOn(instant, point, timeZone)
  return { start: range === 'nowToSunset' ? instant : (sunrise ?? dayStart), end: sunset ?? dayEnd }
}

/**
 * The 10-minute steps of a range on the local day that holds `instant`.
 * @param request `{range, customRange, instant, point, timeZone}`. `range` is 'sunriseToSunset',
 *   'nowToSunset', 'fullDay' or 'betweenTimes', which takes `customRange: {fromMinute, toMinute}`.
 */
export function daySteps(request) {
  const day = localDayOf(request.instant, request.timeZone)
  const suns = sunsBetween(spanOfRange(request, day), day.dayStart, DAY_STEP_MINUTES, request.point)
  return { stepMinutes: DAY_STEP_MINUTES, days: [suns] }
}

/** The 20-minute steps of the 1st and 15th of each month, with the `daysInYear` they stand for. */
export function yearSteps({ instant, point, timeZone }) {
  const { year } = localPartsOf(instant, timeZone)
  const days = YEAR_SAMPLE_DAYS.flatMap((day) =>
    YEAR_SAMPLE_MONTHS.map((month) => {
      const { dayStart, dayEnd } = localDayOf(instantAt({ year, month, day }, timeZone), timeZone)
      return sunsBetween({ start: dayStart, end: dayEnd }, dayStart, YEAR_STEP_MINUTES, point)
    })
  )
  const daysInYear = (Date.UTC(year + 1, 0) - Date.UTC(year, 0)) / DAY_MS
  return { stepMinutes: YEAR_STEP_MINUTES, days, daysInYear }
}

export function countSuns(days) {
  return days.reduce((count, suns) => count + suns.length, 0)
}

/** A number of sunlit steps as hours a day, unrounded. */
export function hoursADay(sunlitSteps, { stepMinutes, days }) {
  return (sunlitSteps * stepMinutes) / MINUTES_PER_HOUR / days.length
}

/** The hours a day of a point that nothing shades: 0 when the range holds no daylight. */
export function openSkyHours(steps) {
  return hoursADay(countSuns(steps.days), steps)
}
