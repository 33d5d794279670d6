import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BYTES_PER_MB } from '../../utils/area/AreaFile'
import DiscButton from '../controls/DiscButton'
import ListRow from '../controls/ListRow'

const SMALLEST_SHOWN_MB = 0.1

/** An area and what it holds. One that the user added has an Edit button. */
export default function AreaRow({ area, format, onOpen, onEdit }) {
  const { t } = useTranslation('areas')
  const facts = t('facts', {
    buildings: format.number(area.buildingCount),
    trees: format.number(area.treeCount),
    percent: Math.round(area.estimatedShare * 100),
    sizeMb: format.number(Math.max(area.sizeBytes / BYTES_PER_MB, SMALLEST_SHOWN_MB), 1),
  })

  return (
    <View className='flex-row items-center'>
      <View className='flex-1'>
        <ListRow
          icon={area.buildingCount > 0 ? 'business' : 'leaf'}
          iconTone={area.isBundled ? 'sun' : 'accent'}
          title={area.name}
          detail={facts}
          aria-label={area.name}
          accessibilityHint={facts}
          onPress={onOpen}
        />
      </View>
      {!area.isBundled && (
        <DiscButton
          icon='create-outline'
          tone='soft'
          label={t('common:editNamed', { name: area.name })}
          className='-ml-3 mr-1'
          onPress={onEdit}
        />
      )}
    </View>
  )
}
