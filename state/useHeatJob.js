import { useEffect, useEffectEvent, useState } from 'react'
import { heatMapInSteps } from '../utils/heatMap/HeatMap'
import { runInSlices } from '../utils/jobs/Slices'
import { useGestureActivity } from './useGestureActivity'

// Rendering the bar after every slice would take a good part of the job's own time.
const PROGRESS_NOTCHES = 25

/**
 * Makes the heat map of `request`, and starts again when that changes; null stops it. The work
 * gives way to gestures. Returns the share that is done, from 0 to 1.
 */
export function useHeatJob(request, { onEarly, onDone, onFail }) {
  const { isActive } = useGestureActivity()
  const [share, setShare] = useState(0)
  const reportEarly = useEffectEvent(onEarly)
  const reportDone = useEffectEvent(onDone)
  const reportFailure = useEffectEvent(onFail)

  useEffect(() => {
    if (!request) return undefined
    const job = new AbortController()
    const { signal } = job
    let early = null

    function onProgress(progress) {
      if (!progress) return
      setShare(Math.floor(progress.share * PROGRESS_NOTCHES) / PROGRESS_NOTCHES)
      if (progress.early !== early) reportEarly(progress.early)
      early = progress.early
    }

    runInSlices(heatMapInSteps(request), { onProgress, signal, isPaused: isActive }).then(
      (heatMap) => !signal.aborted && reportDone(heatMap),
      () => !signal.aborted && reportFailure()
    )
    return () => {
      job.abort()
      setShare(0)
    }
  }, [request, isActive])

  return share
}
