// Paints what lies flat on the ground, in a scene's metres, on a canvas that starts out clear.

import { BlendMode, ClipOp, Skia, VertexMode } from '@shopify/react-native-skia'
import { footprintTrianglesOf } from '../../utils/blocks/Footprint'
import { casterLooks, colors } from '../theme'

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

/** Paints the part of a strip that lies on a roof, and not under any of the `higher` prisms. */
export function paintRoofShadows(canvas, { roof, higher }, strip, surface) {
  const size = { width: roof.maxX - roof.minX, height: roof.maxY - roof.minY }
  const keepInsideMask = Skia.Paint()
  keepInsideMask.setBlendMode(BlendMode.DstIn)

  const saveCount = canvas.save()
  // This keeps the two layers small.
  canvas.clipRect({ x: roof.minX, y: roof.minY, ...size }, ClipOp.Intersect, false)
  canvas.saveLayer()
  paintShadows(canvas, strip, surface)
  canvas.saveLayer(keepInsideMask)
  paintMesh(canvas, VertexMode.Triangles, footprintTrianglesOf([roof]), colors.white)
  paintMesh(canvas, VertexMode.Triangles, footprintTrianglesOf(higher), 'transparent')
  canvas.restoreToCount(saveCount)
  keepInsideMask.dispose()
}
