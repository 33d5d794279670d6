import { View } from 'react-native'
import ClockReadout from './ClockReadout'
import DaylightReadout from './DaylightReadout'
import NowButton from './NowButton'
import ViewedTimeline from './ViewedTimeline'

/** Sunrise and sunset, the viewed time and Now, over the timeline. */
export default function TimeDock() {
  return (
    <View>
      <View className='min-h-11 flex-row items-center gap-1 px-3'>
        <View className='min-w-16 max-w-28'>
          <DaylightReadout />
        </View>
        <ClockReadout />
        <NowButton />
      </View>
      <ViewedTimeline />
    </View>
  )
}
