import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, TextInput, View } from 'react-native'
import DiscButton from '../controls/DiscButton'
import Icon from '../controls/Icon'
import { MAX_TEXT_SCALE } from '../controls/Typography'
import { colors } from '../theme'

// Room for the longest map links.
const MAX_TEXT_LENGTH = 2000

/** The Search screen's text field, with a spinner while it waits and a button that clears it. */
export default function SearchField({ text, isSearching, onChangeText, onSubmit }) {
  const { t } = useTranslation('search')
  const input = useRef(null)

  function clear() {
    onChangeText('')
    input.current.focus()
  }

  return (
    <View className='flex-1 justify-center'>
      <TextInput
        ref={input}
        role='searchbox'
        aria-label={t('field')}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        placeholder={t('placeholder')}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        autoCapitalize='none'
        autoComplete='off'
        autoCorrect={false}
        returnKeyType='search'
        keyboardAppearance='dark'
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        className={`min-h-11 rounded-[10px] border border-outline bg-page py-2 pl-10 text-heading text-white ${text ? 'pr-11' : 'pr-2'}`}
      />
      <View pointerEvents='none' className='absolute left-3'>
        {isSearching ? (
          <ActivityIndicator aria-label={t('searching')} color={colors.muted} />
        ) : (
          <Icon name='search' sizePt={18} tone='muted' />
        )}
      </View>
      {text !== '' && (
        <DiscButton
          icon='close-circle'
          tone='muted'
          label={t('clear')}
          className='absolute right-0'
          onPress={clear}
        />
      )}
    </View>
  )
}
