import { View } from 'react-native'
import Icon from './Icon'
import Typography from './Typography'

/** Stands where there is nothing to list, and says what to do next. Children are its buttons. */
export default function EmptyState({ icon, message, detail, children }) {
  return (
    <View className='grow items-center justify-center gap-3 p-6'>
      <Icon name={icon} sizePt={44} tone='sun' />
      <View className='max-w-72 gap-1.5 pb-2'>
        <Typography variant='heading' className='text-center'>
          {message}
        </Typography>
        {detail && (
          <Typography tone='muted' className='text-center leading-5'>
            {detail}
          </Typography>
        )}
      </View>
      {children}
    </View>
  )
}
