import Button from '../../components/controls/Button'
import { useEntitlement } from '../../state/useEntitlement'
import { useGate } from '../../state/useGate'
import { useSheet } from '../../state/useSheet'
import { correctionOf } from '../../utils/spot/Blockers'

/** Opens the height correction for a mapped building. Trees and drawings have none. */
export default function CorrectHeightButton({ caster, label }) {
  const { allows } = useEntitlement()
  const gate = useGate()
  const { openSheet } = useSheet()
  if (caster.source !== 'building') return null

  const openCorrection = () => openSheet('correctHeight', { correction: correctionOf(caster) })
  return (
    <Button
      kind='link'
      icon='create-outline'
      label={label}
      isLocked={!allows('structures')}
      onPress={() => gate('structures', openCorrection)}
    />
  )
}
