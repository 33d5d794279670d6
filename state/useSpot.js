import { createContext, useContext, useMemo } from 'react'
import { createSpot } from '../utils/spot/Spot'
import { sunPathOf, traceDay } from '../utils/spot/SpotDay'
import { useCamera } from './useCamera'
import { useDrawing } from './useDrawing'
import { useScene } from './useScene'
import { useViewedDay } from './useViewedTime'

const SpotContext = createContext(null)

export function SpotProvider({ children }) {
  const { lat, lon } = useCamera().camera
  const { scene } = useScene()
  const { dayStart, dayEnd } = useViewedDay()
  const { isDrawing } = useDrawing()

  const spot = useMemo(() => scene && createSpot(scene, { lat, lon }), [scene, lat, lon])
  const value = useMemo(() => {
    // Dragging a corner changes the scene on every frame, which leaves no time for a whole day.
    const hasDay = spot && spot.coverage !== 'none' && !isDrawing
    const day = hasDay ? traceDay(spot, sunPathOf({ dayStart, dayEnd }, spot.point)) : null
    return { spot, day }
  }, [spot, isDrawing, dayStart, dayEnd])

  return <SpotContext value={value}>{children}</SpotContext>
}

/**
 * The map's centre as `{spot, day}`. Both are null while its buildings load, and `day`, which is
 * the viewed one, also where there are none. Scrubbing within a day changes neither.
 */
export const useSpot = () => useContext(SpotContext)
