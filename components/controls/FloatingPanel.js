import { View } from 'react-native'

/** For a Tappable that floats over the map. */
export const FLOATING_CLASSES = 'rounded-2xl border-thin border-hairline bg-floating'

/** The dark surface of whatever floats over the map. */
export default function FloatingPanel({ className = '', ...viewProps }) {
  return <View className={`${FLOATING_CLASSES} ${className}`} {...viewProps} />
}
