import { View } from 'react-native'
import { spotColors } from '../../components/theme'
import { useSpot } from '../../state/useSpot'
import { useViewedDay } from '../../state/useViewedTime'
import { timelinePtBetween } from '../../utils/time/TimelineDays'

/** The centre point's sun and shade, as a thin strip that scrolls with the timeline. */
export default function SpotStrip() {
  const { dayStart } = useViewedDay()
  const { day } = useSpot()

  return day?.spells
    .filter(({ state }) => state !== 'down')
    .map(({ state, start, end }) => (
      <View
        key={start}
        testID={`strip-${state}`}
        className='absolute h-full'
        style={{
          left: timelinePtBetween(dayStart, start),
          width: timelinePtBetween(start, end),
          backgroundColor: spotColors[state],
        }}
      />
    ))
}
