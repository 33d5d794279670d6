import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import ListRow from '../controls/ListRow'
import Typography from '../controls/Typography'
import { colors } from '../theme'

/** A point's address over its coordinates. Until there is an address, it says why not. */
export default function AddressCard({ address, coordinates, isOffline }) {
  const { t } = useTranslation('places')
  const whyMissing = isOffline ? t('search:offline') : t('findingAddress')
  return (
    <View aria-live='polite' className='rounded-2xl bg-page'>
      <ListRow
        icon={isOffline ? 'cloud-offline-outline' : 'location'}
        iconTone={isOffline ? 'sun' : 'soft'}
        title={address ?? whyMissing}
        detail={coordinates}
      >
        {!address && !isOffline && <ActivityIndicator color={colors.muted} />}
      </ListRow>
      {isOffline && (
        <Typography variant='body' tone='soft' className='px-4 pb-3'>
          {t('addressLater')}
        </Typography>
      )}
    </View>
  )
}
