import { cssInterop } from 'nativewind'
import { Pressable } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

const DIP_SPRING = { duration: 120, dampingRatio: 0.9 }
const DISABLED_STYLE = { opacity: 0.45 }

/** The one thing that takes a press: a button that dips under the finger. */
export default function Tappable({
  pressedScale = 0.95,
  disabled,
  style,
  onPressOut,
  ...pressableProps
}) {
  const scale = useSharedValue(1)
  const dipStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  return (
    <AnimatedPressable
      role='button'
      disabled={disabled}
      onPressIn={() => scale.set(withSpring(pressedScale, DIP_SPRING))}
      onPressOut={() => {
        scale.set(withSpring(1, DIP_SPRING))
        onPressOut?.()
      }}
      style={[style, disabled && DISABLED_STYLE, dipStyle]}
      {...pressableProps}
    />
  )
}

// NativeWind ignores classes on animated components, so it turns them into `style` on the way in.
cssInterop(Tappable, { className: 'style' })
