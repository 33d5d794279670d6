// Long work is written as a generator that yields its progress often. Running it in short slices
// leaves the JavaScript thread free for touches in between.

// Half a frame at 60 frames a second.
const SLICE_MS = 8
const PAUSE_CHECK_MS = 50

const wait = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs))

/** Runs a generator in one go and returns its result. */
export function runToEnd(steps) {
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value
}

/**
 * Runs a generator in slices and resolves with its result.
 * @param {Generator} steps
 * @param {object} [options]
 * @param {Function} [options.onProgress] gets the last yielded value after each slice
 * @param {AbortSignal} [options.signal] stops the work; the promise then rejects with an AbortError
 * @param {Function} [options.isPaused] holds the work back for as long as it returns true
 */
export async function runInSlices(steps, { onProgress, signal, isPaused } = {}) {
  while (!signal?.aborted) {
    if (isPaused?.()) {
      await wait(PAUSE_CHECK_MS)
      continue
    }
    const sliceEndMs = performance.now() + SLICE_MS
    let step = steps.next()
    while (!step.done && performance.now() < sliceEndMs) step = steps.next()
    if (step.done) return step.value
    onProgress?.(step.value)
    await wait(0)
  }
  throw Object.assign(new Error('The work was cancelled'), { name: 'AbortError' })
}
