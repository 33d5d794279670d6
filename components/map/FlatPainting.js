// Paints what lies flat on the ground, in a scene's metres, on a canvas that starts out clear.

import { BlendMode, Skia, VertexMode } from '@shopify/react-native-skia'
import { casterLooks } from '../theme'

/** Replaces what is there rather than blending with it, so overlapping shadows are one shade. */
export function paintVertices(canvas, verticesList, color) {
  const paint = Skia.Paint()
  paint.setColor(Skia.Color(color))
  paint.setBlendMode(BlendMode.Src)
  for (const vertices of verticesList) canvas.drawVertices(vertices, BlendMode.Src, paint)
  paint.dispose()
}

/** The same for `{x, y}` points that are painted only once. */
export function paintMesh(canvas, vertexMode, points, color) {
  if (points.length === 0) return
  const vertices = Skia.MakeVertices(vertexMode, points)
  paintVertices(canvas, [vertices], color)
  vertices.dispose()
}

/** `surface` is what the map shows underneath: 'map' or 'satellite'. */
export function paintShadows(canvas, strip, surface) {
  paintMesh(canvas, VertexMode.TriangleStrip, strip, casterLooks[surface].shadow)
}
