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
        <View className='flex-1 items-start'>
          <DaylightReadout />
        </View>
        <ClockReadout />
        <View className='flex-1 items-end'>
          <NowButton />
        </View>
      </View>
      <ViewedTimeline />
    </View>
  )
}
