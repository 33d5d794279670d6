import { useTranslation } from 'react-i18next'
import StructureCard from '../../components/draw/StructureCard'
import { useDrawing } from '../../state/useDrawing'
import { useEntitlement } from '../../state/useEntitlement'
import { useFormat } from '../../state/useFormat'
import { useGate } from '../../state/useGate'
import { useSheet } from '../../state/useSheet'
import { useStructures } from '../../state/useStructures'
import { viewOfOutline } from '../../utils/draw/OutlineView'
import { kindOfStructure } from '../../utils/draw/StructureList'
import { useShowOnMap } from '../map/useShowOnMap'

/** A structure's card, and what each of its controls does. */
export default function StructureItem({ structure, onDelete }) {
  const { t } = useTranslation('draw')
  const format = useFormat()
  const gate = useGate()
  const isLocked = !useEntitlement().allows('structures')
  const { openSheet } = useSheet()
  const showOnMap = useShowOnMap()
  const { setOff } = useStructures()
  const drawing = useDrawing()

  const kind = kindOfStructure(structure)
  const name = structure.label ?? t(`list.names.${kind}`)
  const effect = t(`list.details.${kind}`, { height: format.length(structure.heightM, 2) })
  const isOn = !isLocked && !structure.isOff
  const whyOff = t(isLocked ? 'list.inactive' : 'list.off')

  const flyThere = () => showOnMap(viewOfOutline(structure.vertices))

  function show() {
    // The Draw tool was only the way to this list, and it would hide the timeline.
    if (drawing.vertices.length === 0) drawing.cancel()
    flyThere()
  }

  function edit() {
    if (kind === 'correction') return openSheet('correctHeight', { correction: structure })
    drawing.edit(structure)
    flyThere()
  }

  return (
    <StructureCard
      kind={kind}
      name={name}
      detail={isOn ? effect : `${whyOff} · ${effect}`}
      isOn={isOn}
      isLocked={isLocked}
      onShow={show}
      onToggle={() => gate('structures', () => setOff(structure.id, isOn))}
      onEdit={() => gate('structures', edit)}
      onDelete={() => onDelete(structure, name)}
    />
  )
}
