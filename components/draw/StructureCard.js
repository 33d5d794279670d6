import { useTranslation } from 'react-i18next'
import { Switch, View } from 'react-native'
import Button from '../controls/Button'
import ListRow from '../controls/ListRow'
import Tappable from '../controls/Tappable'
import { colors } from '../theme'

const KIND_ICONS = {
  block: 'cube-outline',
  eraser: 'remove-circle-outline',
  correction: 'swap-vertical',
}
const TRACK_COLORS = { false: colors.outline, true: colors.accent }

/** The system's switch, inside a target that is large enough for a thumb. */
function OnSwitch({ label, isOn, onToggle }) {
  return (
    <Tappable
      role='switch'
      aria-label={label}
      aria-checked={isOn}
      className='min-h-11 min-w-11 justify-center pr-4'
      onPress={onToggle}
    >
      <View aria-hidden pointerEvents='none'>
        <Switch
          value={isOn}
          trackColor={TRACK_COLORS}
          thumbColor={colors.white}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </Tappable>
  )
}

/** One structure of the list. Pressing its name shows it on the map. */
export default function StructureCard({
  kind,
  name,
  detail,
  isOn,
  isLocked,
  onShow,
  onToggle,
  onEdit,
  onDelete,
}) {
  const { t } = useTranslation('draw')
  return (
    <View className='mx-3 mt-3 rounded-2xl border-thin border-hairline bg-card'>
      <View className='flex-row items-center'>
        <View className='flex-1'>
          <ListRow
            icon={KIND_ICONS[kind]}
            iconTone={isOn ? 'accent' : 'muted'}
            title={name}
            detail={detail}
            aria-label={`${name}, ${detail}`}
            accessibilityHint={t('list.showHint')}
            onPress={onShow}
          />
        </View>
        <OnSwitch label={t('list.apply', { name })} isOn={isOn} onToggle={onToggle} />
      </View>
      <View className='flex-row flex-wrap border-t border-separator'>
        <Button
          kind='quiet'
          icon='create-outline'
          label={t('common:edit')}
          aria-label={t('common:editNamed', { name })}
          isLocked={isLocked}
          isHalf
          onPress={onEdit}
        />
        <Button
          kind='quiet'
          icon='trash-outline'
          label={t('common:delete')}
          aria-label={t('common:deleteNamed', { name })}
          isHalf
          onPress={onDelete}
        />
      </View>
    </View>
  )
}
