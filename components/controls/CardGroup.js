import { Children } from 'react'
import { View } from 'react-native'
import Titled from './Titled'

/** A titled card on a page, with a line between its children. */
export default function CardGroup({ title, children }) {
  return (
    <Titled title={title}>
      <View className='overflow-hidden rounded-2xl border-thin border-hairline bg-card'>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} className={index > 0 ? 'border-t border-separator' : ''}>
            {child}
          </View>
        ))}
      </View>
    </Titled>
  )
}
