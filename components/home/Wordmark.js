import { Image, View } from 'react-native'
import Typography from '../controls/Typography'

const MARK = require('../../assets/splash-icon.png')
const MARK_SIZE = { width: 48, height: 48 }

/** The app's mark over its name. */
export default function Wordmark() {
  return (
    <View className='items-center gap-2'>
      <Image aria-hidden source={MARK} style={MARK_SIZE} />
      <Typography variant='title'>
        Shade
        <Typography variant='title' tone='sun'>
          hour
        </Typography>
      </Typography>
    </View>
  )
}
