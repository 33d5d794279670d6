import { createContext, useContext, useMemo, useState } from 'react'
import { distanceBetweenM } from '../utils/geo/Distance'
import { mainBlockersOf } from '../utils/spot/Blockers'
import { moveToFloor } from '../utils/spot/Floors'
import { createSpot } from '../utils/spot/Spot'
import { sunPathOf, traceDay } from '../utils/spot/SpotDay'
import { useDrawing } from './useDrawing'
import { useEntitlement } from './useEntitlement'
import { useScene } from './useScene'
import { useSheetStack } from './useSheet'
import { useViewedDay } from './useViewedTime'

// A zoom moves the centre by a rounding error.
const SAME_POINT_M = 0.1

const SpotContext = createContext(null)

export function useIsReportOpen() {
  return useSheetStack().some(({ name, isClosing }) => name === 'report' && !isClosing)
}

/** The floor if the plan allows it, or else null, which stands for the ground or the roof. */
export function useAllowedFloor(floor = null) {
  const { allows } = useEntitlement()
  return floor === 0 || allows('spotHeight') ? floor : null
}

/** State that holds only for the point that it was set for. Elsewhere it is null. */
function useStateAt(point) {
  const [held, setHeld] = useState(null)
  const isHere = held !== null && distanceBetweenM(held.point, point) < SAME_POINT_M
  const setValue = (value, forPoint = point) => setHeld({ point: forPoint, value })
  return [isHere ? held.value : null, setValue]
}

/** Zooming out loads a wider scene. Meanwhile the last one still answers for the same centre. */
function useSceneAt(point) {
  const { scene, status } = useScene()
  const [lastScene, setLastScene] = useStateAt(point)
  if (scene && scene !== lastScene) setLastScene(scene)
  return status === 'loading' ? lastScene : scene
}

export function SpotProvider({ children }) {
  const { point, dayStart, dayEnd } = useViewedDay()
  const scene = useSceneAt(point)
  const { isDrawing } = useDrawing()
  const isReportOpen = useIsReportOpen()
  const [chosenFloor, setFloor] = useStateAt(point)
  const [highlightedId, highlight] = useStateAt(point)

  const floor = useAllowedFloor(chosenFloor)
  const surfaceSpot = useMemo(() => scene && createSpot(scene, point), [scene, point])
  const spot = useMemo(() => surfaceSpot && moveToFloor(surfaceSpot, floor), [surfaceSpot, floor])

  // Dragging a corner changes the scene on every frame, which leaves no time to trace a whole day.
  const hasDay = spot !== null && spot.coverage !== 'none' && (!isDrawing || isReportOpen)
  const sunPath = useMemo(
    () => (hasDay ? sunPathOf({ dayStart, dayEnd }, point) : null),
    [hasDay, dayStart, dayEnd, point]
  )
  const day = useMemo(() => sunPath && traceDay(spot, sunPath), [spot, sunPath])
  const blockers = useMemo(() => (day ? mainBlockersOf(spot, day) : []), [spot, day])
  const highlighted = blockers.find(({ caster }) => caster.id === highlightedId) ?? blockers[0]

  const value = {
    surfaceSpot,
    spot,
    sunPath,
    day,
    blockers,
    highlighted,
    floor,
    setFloor,
    highlight,
  }
  return <SpotContext value={value}>{children}</SpotContext>
}

/**
 * The map's centre, as the badge, the strip and the report all show it. Scrubbing within a day
 * changes nothing here.
 * - `surfaceSpot` is on the ground or a roof, and `spot` on the `floor` given to `setFloor`, if any.
 *   Both are null while their buildings load.
 * - `sunPath` and `day` are the viewed day's. They are null also where there is no data.
 * - `highlighted` is the first of `blockers`, or the one whose caster's id was given to `highlight`.
 */
export const useSpot = () => useContext(SpotContext)
