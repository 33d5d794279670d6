import { act, renderHook } from '@testing-library/react-native'
import { withDecay } from 'react-native-reanimated'
import { HOUR_MS, MINUTE_MS } from '../utils/time/Minutes'
import { GestureActivityProvider, useGestureActivity } from './useGestureActivity'
import { useScrubber } from './useScrubber'

const NOON = Date.parse('2027-06-21T12:00Z')
const FRAME_MS = 17

const runFor = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs))

async function renderScrubber() {
  jest.useFakeTimers()
  const onScrub = jest.fn()
  const { result, rerender } = renderHook(
    (instant) => ({ ...useScrubber(instant, onScrub), activity: useGestureActivity() }),
    { wrapper: GestureActivityProvider, initialProps: NOON }
  )
  await runFor(FRAME_MS)
  return { ...result.current, onScrub, setInstant: rerender }
}

/** Holds back what worklets send to the JS thread, which Jest delivers as microtasks. */
async function whileJsIsBusy(work) {
  const waiting = []
  const queue = jest.spyOn(global, 'queueMicrotask').mockImplementation((job) => waiting.push(job))
  await work()
  queue.mockRestore()
  act(() => waiting.forEach((job) => job()))
}

async function dragMinuteByMinute({ position, hold }, minuteCount) {
  hold()
  for (let minute = 0; minute <= minuteCount; minute += 1) {
    position.set(NOON + minute * MINUTE_MS)
    await runFor(FRAME_MS)
  }
}

const minutesHeard = (onScrub) =>
  onScrub.mock.calls.map(([instant]) => (instant - NOON) / MINUTE_MS)

test('each minute is reported while the finger is still down', async () => {
  const { scrubber, onScrub } = await renderScrubber()
  await dragMinuteByMinute(scrubber, 3)
  expect(minutesHeard(onScrub)).toEqual([0, 1, 2, 3])
})

test('a busy JS thread hears only the latest minute', async () => {
  const { scrubber, onScrub } = await renderScrubber()
  await whileJsIsBusy(() => dragMinuteByMinute(scrubber, 30))
  expect(minutesHeard(onScrub)).toEqual([30])
})

test('nothing is reported after momentum is interrupted', async () => {
  const { scrubber, interrupt, onScrub } = await renderScrubber()
  scrubber.hold()
  scrubber.position.set(withDecay({ velocity: 500, velocityFactor: MINUTE_MS }, scrubber.release))
  await runFor(5 * FRAME_MS)
  const heardBefore = minutesHeard(onScrub)
  interrupt()
  await runFor(2000)
  expect(heardBefore).not.toEqual([])
  expect(minutesHeard(onScrub)).toEqual(heardBefore)
})

test('the position follows a new instant without reporting the minutes on the way', async () => {
  const { scrubber, onScrub, setInstant } = await renderScrubber()
  setInstant(NOON + HOUR_MS)
  await runFor(1000)
  expect(scrubber.position.get()).toBe(NOON + HOUR_MS)
  expect(onScrub).not.toHaveBeenCalled()
})

test('a late instant from React does not pull the position from under the finger', async () => {
  const { scrubber, setInstant } = await renderScrubber()
  await dragMinuteByMinute(scrubber, 5)
  setInstant(NOON + MINUTE_MS)
  await runFor(1000)
  expect(scrubber.position.get()).toBe(NOON + 5 * MINUTE_MS)
})

test('long jobs are asked to wait for as long as the position is held', async () => {
  const { scrubber, activity } = await renderScrubber()
  scrubber.hold()
  await runFor(FRAME_MS)
  expect(activity.isActive()).toBe(true)

  scrubber.release()
  await runFor(FRAME_MS)
  expect(activity.isActive()).toBe(false)
})
