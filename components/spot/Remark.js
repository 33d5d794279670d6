import { View } from 'react-native'
import Icon from '../controls/Icon'
import Typography from '../controls/Typography'

/** A line that qualifies the figures beside it. */
export default function Remark({ icon, tone = 'muted', children }) {
  return (
    <View className='flex-row gap-2 px-1'>
      <Icon name={icon} sizePt={15} tone={tone} />
      <Typography variant='body' tone='soft' className='flex-1'>
        {children}
      </Typography>
    </View>
  )
}
