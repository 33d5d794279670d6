import { useEffect, useState } from 'react'
import { runInSlices } from '../utils/jobs/Slices'
import { useGestureActivity } from './useGestureActivity'

/**
 * Runs the job that `createSteps()` gives, in slices, and again whenever that function changes.
 * The result is null until the latest one has finished.
 */
export function useJobResult(createSteps) {
  const { isActive } = useGestureActivity()
  const [finished, setFinished] = useState(null)

  useEffect(() => {
    const job = new AbortController()
    runInSlices(createSteps(), { signal: job.signal, isPaused: isActive }).then(
      (result) => setFinished({ createSteps, result }),
      (error) => {
        if (!job.signal.aborted) throw error
      }
    )
    return () => job.abort()
  }, [createSteps, isActive])

  return finished?.createSteps === createSteps ? finished.result : null
}
