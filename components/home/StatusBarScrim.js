import { View } from 'react-native'

/** Keeps the light status bar readable over any map: day, night or satellite. */
export default function StatusBarScrim({ heightPt }) {
  return <View className='absolute inset-x-0 top-0 bg-backdrop' style={{ height: heightPt }} />
}
