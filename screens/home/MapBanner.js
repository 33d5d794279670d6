import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Banner from '../../components/home/Banner'
import { useAreas } from '../../state/useAreas'
import { useCamera } from '../../state/useCamera'
import { useLocation } from '../../state/useLocation'
import { useScene } from '../../state/useScene'
import { bboxContains } from '../../utils/geo/Bbox'
import { distanceBetweenM } from '../../utils/geo/Distance'
import TipBanner from './TipBanner'

// A dismissed warning is about a place, so it comes back in the next district.
const DISMISSAL_REACH_M = 2000

const ICONS = {
  denied: 'navigate-outline',
  unavailable: 'navigate-outline',
  loadFailed: 'alert-circle-outline',
  noData: 'business-outline',
  zoomedOut: 'add-circle-outline',
  drawingsOnly: 'pencil-outline',
  treesOnly: 'leaf-outline',
}

function hasOnlyTreesAt(point, areas) {
  const around = areas.filter(({ bbox }) => bboxContains(bbox, point))
  return around.length > 0 && around.every(({ buildingCount }) => buildingCount === 0)
}

/** Why the map may show fewer shadows than there are, or null. */
function dataWarningOf({ status, centerCoverage }, { camera, isZoomedOut }, areas) {
  if (status === 'failed') return 'loadFailed'
  if (centerCoverage === 'none') return 'noData'
  if (centerCoverage && isZoomedOut) return 'zoomedOut'
  if (centerCoverage === 'drawings') return 'drawingsOnly'
  if (centerCoverage && hasOnlyTreesAt(camera, areas)) return 'treesOnly'
  return null
}

/**
 * The one banner: location first, then missing data, then tips. It stays mounted while `isHidden`,
 * so that it remembers what was dismissed and sees which tips are followed.
 */
export default function MapBanner({ isHidden }) {
  const { t } = useTranslation('home')
  const { navigate } = useNavigation()
  const { camera, isZoomedOut } = useCamera()
  const { areas } = useAreas()
  const location = useLocation()
  const scene = useScene()
  const [dismissedAt, setDismissedAt] = useState({})

  const isDismissed = (name) =>
    name in dismissedAt && distanceBetweenM(dismissedAt[name], camera) < DISMISSAL_REACH_M
  const dataWarning = dataWarningOf(scene, { camera, isZoomedOut }, areas)
  const warning = [location.problem, dataWarning].find((name) => name && !isDismissed(name))
  if (!warning) return scene.status === 'ready' && <TipBanner isHidden={isHidden} />
  if (isHidden) return null

  const toAreas = { action: t('banner.seeAreas'), onPress: () => navigate('Areas') }
  const waysOut = {
    denied: toAreas,
    unavailable: toAreas,
    noData: toAreas,
    treesOnly: toAreas,
    loadFailed: { action: t('common:retry'), onPress: () => scene.retry() },
  }

  return (
    <Banner
      icon={ICONS[warning]}
      tone='sun'
      message={t(`banner.${warning}`)}
      {...waysOut[warning]}
      onDismiss={() => setDismissedAt({ ...dismissedAt, [warning]: camera })}
    />
  )
}
