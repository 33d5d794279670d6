import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, View } from 'react-native'
import Button from '../../components/controls/Button'
import ToolButton from '../../components/controls/ToolButton'
import DiscardQuestion from '../../components/sheets/DiscardQuestion'
import { useCamera } from '../../state/useCamera'
import { useDrawing } from '../../state/useDrawing'
import { useGate } from '../../state/useGate'
import { useStructures } from '../../state/useStructures'
import StructureForm from './StructureForm'

/** Takes Android's Back button while this screen is in front. */
function useSystemBack(onBack) {
  const isFocused = useIsFocused()
  const goBack = useEffectEvent(onBack)
  useEffect(() => {
    if (!isFocused) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack()
      return true
    })
    return () => subscription.remove()
  }, [isFocused])
}

function DrawTools() {
  const { t } = useTranslation('draw')
  const { navigate } = useNavigation()
  const { camera } = useCamera()
  const gate = useGate()
  const drawing = useDrawing()

  return (
    <View role='toolbar' className='flex-row items-center pl-1 pr-3'>
      <ToolButton icon='close' label={t('cancel')} onPress={drawing.cancel} />
      <ToolButton
        icon='shapes-outline'
        label={t('openList')}
        onPress={() => navigate('Structures')}
      />
      <ToolButton
        icon='add-circle-outline'
        label={t('corner')}
        accessibilityHint={t('cornerHint')}
        onPress={() => drawing.addCorner({ lat: camera.lat, lon: camera.lon })}
      />
      <ToolButton
        icon='arrow-undo-outline'
        label={t('common:undo')}
        disabled={!drawing.canUndo}
        onPress={drawing.undo}
      />
      <Button
        label={t('common:save')}
        isCompact
        className='grow'
        onPress={() => gate('structures', drawing.submit)}
      />
    </View>
  )
}

/** The dock while drawing. The form is here, not in a sheet, so that the shadow stays in view. */
export default function DrawDock() {
  const { t } = useTranslation('draw')
  const { id, control, isAskingToDiscard, cancel, keep, discard } = useDrawing()
  const isSaved = useStructures().structures.some((structure) => structure.id === id)
  useSystemBack(isAskingToDiscard ? keep : cancel)

  if (isAskingToDiscard) {
    const question = t(isSaved ? 'discard.editQuestion' : 'discard.question')
    return (
      <View className='grow justify-center p-3'>
        <DiscardQuestion question={question} onKeep={keep} onDiscard={discard} />
      </View>
    )
  }
  return (
    <View className='grow justify-between pb-1 pt-1.5'>
      <StructureForm control={control} />
      <DrawTools />
    </View>
  )
}
