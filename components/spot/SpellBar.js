import { View } from 'react-native'
import { toPercent } from '../controls/Percent'
import { spotColors } from '../theme'

/** One day's sun and shade over the night's colour, along an hour axis. `markedHour` is optional. */
export default function SpellBar({ spells, axis, markedHour, className = '' }) {
  return (
    <View className={`overflow-hidden ${className}`} style={{ backgroundColor: spotColors.night }}>
      {spells.map(({ state, fromHour, toHour }, index) => (
        <View
          key={index}
          className='absolute h-full'
          style={{
            left: toPercent(axis.shareAt(fromHour)),
            right: toPercent(1 - axis.shareAt(toHour)),
            backgroundColor: spotColors[state],
          }}
        />
      ))}
      {axis.tickHours.map((hour) => (
        <View
          key={hour}
          className='absolute h-full w-px bg-card opacity-30'
          style={{ left: toPercent(axis.shareAt(hour)) }}
        />
      ))}
      {markedHour !== undefined && (
        <View
          className='absolute h-full w-0.5 bg-white'
          style={{ left: toPercent(axis.shareAt(markedHour)) }}
        />
      )}
    </View>
  )
}
