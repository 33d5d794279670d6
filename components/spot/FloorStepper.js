import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import DiscButton from '../controls/DiscButton'
import Typography from '../controls/Typography'

const REPEAT_MS = 100

/** A button that goes on pressing itself while it is held. */
function StepButton({ onStep, disabled, ...discProps }) {
  const [isHeld, setIsHeld] = useState(false)
  if (isHeld && disabled) setIsHeld(false)

  useEffect(() => {
    if (!isHeld) return
    const timer = setInterval(onStep, REPEAT_MS)
    return () => clearInterval(timer)
  }, [isHeld, onStep])

  return (
    <DiscButton
      surface='control'
      disabled={disabled}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...discProps}
    />
  )
}

/** Steps from floor 1 to `topFloor`. `label` names the floor and its height. */
export default function FloorStepper({ floor, topFloor, label, onChange }) {
  const { t } = useTranslation('spot')
  return (
    <View className='flex-row items-center gap-2 rounded-full bg-page'>
      <StepButton
        icon='remove'
        label={t('level.lower')}
        disabled={floor <= 1}
        onStep={() => onChange(floor - 1)}
      />
      <Typography variant='heading' aria-live='polite' className='flex-1 text-center'>
        {label}
      </Typography>
      <StepButton
        icon='add'
        label={t('level.higher')}
        disabled={floor >= topFloor}
        onStep={() => onChange(floor + 1)}
      />
    </View>
  )
}
