import { useEffect } from 'react'
import { useController } from 'react-hook-form'
import { AccessibilityInfo, TextInput, View } from 'react-native'
import { colors } from '../theme'
import Typography, { MAX_COMPACT_TEXT_SCALE, MAX_TEXT_SCALE } from './Typography'

/**
 * A labelled react-hook-form input. A failed rule's message takes the hint's place, in red.
 * With `isCompact` it fits the dock, which shows the hint or message itself.
 */
export default function TextField({
  control,
  name,
  rules,
  label,
  hint,
  unit,
  isCompact = false,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules })
  const errorMessage = error?.message
  const note = errorMessage ?? hint

  // A live region would do on Android, but iOS has none.
  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage)
  }, [errorMessage])

  return (
    <View className='gap-1'>
      <Typography variant='body' tone='soft' isCompact={isCompact}>
        {label}
      </Typography>
      <View className='justify-center'>
        <TextInput
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          aria-label={label}
          keyboardAppearance='dark'
          maxFontSizeMultiplier={isCompact ? MAX_COMPACT_TEXT_SCALE : MAX_TEXT_SCALE}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          className={`min-h-11 rounded-[10px] border bg-page px-3 py-2 text-heading text-white ${error ? 'border-error' : 'border-outline'}`}
          {...inputProps}
        />
        {unit && (
          <Typography tone='muted' isCompact={isCompact} className='absolute right-3'>
            {unit}
          </Typography>
        )}
      </View>
      {Boolean(note) && !isCompact && (
        <Typography variant='body' tone={error ? 'error' : 'muted'}>
          {note}
        </Typography>
      )}
    </View>
  )
}
