import { View } from 'react-native'
import Typography from './Typography'

/** A small uppercase heading over its children. */
export default function Titled({ title, children }) {
  return (
    <View className='gap-2'>
      <Typography variant='overline' tone='muted' role='heading' className='px-1'>
        {title}
      </Typography>
      {children}
    </View>
  )
}
