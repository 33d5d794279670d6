import { useRef } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

/** Props for a ScrollView that scrolls to its end when its content grows, to show what was added. */
export function useScrollOnGrowth() {
  const scrollView = useRef(null)
  const lastHeightPt = useRef(Infinity)
  const animated = !useReducedMotion()

  function onContentSizeChange(widthPt, heightPt) {
    if (heightPt > lastHeightPt.current) scrollView.current.scrollToEnd({ animated })
    lastHeightPt.current = heightPt
  }
  return { ref: scrollView, onContentSizeChange }
}
