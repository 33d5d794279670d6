import { View } from 'react-native'
import Button from '../controls/Button'

/** A page's main action, which stays in reach below whatever scrolls. */
export default function FooterButton(buttonProps) {
  return (
    <View className='border-t border-separator p-3'>
      <Button {...buttonProps} />
    </View>
  )
}
