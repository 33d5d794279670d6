import { createContext, useContext, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { metresPerPointAt } from '../utils/camera/Ground'
import {
  faultOfNewCorner,
  faultOfOutline,
  MAX_CORNERS,
  MAX_REACH_M,
  MIN_CORNERS,
} from '../utils/draw/Outline'
import { toMetres } from '../utils/units/Length'
import { showError } from './Notices'
import { useCameraRig } from './useCamera'
import { useEntitlement } from './useEntitlement'
import { useFormat } from './useFormat'
import { useServices } from './useServices'
import { useSettings } from './useSettings'
import { useStructures } from './useStructures'
import { useWorkingCopy } from './useWorkingCopy'

// A new drawing starts as tall as a house, so that its shadow shows from the third corner on.
const FIRST_HEIGHTS = { metric: 10, imperial: 30 }
// A finger that taps the same spot twice lands about this close.
const SAME_SPOT_PT = 8

const DrawingContext = createContext(null)

function useFaultNotice() {
  const { t } = useTranslation('draw')
  const reach = useFormat().length(MAX_REACH_M)
  const limits = { minCorners: MIN_CORNERS, maxCorners: MAX_CORNERS, reach }
  return (fault) => showError(t(`faults.${fault}`, limits))
}

export function DrawingProvider({ children }) {
  const { device } = useServices()
  const { units } = useSettings()
  const rig = useCameraRig()
  const isAllowed = useEntitlement().allows('structures')
  const structures = useStructures()
  const showFault = useFaultNotice()
  const copy = useWorkingCopy(units)
  // While the user is asked whether to discard: `{next}`, the structure to open then, or null.
  const [leaving, setLeaving] = useState(null)

  const { id, vertices, heightM } = copy
  const fault = useMemo(() => faultOfOutline(vertices), [vertices])
  const canCast = isAllowed && !fault && heightM !== null
  const draft = useMemo(
    () => (canCast ? { id, vertices, heightM, label: null } : null),
    [canCast, id, vertices, heightM]
  )

  function switchTo(next) {
    setLeaving(null)
    copy.open(next)
  }

  function leaveFor(next) {
    if (copy.hasChanges) setLeaving({ next })
    else switchTo(next)
  }

  function start() {
    const firstHeightM = toMetres(FIRST_HEIGHTS[units], units)
    leaveFor({ id: device.newId(), vertices: [], heightM: firstHeightM })
  }

  function addCorner(point) {
    const sameSpotM = SAME_SPOT_PT * metresPerPointAt(rig.getView().camera)
    const cornerFault = faultOfNewCorner(vertices, point, sameSpotM)
    if (cornerFault) showFault(cornerFault)
    else copy.reshape([...vertices, point])
  }

  async function save({ label }) {
    if (fault) return showFault(fault)
    const isSaved = await structures.save({ id, vertices, heightM, label: label.trim() || null })
    if (isSaved) switchTo(null)
  }

  const value = {
    id,
    vertices,
    control: copy.form.control,
    canUndo: copy.canUndo,
    undo: copy.undo,
    isDrawing: id !== null,
    fault,
    draft,
    start,
    edit: leaveFor,
    addCorner,
    reshape: copy.reshape,
    submit: copy.form.handleSubmit(save),
    cancel: () => leaveFor(null),
    isAskingToDiscard: leaving !== null,
    keep: () => setLeaving(null),
    discard: () => switchTo(leaving?.next ?? null),
  }
  return <DrawingContext value={value}>{children}</DrawingContext>
}

/**
 * The Draw tool. `vertices` are the corners so far, `fault` is what is wrong with them, and `draft`
 * is the Structure, or null while it can't cast. `start()`, `edit(structure)` and `cancel()` first
 * ask about unsaved changes, which `keep()` or `discard()` answers.
 */
export const useDrawing = () => useContext(DrawingContext)
