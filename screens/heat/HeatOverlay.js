import { Group, Paint, Picture } from '@shopify/react-native-skia'
import { useCallback } from 'react'
import { paintHeatMap } from '../../components/heat/HeatPainting'
import { usePicture } from '../../components/map/usePicture'
import { useHeatMap } from '../../state/useHeatMap'
import GroundCanvas from '../map/GroundCanvas'

// The map's street names show through. A picture whose figures no longer hold fades.
const OPACITY = 0.82
const OUTDATED_OPACITY = 0.45

/** The heat map on the ground. */
export default function HeatOverlay() {
  const { heatMap, staleness } = useHeatMap()
  const picture = usePicture(useCallback((canvas) => paintHeatMap(canvas, heatMap), [heatMap]))

  return (
    <GroundCanvas testID='heat-canvas' origin={heatMap.request.scene.origin}>
      <Group layer={<Paint opacity={staleness === 'outdated' ? OUTDATED_OPACITY : OPACITY} />}>
        <Picture picture={picture} />
      </Group>
    </GroundCanvas>
  )
}
