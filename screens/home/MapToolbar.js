import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ToolButton from '../../components/controls/ToolButton'
import { useDrawing } from '../../state/useDrawing'
import { useGatedButton } from '../../state/useGate'
import { useSheet } from '../../state/useSheet'

export default function MapToolbar() {
  const { t } = useTranslation('home')
  const { navigate } = useNavigation()
  const { openSheet } = useSheet()
  const drawButton = useGatedButton('structures', useDrawing().start)
  const dateButton = useGatedButton('otherDays', () => openSheet('date'))

  return (
    <View role='toolbar' className='flex-row'>
      <ToolButton
        icon='settings-outline'
        label={t('toolbar.settings')}
        onPress={() => navigate('Settings')}
      />
      <ToolButton icon='pencil-outline' label={t('toolbar.draw')} {...drawButton} />
      <ToolButton icon='calendar-outline' label={t('toolbar.date')} {...dateButton} />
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
