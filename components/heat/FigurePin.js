import { View } from 'react-native'
import Typography from '../controls/Typography'

/** Marks the tapped point, at its foot. Screen readers get the figure from the legend. */
export default function FigurePin({ text }) {
  return (
    <View pointerEvents='none' aria-hidden className='items-center'>
      <View className='rounded-xl border border-white bg-ink px-2.5 py-1'>
        <Typography variant='heading' isCompact>
          {text}
        </Typography>
      </View>
      <View className='h-2.5 w-0.5 bg-white' />
      <View className='-mb-1.5 h-3 w-3 rounded-full border-2 border-white bg-ink' />
    </View>
  )
}
