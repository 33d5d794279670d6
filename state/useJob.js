import { useEffect, useEffectEvent, useState } from 'react'
import { useErrorBoundary } from 'react-error-boundary'
import { runInSlices } from '../utils/jobs/Slices'
import { useGestureActivity } from './useGestureActivity'

// Rendering a progress bar after every slice would take a good part of a job's own time.
const PROGRESS_NOTCHES = 25

/**
 * Runs the generator that `createSteps()` gives, in slices that wait while a gesture is active.
 * It starts again when that function changes, and null stops it. `onDone` gets the result and the
 * function that made it. `onCleanUp` is called as a run is replaced or stopped.
 */
export function useJob(createSteps, { onProgress, onDone, onFail, onCleanUp }) {
  const { isActive } = useGestureActivity()
  const reportProgress = useEffectEvent((progress) => onProgress?.(progress))
  const reportDone = useEffectEvent(onDone)
  const reportFailure = useEffectEvent(onFail)
  const cleanUp = useEffectEvent(() => onCleanUp?.())

  useEffect(() => {
    if (!createSteps) return
    const job = new AbortController()
    const { signal } = job
    const options = { signal, isPaused: isActive, onProgress: (step) => reportProgress(step) }
    runInSlices(createSteps(), options).then(
      (result) => !signal.aborted && reportDone(result, createSteps),
      (error) => !signal.aborted && reportFailure(error)
    )
    return () => {
      job.abort()
      cleanUp()
    }
  }, [createSteps, isActive])
}

/** A job's result, which is null until its latest run has finished. A failure is a crash. */
export function useJobResult(createSteps) {
  const { showBoundary } = useErrorBoundary()
  const [finished, setFinished] = useState(null)
  useJob(createSteps, {
    onDone: (result, madeBy) => setFinished({ result, madeBy }),
    onFail: showBoundary,
  })
  return finished?.madeBy === createSteps ? finished.result : null
}

/** `[share, setShare]` for a progress bar, from 0 to 1. It renders only at each whole notch. */
export function useProgress() {
  const [notchCount, setNotchCount] = useState(0)
  const setShare = (share) => setNotchCount(Math.floor(share * PROGRESS_NOTCHES))
  return [notchCount / PROGRESS_NOTCHES, setShare]
}
