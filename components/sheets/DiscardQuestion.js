import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../controls/Button'
import Typography from '../controls/Typography'

/** Asks before something is lost for good: unsaved work, unless the labels say otherwise. */
export default function DiscardQuestion({ question, keepLabel, discardLabel, onKeep, onDiscard }) {
  const { t } = useTranslation()
  return (
    <View className='gap-2'>
      <Typography variant='strong' isCompact role='alert' aria-live='polite'>
        {question}
      </Typography>
      <View className='flex-row gap-2'>
        <Button
          kind='secondary'
          label={keepLabel ?? t('keepEditing')}
          isCompact
          className='flex-1'
          onPress={onKeep}
        />
        <Button
          kind='danger'
          label={discardLabel ?? t('discard')}
          isCompact
          className='flex-1'
          onPress={onDiscard}
        />
      </View>
    </View>
  )
}
