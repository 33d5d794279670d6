import { useMemo } from 'react'
import { periodInstantOf, whySunless } from '../utils/heatMap/Period'
import { useAreas } from './useAreas'
import { useCamera } from './useCamera'
import { useScene } from './useScene'
import { useStructures } from './useStructures'
import { useViewedDay, useViewedTime } from './useViewedTime'

/** The period of the chosen overlay at the viewed time, or null for shadows. */
function usePeriod({ overlay, hoursRange, customRange }) {
  const day = useViewedDay()
  const range = { shadow: null, hours: hoursRange, annual: 'year' }[overlay]
  const instant = periodInstantOf(range, useViewedTime().instant, day)
  const { timeZone } = day
  const times = range === 'betweenTimes' ? customRange : undefined
  return useMemo(
    () => range && { range, instant, timeZone, customRange: times },
    [range, instant, timeZone, times]
  )
}

/**
 * `{request, obstacle}`: the heat map that a choice asks for in the present view, and why it can't
 * be made: 'zoomedOut', 'noScene', 'afterSunset' or 'noDaylight'. Either may be null, and a request
 * has no scene while its buildings load.
 */
export function useHeatRequest(choice) {
  const period = usePeriod(choice)
  const { camera: point, isZoomedOut, metresPerPoint, visibleBoundsIn } = useCamera()
  const { scene, status } = useScene()
  const { areas } = useAreas()
  const { activeStructures: structures } = useStructures()

  return useMemo(() => {
    if (!period) return { request: null, obstacle: null }
    const bounds = scene && visibleBoundsIn(scene.frame)
    const request = { period, point, areas, structures, scene, bounds, metresPerPoint }
    if (isZoomedOut) return { request, obstacle: 'zoomedOut' }
    if (status === 'failed') return { request, obstacle: 'noScene' }
    return { request, obstacle: whySunless(period, point) }
  }, [
    period,
    point,
    areas,
    structures,
    scene,
    status,
    isZoomedOut,
    metresPerPoint,
    visibleBoundsIn,
  ])
}
