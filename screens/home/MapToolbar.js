import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ToolButton from '../../components/controls/ToolButton'
import { useDrawing } from '../../state/useDrawing'
import { useEntitlement } from '../../state/useEntitlement'
import { useGate } from '../../state/useGate'
import { useSheet } from '../../state/useSheet'

export default function MapToolbar() {
  const { t } = useTranslation('home')
  const { navigate } = useNavigation()
  const { openSheet } = useSheet()
  const { allows } = useEntitlement()
  const gate = useGate()
  const drawing = useDrawing()

  return (
    <View role='toolbar' className='flex-row'>
      <ToolButton
        icon='settings-outline'
        label={t('toolbar.settings')}
        onPress={() => navigate('Settings')}
      />
      <ToolButton
        icon='pencil-outline'
        label={t('toolbar.draw')}
        isLocked={!allows('structures')}
        onPress={() => gate('structures', () => drawing.start())}
      />
      <ToolButton
        icon='calendar-outline'
        label={t('toolbar.date')}
        isLocked={!allows('otherDays')}
        onPress={() => gate('otherDays', () => openSheet('date'))}
      />
      <ToolButton
        icon='layers-outline'
        label={t('toolbar.layers')}
        onPress={() => openSheet('layers')}
      />
      <ToolButton
        icon='bookmark-outline'
        label={t('toolbar.places')}
        onPress={() => navigate('Places')}
      />
      <ToolButton
        icon='search-outline'
        label={t('toolbar.search')}
        onPress={() => navigate('Search')}
      />
    </View>
  )
}
