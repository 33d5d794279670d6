import { View } from 'react-native'
import Button from './Button'

/**
 * One choice among a few, as pills that wrap, or stand `inPairs`. The chosen one is filled.
 * @param {object} props
 * @param {{value, label: string, icon?: string, isLocked?: boolean}[]} props.options
 */
export default function ChoicePills({ label, options, value, inPairs = false, onChange }) {
  return (
    <View role='radiogroup' aria-label={label} className='flex-row flex-wrap gap-2'>
      {options.map((option) => (
        <Button
          key={option.value}
          role='radio'
          aria-checked={option.value === value}
          kind={option.value === value ? 'primary' : 'secondary'}
          label={option.label}
          icon={option.icon}
          isLocked={option.isLocked}
          isHalf={inPairs}
          className='max-w-full grow'
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}
