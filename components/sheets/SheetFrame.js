import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import Modal from 'react-native-modal'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import DiscButton from '../controls/DiscButton'
import IconDisc from '../controls/IconDisc'
import Typography from '../controls/Typography'
import { useScrollOnGrowth } from './useScrollOnGrowth'

/** How much of the screen below the status bar a sheet takes at most, when it `isLow`. */
export const LOW_SHEET_SHARE = 0.6
const SLIDE_MS = 220
// The library reads a duration of 0 as "use the default".
const INSTANT_MS = 1
const TOP_GAP_PT = 12

const styles = StyleSheet.create({
  modal: { margin: 0 },
  avoider: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
})

/**
 * A bottom sheet: ruled header, scrolling body, and a footer that stays above the keyboard.
 * With `showsMap` it leaves the map behind it undimmed, and with `isLow` a good part of it uncovered.
 * With `followsGrowth` it scrolls down to controls that a choice adds.
 */
export default function SheetFrame({
  icon,
  title,
  footer,
  showsMap = false,
  isLow = false,
  followsGrowth = false,
  isVisible,
  takesBackButton,
  onDismiss,
  onHidden,
  children,
}) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const frame = useSafeAreaFrame()
  const durationMs = useReducedMotion() ? INSTANT_MS : SLIDE_MS
  const scrollOnGrowth = useScrollOnGrowth()
  // Until then, a touch on the backdrop is the second half of the double tap that opened the sheet.
  const [hasSlidIn, setHasSlidIn] = useState(false)

  return (
    <Modal
      isVisible={isVisible}
      // Not a native modal: opening one as another closes can freeze iOS, and flash messages
      // would show behind it.
      coverScreen={false}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      customBackdrop={
        <Pressable
          aria-hidden
          testID='sheet-backdrop'
          className='flex-1 bg-backdrop'
          onPress={() => hasSlidIn && onDismiss()}
        />
      }
      backdropOpacity={showsMap ? 0.1 : 1}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      useNativeDriver
      onBackButtonPress={takesBackButton ? onDismiss : null}
      onModalShow={() => setHasSlidIn(true)}
      onModalHide={onHidden}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior='padding'
        style={[styles.avoider, { paddingTop: insets.top + TOP_GAP_PT }]}
      >
        <View
          role='dialog'
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={{
            paddingBottom: insets.bottom,
            maxHeight: isLow ? `${LOW_SHEET_SHARE * 100}%` : '100%',
          }}
          className='shrink rounded-t-[20px] border-thin border-hairline bg-card'
        >
          <View className='flex-row items-center gap-3 border-b border-separator py-1.5 pl-4 pr-1.5'>
            <IconDisc name={icon} tone='accent' />
            <Typography
              variant='heading'
              role='heading'
              isCompact
              numberOfLines={2}
              className='flex-1'
            >
              {title}
            </Typography>
            <DiscButton icon='close' tone='soft' label={t('close')} onPress={onDismiss} />
          </View>
          <ScrollView
            {...(followsGrowth && scrollOnGrowth)}
            className='grow-0'
            contentContainerClassName='gap-4 p-4'
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps='handled'
          >
            {children}
          </ScrollView>
          {footer && <View className='gap-2 border-t border-separator px-4 py-3'>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}
