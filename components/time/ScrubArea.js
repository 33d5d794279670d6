import { useEffect } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { scheduleOnUI } from 'react-native-worklets'

/** The part of a time control that takes the finger. Screen readers use AdjustableTime instead. */
export default function ScrubArea({ gesture, scrubber, className, children }) {
  // A control that unmounts under the finger never gets to end its gesture.
  useEffect(() => () => scheduleOnUI(scrubber.release), [scrubber])

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden pointerEvents='box-only' className={className}>
        {children}
      </View>
    </GestureDetector>
  )
}
