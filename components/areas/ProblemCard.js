import { View } from 'react-native'
import Icon from '../controls/Icon'
import Typography from '../controls/Typography'

/** What went wrong, and what to do about it. */
export default function ProblemCard({ cause, remedy, fileName }) {
  return (
    <View
      accessible
      role='alert'
      className='flex-row gap-3 rounded-2xl border border-error bg-card p-4'
    >
      <Icon name='alert-circle' tone='error' />
      <View className='flex-1 gap-1'>
        <Typography variant='strong'>{cause}</Typography>
        <Typography tone='soft' className='leading-5'>
          {remedy}
        </Typography>
        {Boolean(fileName) && (
          <Typography variant='body' tone='muted' numberOfLines={1} ellipsizeMode='middle'>
            {fileName}
          </Typography>
        )}
      </View>
    </View>
  )
}
