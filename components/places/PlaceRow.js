import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import DiscButton from '../controls/DiscButton'
import ListRow from '../controls/ListRow'

/** A saved place, its children, and Edit. A read-only place has Delete instead. */
export default function PlaceRow({
  name,
  whereabouts,
  isReadOnly,
  onOpen,
  onEdit,
  onDelete,
  children,
}) {
  const { t } = useTranslation('places')
  const detail = isReadOnly ? `${t('readOnly')} · ${whereabouts}` : whereabouts
  const button = isReadOnly
    ? { icon: 'trash-outline', label: t('common:deleteNamed', { name }), onPress: onDelete }
    : { icon: 'create-outline', label: t('common:editNamed', { name }), onPress: onEdit }

  return (
    <View className='flex-row items-center border-b border-separator pr-1'>
      <View className='-mr-2 flex-1'>
        <ListRow
          icon={isReadOnly ? 'lock-closed' : 'bookmark'}
          iconTone={isReadOnly ? 'muted' : 'accent'}
          title={name}
          detail={detail}
          aria-label={name}
          accessibilityHint={detail}
          accessibilityActions={[{ name: 'delete', label: t('common:delete') }]}
          onAccessibilityAction={onDelete}
          onPress={onOpen}
        />
      </View>
      {children}
      <DiscButton tone='soft' {...button} />
    </View>
  )
}
