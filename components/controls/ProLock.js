import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from './Icon'

/** What a screen reader adds to the name of a locked control. */
export function useProHint(isLocked) {
  const { t } = useTranslation()
  return isLocked ? t('needsPro') : undefined
}

/** The small lock that marks a Pro control for a free user. */
export default function ProLock({ className = '' }) {
  return (
    <View className={`h-4 w-4 items-center justify-center rounded-full bg-sun ${className}`}>
      <Icon name='lock-closed' sizePt={9} tone='ink' />
    </View>
  )
}
