import { Picture, VertexMode } from '@shopify/react-native-skia'
import { useCallback } from 'react'
import { paintMesh } from '../../components/map/FlatPainting'
import { usePicture } from '../../components/map/usePicture'
import { colors, mapColors } from '../../components/theme'
import { useCamera } from '../../state/useCamera'
import { footprintTrianglesOf } from '../../utils/blocks/Footprint'
import { outlineStripOf } from '../../utils/blocks/OutlineStrip'
import GroundCanvas from '../map/GroundCanvas'

const EDGE_WIDTH_PT = 1.5

/** The footprints of what an eraser will remove, in red. */
export default function ErasePreview({ prisms, origin }) {
  const edgeWidthM = EDGE_WIDTH_PT * useCamera().metresPerPoint
  const picture = usePicture(
    useCallback(
      (canvas) => {
        const edges = outlineStripOf(prisms, edgeWidthM)
        paintMesh(canvas, VertexMode.Triangles, footprintTrianglesOf(prisms), colors.error)
        paintMesh(canvas, VertexMode.TriangleStrip, edges, mapColors.erased)
      },
      [prisms, edgeWidthM]
    )
  )
  return (
    <GroundCanvas testID='erase-canvas' origin={origin}>
      <Picture picture={picture} />
    </GroundCanvas>
  )
}
