import { useTranslation } from 'react-i18next'
import FloatingPanel from '../../components/controls/FloatingPanel'
import Typography from '../../components/controls/Typography'
import { useCamera } from '../../state/useCamera'
import { useDrawing } from '../../state/useDrawing'
import { useErasedPrisms } from '../../state/useErasedPrisms'
import { isTree } from '../../utils/shadow/Surface'

/** One line over the map that says what to do next, or what an eraser will remove. */
export default function DrawGuide() {
  const { t } = useTranslation('draw')
  const { isZoomedOut } = useCamera()
  const { vertices, fault } = useDrawing()
  const erased = useErasedPrisms()

  function advice() {
    if (isZoomedOut) return t('guide.zoomIn')
    if (fault) return t(`guide.${fault}`)
    if (!erased) return t('guide.ready', { corners: vertices.length })
    if (erased.prisms.length === 0) return t('guide.erasesNothing')
    const trees = erased.prisms.filter(isTree).length
    return t('guide.erases', { buildings: erased.prisms.length - trees, trees })
  }

  return (
    <FloatingPanel pointerEvents='none' className='self-center px-3 py-2'>
      <Typography variant='body' isCompact aria-live='polite' className='text-center'>
        {advice()}
      </Typography>
    </FloatingPanel>
  )
}
