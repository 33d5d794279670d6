import Button from '../../components/controls/Button'
import { useGatedButton } from '../../state/useGate'
import { useSheet } from '../../state/useSheet'
import { correctionOf } from '../../utils/spot/Estimates'

/** Opens the height correction for a mapped building. Trees and drawings have none. */
export default function CorrectHeightButton({ caster, label }) {
  const { openSheet } = useSheet()
  const button = useGatedButton('structures', () =>
    openSheet('correctHeight', { correction: correctionOf(caster) })
  )
  if (caster.source !== 'building') return null

  return <Button kind='link' icon='create-outline' label={label} {...button} />
}
