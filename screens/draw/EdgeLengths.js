import { View } from 'react-native'
import Typography from '../../components/controls/Typography'
import { useCamera } from '../../state/useCamera'
import { useFormat } from '../../state/useFormat'
import { measureEdges } from '../../utils/draw/Outline'
import GroundMarker from '../map/GroundMarker'

// On a shorter edge the figure would run into the corners. Zooming in brings it back.
const MIN_EDGE_PT = 56
// Below this, whole metres are too coarse to lay out a shed.
const SHORT_EDGE_M = 20

/** The length of each edge of an outline, at its middle. */
export default function EdgeLengths({ vertices }) {
  const format = useFormat()
  const { metresPerPoint } = useCamera()
  const edges = measureEdges(vertices).filter(
    ({ lengthM }) => lengthM / metresPerPoint >= MIN_EDGE_PT
  )

  return edges.map(({ middle, lengthM }, index) => (
    <GroundMarker key={index} point={middle}>
      <View pointerEvents='none' className='rounded-md bg-floating px-1 py-0.5'>
        <Typography variant='caption' isCompact>
          {format.length(lengthM, lengthM < SHORT_EDGE_M ? 1 : 0)}
        </Typography>
      </View>
    </GroundMarker>
  ))
}
