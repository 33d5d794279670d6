import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import DiscButton from './DiscButton'
import Typography from './Typography'

const FILL = { flex: 1 }

/**
 * A full screen with a Back button, clear of the system bars and the keyboard.
 * `headerContent` follows the title, or takes its place.
 */
export default function Page({ title, headerContent, onBack, children }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <View className='flex-1 bg-page' style={{ paddingBottom: insets.bottom }}>
      <View className='border-b border-separator bg-card' style={{ paddingTop: insets.top }}>
        <View className='min-h-14 flex-row items-center gap-1 py-1 pl-1 pr-3'>
          <DiscButton icon='chevron-back' label={t('back')} onPress={() => onBack()} />
          {title && (
            <Typography variant='title' role='heading' isCompact className='flex-1'>
              {title}
            </Typography>
          )}
          {headerContent}
        </View>
      </View>
      {/* Edge to edge, Android no longer resizes the window for the keyboard either. */}
      <KeyboardAvoidingView behavior='padding' style={FILL}>
        {children}
      </KeyboardAvoidingView>
    </View>
  )
}

/** The scrolling body of a Page that holds cards rather than a list. */
export function PageBody({ children }) {
  return (
    <ScrollView
      contentContainerClassName='grow gap-6 px-3 py-4'
      keyboardShouldPersistTaps='handled'
    >
      {children}
    </ScrollView>
  )
}
