import { Circle, Group, Path } from '@shopify/react-native-skia'
import { useCallback } from 'react'
import { colors, mapColors } from '../../components/theme'
import { useCamera } from '../../state/useCamera'
import { useLiveValue } from '../../state/useLiveView'
import { useIsReportOpen, useSpot } from '../../state/useSpot'
import { sightOf } from '../../utils/blocks/Sight'
import { toPrism } from '../../utils/shadow/Prism'
import GroundCanvas from '../map/GroundCanvas'

const EDGE_WIDTH_PT = 2.5
const FILL_OPACITY = 0.4
const DOT_RADIUS_PT = 6

/** A Skia transform that raises what is drawn on the ground to a height among the 3D blocks. */
function useRise(heightM, frame) {
  const hasBlocks = useCamera().mode !== 'satellite'
  return useLiveValue(
    useCallback(
      (view) => {
        const { eye, spreadAt } = sightOf(view, frame)
        const scale = hasBlocks ? spreadAt(heightM) : 1
        return [{ translate: [eye.x, eye.y] }, { scale }, { translate: [-eye.x, -eye.y] }]
      },
      [hasBlocks, heightM, frame]
    )
  )
}

function svgOutlineOf({ rings }) {
  return rings.map((ring) => `M ${ring.map((metres) => metres.toFixed(2)).join(' ')} Z`).join(' ')
}

function Marks({ spot: { scene, point, surface }, caster }) {
  const { metresPerPoint } = useCamera()
  const toRoof = useRise(caster?.heightM ?? 0, scene.frame)
  const toSpot = useRise(point.aboveGroundM ?? surface.heightM, scene.frame)

  const outline = caster && svgOutlineOf(toPrism(caster, scene.frame))
  const dot = scene.frame.toLocal(point)
  const dotRadiusM = DOT_RADIUS_PT * metresPerPoint
  const edgeWidthM = EDGE_WIDTH_PT * metresPerPoint

  return (
    <GroundCanvas origin={scene.origin} testID='spot-canvas'>
      {outline && (
        <Group transform={toRoof} color={mapColors.highlight}>
          <Path path={outline} opacity={FILL_OPACITY} />
          <Path path={outline} style='stroke' strokeJoin='round' strokeWidth={edgeWidthM} />
        </Group>
      )}
      <Group transform={toSpot}>
        <Circle c={dot} r={dotRadiusM + edgeWidthM} color={colors.white} />
        <Circle c={dot} r={dotRadiusM} color={colors.filled} />
      </Group>
    </GroundCanvas>
  )
}

/** The report on the map: the point used, and what takes its sun. A point on a wall stays shown. */
export default function SpotOverlay() {
  const { spot, highlighted } = useSpot()
  const isReportOpen = useIsReportOpen()
  if (!spot || !(isReportOpen || spot.wall)) return null
  return <Marks spot={spot} caster={isReportOpen ? highlighted?.caster : null} />
}
