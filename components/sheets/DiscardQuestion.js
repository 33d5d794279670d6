import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../controls/Button'
import Typography from '../controls/Typography'

/** Asks before unsaved work is dropped. */
export default function DiscardQuestion({ question, onKeep, onDiscard }) {
  const { t } = useTranslation()
  return (
    <View className='gap-2'>
      <Typography variant='strong' role='alert' aria-live='polite'>
        {question}
      </Typography>
      <View className='flex-row gap-2'>
        <Button kind='secondary' label={t('keepEditing')} className='flex-1' onPress={onKeep} />
        <Button kind='danger' label={t('discard')} className='flex-1' onPress={onDiscard} />
      </View>
    </View>
  )
}
