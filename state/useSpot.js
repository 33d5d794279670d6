import { createContext, useContext, useMemo, useState } from 'react'
import { mainBlockersOf } from '../utils/spot/Blockers'
import { moveToFloor } from '../utils/spot/Floors'
import { createSpot } from '../utils/spot/Spot'
import { sunPathOf, traceDay } from '../utils/spot/SpotDay'
import { useCamera } from './useCamera'
import { useDrawing } from './useDrawing'
import { useEntitlement } from './useEntitlement'
import { useScene } from './useScene'
import { useSheetStack } from './useSheet'
import { useViewedDay } from './useViewedTime'

const SpotContext = createContext(null)

/** A choice that holds only for the point at which it was made. Elsewhere it is null. */
function useChoiceAt({ lat, lon }) {
  const [choice, setChoice] = useState(null)
  const isHere = choice?.lat === lat && choice?.lon === lon
  return [isHere ? choice.value : null, (value) => setChoice({ lat, lon, value })]
}

export function SpotProvider({ children }) {
  const { lat, lon } = useCamera().camera
  const { scene } = useScene()
  const { dayStart, dayEnd } = useViewedDay()
  const { isDrawing } = useDrawing()
  const { allows } = useEntitlement()
  const [chosenFloor, setFloor] = useChoiceAt({ lat, lon })
  const [highlightedId, highlight] = useChoiceAt({ lat, lon })

  const floor = chosenFloor === 0 || allows('spotHeight') ? chosenFloor : null
  const surfaceSpot = useMemo(() => scene && createSpot(scene, { lat, lon }), [scene, lat, lon])
  const spot = useMemo(
    () => (surfaceSpot && floor !== null ? moveToFloor(surfaceSpot, floor) : surfaceSpot),
    [surfaceSpot, floor]
  )

  // Dragging a corner changes the scene on every frame, which leaves no time to trace a whole day.
  const hasDay = spot !== null && spot.coverage !== 'none' && !isDrawing
  const sunPath = useMemo(
    () => (hasDay ? sunPathOf({ dayStart, dayEnd }, { lat, lon }) : null),
    [hasDay, dayStart, dayEnd, lat, lon]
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

export function useIsReportOpen() {
  return useSheetStack().some(({ name, isClosing }) => name === 'report' && !isClosing)
}
