import { useTranslation } from 'react-i18next'
import DiscButton from '../../components/controls/DiscButton'
import CompassNeedle from '../../components/map/CompassNeedle'
import { useCameraActions } from '../../state/useCamera'
import { useLiveAngleDeg } from '../../state/useLiveView'

/** Points north while the map is turned, and turns it back. */
export default function CompassControl() {
  const { t } = useTranslation('map')
  const { faceNorth } = useCameraActions()
  const headingDeg = useLiveAngleDeg('headingDeg')
  if (headingDeg === 0) return null

  return (
    <DiscButton label={t('faceNorth')} surface='floating' onPress={faceNorth}>
      <CompassNeedle headingDeg={headingDeg} />
    </DiscButton>
  )
}
