import { Picture } from '@shopify/react-native-skia'
import { memo, useCallback, useMemo } from 'react'
import { paintFootprints, paintShadows } from '../../components/map/FlatPainting'
import { usePicture } from '../../components/map/usePicture'
import { mapColors } from '../../components/theme'
import { useCamera } from '../../state/useCamera'
import { useCenterSun } from '../../state/useCenterSun'
import { useDrawnRegion } from '../../state/useLiveView'
import { useScene } from '../../state/useScene'
import { sceneryIn } from '../../utils/blocks/Scenery'
import { buildScene } from '../../utils/shadow/Scene'
import { isSunUp } from '../../utils/shadow/ShadowRule'
import GroundCanvas from './GroundCanvas'
import { useStandingBlocks } from './useStandingBlocks'

const EMPTY_SCENE = buildScene([], { lat: 0, lon: 0 })

// Apart from the overlay, so that a new minute swaps a picture and leaves the canvas as it is.
const OverlayCanvas = memo(function OverlayCanvas({
  origin,
  isNight,
  shadows,
  footprints,
  blocks,
}) {
  return (
    <GroundCanvas testID='shadow-canvas' origin={origin} tint={isNight ? mapColors.night : null}>
      <Picture picture={shadows} />
      <Picture picture={footprints} />
      <Picture picture={blocks} />
    </GroundCanvas>
  )
})

/** The shadows at the viewed time and what casts them, all dimmed at night. */
export default function ShadowOverlay() {
  const scene = useScene().sceneToDraw ?? EMPTY_SCENE
  const sun = useCenterSun()
  const surface = useCamera().mode === 'satellite' ? 'satellite' : 'map'
  const region = useDrawnRegion(scene.frame)
  const { prisms, metresPerPoint, shadowStripAt } = useMemo(
    () => sceneryIn(scene, region),
    [scene, region]
  )

  const shadows = usePicture(
    useCallback(
      (canvas) => paintShadows(canvas, shadowStripAt(sun), surface),
      [shadowStripAt, sun, surface]
    )
  )
  const footprints = usePicture(
    useCallback(
      (canvas) => paintFootprints(canvas, prisms, { surface, metresPerPoint }),
      [prisms, surface, metresPerPoint]
    )
  )
  // Blocks would hide the photo.
  const blocks = useStandingBlocks(surface === 'satellite' ? EMPTY_SCENE : scene, sun)

  return (
    <OverlayCanvas
      origin={scene.origin}
      isNight={!isSunUp(sun)}
      shadows={shadows}
      footprints={footprints}
      blocks={blocks}
    />
  )
}
