import { Text } from 'react-native'

const VARIANT_CLASSES = {
  title: 'text-title font-bold',
  clock: 'text-clock font-bold',
  readout: 'text-readout font-bold',
  heading: 'text-heading font-bold',
  strong: 'text-row font-bold',
  row: 'text-row',
  body: 'text-body',
  caption: 'text-caption',
  overline: 'text-caption font-bold uppercase tracking-wider',
}
const TONE_CLASSES = {
  white: 'text-white',
  soft: 'text-soft',
  muted: 'text-muted',
  ink: 'text-ink',
  accent: 'text-accent',
  sun: 'text-sun',
  shade: 'text-shade',
  error: 'text-error',
}

// Figures keep their width as they change.
const TABULAR_NUMERALS = { fontVariant: ['tabular-nums'] }

export const MAX_TEXT_SCALE = 2
// Past this, the readouts and the dock would leave a small phone no map.
export const MAX_COMPACT_TEXT_SCALE = 1.2

/** All of the app's text. `isCompact` is for what can't scroll: the map, the dock, headers. */
export default function Typography({
  variant = 'row',
  tone = 'white',
  isCompact = false,
  className = '',
  style,
  ...textProps
}) {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_TEXT_SCALE : MAX_TEXT_SCALE}
      style={[TABULAR_NUMERALS, style]}
      // Unlike View, a phone's Text doesn't know `aria-live`.
      accessibilityLiveRegion={textProps['aria-live']}
      {...textProps}
    />
  )
}
