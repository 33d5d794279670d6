import { useCallback, useRef } from 'react'
import { heatMapInSteps } from '../utils/heatMap/HeatMap'
import { useJob, useProgress } from './useJob'

/**
 * Makes the heat map of `request`, and starts again when that changes; null stops it. `onEarly`
 * gets each rough picture on the way. Returns the share that is done, from 0 to 1.
 */
export function useHeatJob(request, { onEarly, onDone, onFail }) {
  const [share, setShare] = useProgress()
  const lastEarly = useRef(null)
  const createSteps = useCallback(() => heatMapInSteps(request), [request])

  function onProgress(progress) {
    if (!progress) return
    setShare(progress.share)
    if (progress.early !== lastEarly.current) onEarly(progress.early)
    lastEarly.current = progress.early
  }

  function onCleanUp() {
    setShare(0)
    lastEarly.current = null
  }

  useJob(request && createSteps, { onProgress, onDone, onFail, onCleanUp })
  return share
}
