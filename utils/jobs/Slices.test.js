import { runInSlices } from './Slices'

beforeEach(() => jest.useFakeTimers())

/** Each step outlasts a slice. */
function* slowSteps(doneSteps = []) {
  for (const step of [1, 2, 3]) {
    jest.advanceTimersByTime(10)
    doneSteps.push(step)
    yield step
  }
  return 'result'
}

test('a job resolves with what its generator returns', async () => {
  const job = runInSlices(slowSteps())
  await jest.runAllTimersAsync()
  await expect(job).resolves.toBe('result')
})

test('progress is reported after each slice', async () => {
  const onProgress = jest.fn()
  runInSlices(slowSteps(), { onProgress })
  await jest.runAllTimersAsync()
  expect(onProgress.mock.calls).toEqual([[1], [2], [3]])
})

test('a cancelled job stops after the slice that it is in', async () => {
  const doneSteps = []
  const controller = new AbortController()
  const job = runInSlices(slowSteps(doneSteps), { signal: controller.signal })
  controller.abort()
  await Promise.all([expect(job).rejects.toThrow('cancelled'), jest.runAllTimersAsync()])
  expect(doneSteps).toEqual([1])
})

test('a paused job does no work', async () => {
  const doneSteps = []
  runInSlices(slowSteps(doneSteps), { isPaused: () => true })
  await jest.advanceTimersByTimeAsync(1000)
  expect(doneSteps).toEqual([])
})
