import { View } from 'react-native'
import { spotColors } from '../theme'

export const toPercent = (share) => `${share * 100}%`

/** One day's sun and shade over the night's colour, along an hour axis. `markedHour` is optional. */
export default function SpellBar({ spells, axis, markedHour, className = '' }) {
  const markedShare = axis.shareAt(markedHour)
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
      {markedShare >= 0 && (
        <View className='absolute h-full w-0.5 bg-white' style={{ left: toPercent(markedShare) }} />
      )}
    </View>
  )
}
