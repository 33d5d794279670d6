import { createContext, useContext, useMemo, useState } from 'react'
import { mainBlockersOf } from '../utils/spot/Blockers'
import { moveToFloor } from '../utils/spot/Floors'
import { createSpot } from '../utils/spot/Spot'
import { sunPathOf, traceDay } from '../utils/spot/SpotDay'
import { useDrawing } from './useDrawing'
import { useEntitlement } from './useEntitlement'
import { useScene } from './useScene'
import { useSheetStack } from './useSheet'
import { useViewedDay } from './useViewedTime'

const SpotContext = createContext(null)

export function useIsReportOpen() {
  return useSheetStack().some(({ name, isClosing }) => name === 'report' && !isClosing)
}

/** A choice that holds only until the map's centre leaves `point`. After that it is null. */
function useChoiceAt(point) {
  const [choice, setChoice] = useState(null)
  return [choice?.point === point ? choice.value : null, (value) => setChoice({ point, value })]
}

export function SpotProvider({ children }) {
  const { scene } = useScene()
  const { point, dayStart, dayEnd } = useViewedDay()
  const { isDrawing } = useDrawing()
  const { allows } = useEntitlement()
  const isReportOpen = useIsReportOpen()
  const [chosenFloor, setFloor] = useChoiceAt(point)
  const [highlightedId, highlight] = useChoiceAt(point)

  const floor = chosenFloor === 0 || allows('spotHeight') ? chosenFloor : null
  const surfaceSpot = useMemo(() => scene && createSpot(scene, point), [scene, point])
  const spot = useMemo(
    () => (surfaceSpot && floor !== null ? moveToFloor(surfaceSpot, floor) : surfaceSpot),
    [surfaceSpot, floor]
  )

  // Dragging a corner changes the scene on every frame, which leaves no time to trace a whole day.
  const hasDay = spot !== null && spot.coverage !== 'none' && (!isDrawing || isReportOpen)
  const sunPath = useMemo(
    () => (hasDay ? sunPathOf({ dayStart, dayEnd }, point) : null),
    [hasDay, dayStart, dayEnd, point]
  )
  const day = useMemo(() => sunPath && traceDay(spot, sunPath), [spot, sunPath])
  const blockers = useMemo(() => (day ? mainBlockersOf(spot, day) : []), [spot, day])
  const highlighted = blockers.find(({ caster }) => caster.id === highlightedId) ?? blockers[0]

  const value = { surfaceSpot, spot, sunPath, day, blockers, highlighted, setFloor, highlight }
  return <SpotContext value={value}>{children}</SpotContext>
}

/**
 * The map's centre, as the badge, the strip and the report all show it. Scrubbing within a day
 * changes nothing here.
 * - `surfaceSpot` is on the ground or a roof, and `spot` on the floor given to `setFloor`, if any.
 *   Both are null while their buildings load.
 * - `sunPath` and `day` are the viewed day's. They are null also where there is no data.
 * - `highlighted` is the first of `blockers`, or the one whose caster's id was given to `highlight`.
 */
export const useSpot = () => useContext(SpotContext)
