import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import DiscButton from '../../components/controls/DiscButton'
import { colors } from '../../components/theme'
import { useLocation } from '../../state/useLocation'

export default function LocateButton() {
  const { t } = useTranslation('home')
  const { isLocating, locate } = useLocation()
  return (
    <DiscButton
      label={t('locate')}
      icon='locate'
      surface='floating'
      aria-busy={isLocating}
      onPress={locate}
    >
      {isLocating ? <ActivityIndicator color={colors.white} /> : null}
    </DiscButton>
  )
}
