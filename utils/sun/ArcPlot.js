// The day's elevation curve, fitted to a box: time runs left to right, and elevation upwards.
import { HOUR_MS, MINUTE_MS, roundToMinute } from '../time/Minutes'
import { sunSampleAt } from './SunSample'

const SEGMENT_COUNT = 72
/** How far the curve goes on below the horizon, before sunrise and after sunset. */
const TAIL_MS = HOUR_MS

/** Daylight with its tails. It ends inside the day, so that dragging never changes the date. */
function plottedMinutesOf({ dayStart, dayEnd, daylight }) {
  const { sunrise, sunset } = daylight
  return {
    first: Math.max(dayStart, roundToMinute(sunrise ?? dayStart) - TAIL_MS),
    last: Math.min(dayEnd - MINUTE_MS, roundToMinute(sunset ?? dayEnd) + TAIL_MS),
  }
}

function runningLengths(xs, ys) {
  const lengths = [0]
  for (let index = 1; index < xs.length; index += 1) {
    const step = Math.hypot(xs[index] - xs[index - 1], ys[index] - ys[index - 1])
    lengths.push(lengths[index - 1] + step)
  }
  return lengths
}

/**
 * Samples the sun's path on `day` (`{dayStart, dayEnd, daylight}`) into lists of equal length:
 * each sample's instant, its place in the box, and the length of the curve up to it.
 * The horizon is always inside the box, also when the sun never crosses it.
 */
export function plotSunArc(day, point, { leftPt, rightPt, topPt, bottomPt }) {
  const { first, last } = plottedMinutesOf(day)
  const shares = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => index / SEGMENT_COUNT)
  const instants = shares.map((share) => first + share * (last - first))
  const elevationsDeg = instants.map((instant) => sunSampleAt(instant, point).elevationDeg)

  const topDeg = Math.max(0, ...elevationsDeg)
  const bottomDeg = Math.min(0, ...elevationsDeg)
  const yOf = (elevationDeg) =>
    topPt + ((topDeg - elevationDeg) / (topDeg - bottomDeg)) * (bottomPt - topPt)

  const xsPt = shares.map((share) => leftPt + share * (rightPt - leftPt))
  const ysPt = elevationsDeg.map(yOf)
  return { instants, xsPt, ysPt, lengthsPt: runningLengths(xsPt, ysPt), horizonYPt: yOf(0) }
}
