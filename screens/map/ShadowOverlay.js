import { Picture } from '@shopify/react-native-skia'
import { memo } from 'react'
import { mapColors } from '../../components/theme'
import { useCamera } from '../../state/useCamera'
import { useCenterSun } from '../../state/useCenterSun'
import { useScene } from '../../state/useScene'
import { useIsReportOpen } from '../../state/useSpot'
import { buildScene } from '../../utils/shadow/Scene'
import { isSunUp } from '../../utils/shadow/ShadowRule'
import GroundCanvas from './GroundCanvas'
import { useOverlayPictures } from './useOverlayPictures'

const EMPTY_SCENE = buildScene([], { lat: 0, lon: 0 })

// Memoised, so that a new minute only swaps a picture and doesn't render the canvas again.
const OverlayCanvas = memo(function OverlayCanvas({
  origin,
  isNight,
  shadows,
  footprints,
  roofShadows,
  blocks,
}) {
  return (
    <GroundCanvas testID='shadow-canvas' origin={origin} tint={isNight ? mapColors.night : null}>
      <Picture picture={shadows} />
      <Picture picture={footprints} />
      <Picture picture={roofShadows} />
      <Picture picture={blocks} />
    </GroundCanvas>
  )
})

/** The shadows at the viewed time and what casts them, all dimmed at night. */
export default function ShadowOverlay() {
  const scene = useScene().sceneToDraw ?? EMPTY_SCENE
  const sun = useCenterSun()
  const surface = useCamera().mode === 'satellite' ? 'satellite' : 'map'
  const hasCrosshair = !useIsReportOpen()
  const pictures = useOverlayPictures(scene, { sun, surface, hasCrosshair })

  return <OverlayCanvas origin={scene.origin} isNight={!isSunUp(sun)} {...pictures} />
}
