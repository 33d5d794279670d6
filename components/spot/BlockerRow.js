import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../controls/Icon'
import Tappable from '../controls/Tappable'
import Typography from '../controls/Typography'
import { colors, mapColors } from '../theme'

const ICONS = { building: 'business', canopy: 'leaf', structure: 'pencil' }

/** Something that takes the sun. The highlighted one is outlined here as it is on the map. */
export default function BlockerRow({ source, title, detail, isHighlighted, onPress, children }) {
  const { t } = useTranslation('spot')
  return (
    <View
      className='rounded-xl border-2 bg-page'
      style={{ borderColor: isHighlighted ? mapColors.highlight : colors.page }}
    >
      <Tappable
        aria-label={`${title}. ${detail}`}
        aria-selected={isHighlighted}
        accessibilityHint={t('blockers.showsOnMap')}
        pressedScale={0.98}
        className='min-h-11 flex-row items-center gap-3 px-3 py-2'
        onPress={onPress}
      >
        <Icon name={ICONS[source]} sizePt={18} tone={isHighlighted ? 'sunrise' : 'muted'} />
        <View className='flex-1 gap-0.5'>
          <Typography variant={isHighlighted ? 'strong' : 'row'}>{title}</Typography>
          <Typography variant='body' tone='muted'>
            {detail}
          </Typography>
        </View>
      </Tappable>
      {children}
    </View>
  )
}
