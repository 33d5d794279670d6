import { useTranslation } from 'react-i18next'
import { useEntitlement } from '../../state/useEntitlement'
import { usePlaces } from '../../state/usePlaces'
import { FREE_PLACE_LIMIT } from '../../utils/plan/Plan'
import UpgradeNotice from '../upgrade/UpgradeNotice'

/** Tells a free user that no place is left, or why some are read-only. */
export default function PlaceAllowance() {
  const { t } = useTranslation('places')
  const { allows } = useEntitlement()
  const placeCount = usePlaces().places.length
  if (allows('morePlaces', { placeCount })) return null

  const note = placeCount > FREE_PLACE_LIMIT ? 'overLimit' : 'atLimit'
  return <UpgradeNotice feature='morePlaces' message={t(note, { limit: FREE_PLACE_LIMIT })} />
}
