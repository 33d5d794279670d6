import { useWindowDimensions } from 'react-native'

// The narrowest screen that holds two French buttons side by side, at the usual text size.
const ROOMY_WIDTH_PT = 260

/** Whether the user's text is so large for this screen that it needs the full width. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < ROOMY_WIDTH_PT
}

/** For the children of a wrapping row: two to a line, or one with large text. */
export function useHalfWidthClasses() {
  return useIsCramped() ? 'grow basis-full' : 'grow basis-2/5'
}
