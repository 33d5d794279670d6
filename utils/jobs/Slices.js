// Long work is written as a job: a generator that yields often, perhaps with its progress. Running
// it in short slices leaves the JavaScript thread free for touches in between.

// Half a frame at 60 frames a second.
const SLICE_MS = 8
const PAUSE_CHECK_MS = 50

const wait = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs))

/** Resolves once the touches and frames that are waiting have been handled. */
export const letTouchesIn = () => wait(0)

/** Runs a job in one go and returns its result. */
export function runToEnd(job) {
  let step = job.next()
  while (!step.done) step = job.next()
  return step.value
}

/**
 * Runs a job in slices and resolves with its result.
 * @param {Generator} job
 * @param {object} [options]
 * @param {Function} [options.onProgress] gets the last yielded value after each slice
 * @param {AbortSignal} [options.signal] stops the work; the promise then rejects with an AbortError
 * @param {Function} [options.isPaused] holds the work back for as long as it returns true
 */
export async function runInSlices(job, { onProgress, signal, isPaused } = {}) {
  while (!signal?.aborted) {
    if (isPaused?.()) {
      await wait(PAUSE_CHECK_MS)
      continue
    }
    const sliceEndMs = performance.now() + SLICE_MS
    let step = job.next()
    while (!step.done && performance.now() < sliceEndMs) step = job.next()
    if (step.done) return step.value
    onProgress?.(step.value)
    await letTouchesIn()
  }
  throw Object.assign(new Error('The work was cancelled'), { name: 'AbortError' })
}
