// Paints what lies flat on the ground, in a scene's metres, on a canvas that starts out clear.

import { BlendMode, Skia, VertexMode } from '@shopify/react-native-skia'
import { footprintTrianglesOf, outlineStripOf } from '../../utils/blocks/Footprint'
import { casterLooks } from '../theme'

// Lowest first: a crown may hang over a roof.
const SOURCES = ['building', 'canopy', 'structure']

/** Replaces what is there rather than blending with it, so overlapping shadows are one shade. */
export function paintMesh(canvas, vertexMode, points, color) {
  if (points.length === 0) return
  const vertices = Skia.MakeVertices(vertexMode, points)
  const paint = Skia.Paint()
  paint.setColor(Skia.Color(color))
  paint.setBlendMode(BlendMode.Src)
  canvas.drawVertices(vertices, BlendMode.Src, paint)
  paint.dispose()
  vertices.dispose()
}

/** `surface` is what the map shows underneath: 'map' or 'satellite'. */
export function paintShadows(canvas, strip, surface) {
  paintMesh(canvas, VertexMode.TriangleStrip, strip, casterLooks[surface].shadow)
}

/** Roofs, trees and drawings from above. */
export function paintFootprints(canvas, prisms, { surface, metresPerPoint }) {
  const { edgeWidthPt, ...looks } = casterLooks[surface]
  for (const source of SOURCES) {
    const ofSource = prisms.filter(({ caster }) => caster.source === source)
    const edges = outlineStripOf(ofSource, edgeWidthPt * metresPerPoint)
    paintMesh(canvas, VertexMode.Triangles, footprintTrianglesOf(ofSource), looks[source].fill)
    paintMesh(canvas, VertexMode.TriangleStrip, edges, looks[source].edge)
  }
}
