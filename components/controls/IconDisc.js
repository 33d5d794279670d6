import { View } from 'react-native'
import Icon from './Icon'

const TINT_CLASSES = { accent: 'bg-accentTint', sun: 'bg-sunTint' }

/** An icon on a tinted disc, which leads a row or a sheet's header. */
export default function IconDisc({ name, tone = 'soft' }) {
  const tintClass = TINT_CLASSES[tone] ?? 'bg-separator'
  return (
    <View className={`h-8 w-8 items-center justify-center rounded-full ${tintClass}`}>
      <Icon name={name} sizePt={17} tone={tone} />
    </View>
  )
}
