import { useMemo } from 'react'
import { sunSampleAt } from '../utils/sun/SunSample'
import { useCamera } from './useCamera'
import { useViewedTime } from './useViewedTime'

/** The sun over the map's centre at the viewed time. */
export function useCenterSun() {
  const { lat, lon } = useCamera().camera
  const { instant } = useViewedTime()
  return useMemo(() => sunSampleAt(instant, { lat, lon }), [instant, lat, lon])
}
