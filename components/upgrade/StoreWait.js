import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import Typography from '../controls/Typography'
import { colors } from '../theme'

export default function StoreWait() {
  const { t } = useTranslation('upgrade')
  return (
    <View className='items-center gap-3 py-4'>
      <ActivityIndicator size='large' color={colors.accent} />
      <Typography tone='soft' aria-live='polite'>
        {t('waiting')}
      </Typography>
    </View>
  )
}
