import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import Typography from '../../components/controls/Typography'
import { useSheet } from '../../state/useSheet'

/** Heads a list that the free plan limits: says how, and offers the feature that lifts it. */
export default function UpgradeNotice({ feature, message }) {
  const { t } = useTranslation('upgrade')
  const { openSheet } = useSheet()
  return (
    <View className='mx-3 mt-3 gap-3 rounded-2xl bg-sunTint p-4'>
      <Typography>{message}</Typography>
      <Button label={t('plan.upgrade')} onPress={() => openSheet('upgrade', { feature })} />
    </View>
  )
}
