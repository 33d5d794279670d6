import { Canvas, Fill, Group } from '@shopify/react-native-skia'
import { useCallback, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLiveValue } from '../../state/useLiveView'
import { groundMatrixOf } from '../../utils/camera/Ground'
import { farEdgeYOf } from '../../utils/camera/Projection'
import { createLocalFrame } from '../../utils/geo/LocalFrame'
import { useCoveredPt } from './useCoveredPt'

// Google's terms forbid covering or dimming its logo, in the map's bottom left corner.
const LOGO_CORNER = { widthPt: 84, heightPt: 34, radiusPt: 12 }

/** The logo's corner, which reaches past the map's edges so that only its inner corner is round. */
function logoCornerAbove(bottomPt) {
  const { widthPt, heightPt, radiusPt } = LOGO_CORNER
  const rect = {
    x: -radiusPt,
    y: bottomPt - heightPt,
    width: widthPt + radiusPt,
    height: heightPt + radiusPt,
  }
  return { rect, rx: radiusPt, ry: radiusPt }
}

function groundRectOf({ camera, viewport }) {
  const y = farEdgeYOf(camera, viewport)
  return { x: 0, y, width: viewport.widthPt, height: viewport.heightPt - y }
}

/**
 * A canvas over the whole map, whose Skia children draw in metres east and north of `origin` and
 * stay on the ground as the camera moves. `tint` is a colour to lay over them and the map.
 */
export default function GroundCanvas({ origin: { lat, lon }, tint, testID, children }) {
  const frame = useMemo(() => createLocalFrame({ lat, lon }), [lat, lon])
  const matrix = useLiveValue(
    useCallback(({ camera, viewport }) => groundMatrixOf(camera, viewport, frame), [frame])
  )
  const coveredPt = useCoveredPt()
  const logoCorner = useLiveValue(
    useCallback(({ viewport }) => logoCornerAbove(viewport.heightPt - coveredPt), [coveredPt])
  )
  const groundRect = useLiveValue(groundRectOf)

  return (
    <View pointerEvents='none' style={StyleSheet.absoluteFill}>
      {/* An iPhone's default, P3, would convert the hours that the heat map keeps as colours. */}
      <Canvas testID={testID} colorSpace='srgb' style={StyleSheet.absoluteFill}>
        <Group clip={logoCorner} invertClip>
          <Group clip={groundRect}>
            <Group matrix={matrix}>{children}</Group>
          </Group>
          {tint && <Fill color={tint} />}
        </Group>
      </Canvas>
    </View>
  )
}
