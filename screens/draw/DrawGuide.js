import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import FloatingPanel from '../../components/controls/FloatingPanel'
import Typography from '../../components/controls/Typography'
import { useCamera } from '../../state/useCamera'
import { useDrawing } from '../../state/useDrawing'
import { useErasedPrisms } from '../../state/useErasedPrisms'
import { ClockLine } from '../time/ClockReadout'
import { DaylightButton } from '../time/DaylightShortcut'

/** Says what to do next or what an eraser will remove, and which moment the shadows are for. */
export default function DrawGuide() {
  const { t } = useTranslation('draw')
  const { isZoomedOut } = useCamera()
  const { vertices, fault } = useDrawing()
  const erased = useErasedPrisms()

  function advice() {
    if (isZoomedOut) return t('guide.zoomIn')
    if (fault) return t(`guide.${fault}`)
    if (!erased) return t('guide.ready', { corners: vertices.length })
    return t(erased.prisms.length > 0 ? 'guide.erases' : 'guide.erasesNothing')
  }

  return (
    <View pointerEvents='box-none' className='gap-2'>
      {/* The timeline is away, and a drawing has no shadow at night. */}
      <View className='max-w-full self-center'>
        <DaylightButton label={t('home:showDrawingByDay')} />
      </View>
      <FloatingPanel pointerEvents='none' className='self-center px-3 py-2'>
        <Typography variant='body' isCompact aria-live='polite' className='text-center'>
          {advice()}
        </Typography>
        <ClockLine />
      </FloatingPanel>
    </View>
  )
}
