import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import Typography from '../../components/controls/Typography'
import { useEntitlement } from '../../state/useEntitlement'
import { usePlaces } from '../../state/usePlaces'
import { useSheet } from '../../state/useSheet'
import { FREE_PLACE_LIMIT } from '../../utils/plan/Plan'

/** Tells a free user that no place is left, or why some are read-only. */
export default function PlaceAllowance() {
  const { t } = useTranslation('places')
  const { allows } = useEntitlement()
  const { openSheet } = useSheet()
  const placeCount = usePlaces().places.length
  if (allows('morePlaces', { placeCount })) return null

  const note = placeCount > FREE_PLACE_LIMIT ? 'overLimit' : 'atLimit'
  return (
    <View className='m-3 gap-3 rounded-2xl bg-sunTint p-4'>
      <Typography>{t(note, { limit: FREE_PLACE_LIMIT })}</Typography>
      <Button
        label={t('upgrade:plan.upgrade')}
        onPress={() => openSheet('upgrade', { feature: 'morePlaces' })}
      />
    </View>
  )
}
