import { Skia, VertexMode } from '@shopify/react-native-skia'
import { footprintTrianglesOf } from '../../utils/blocks/Footprint'
import { outlineStripOf } from '../../utils/blocks/OutlineStrip'
import { CASTER_SOURCES } from '../../utils/blocks/Scenery'
import { casterLooks } from '../theme'
import { paintVertices } from './FlatPainting'

/** A group's `{source, fill, edge}` for each source that it has. */
function shapesOf(group, edgeWidthM) {
  return CASTER_SOURCES.flatMap((source) => {
    const prisms = group.prisms.filter(({ caster }) => caster.source === source)
    const triangles = footprintTrianglesOf(prisms)
    if (triangles.length === 0) return []
    // Outside the walls it would show as a bright line round the foot of a block in shade.
    const outline = outlineStripOf(prisms, edgeWidthM, { isInside: true })
    const fill = Skia.MakeVertices(VertexMode.Triangles, triangles)
    const edge = Skia.MakeVertices(VertexMode.TriangleStrip, outline)
    return { source, fill, edge }
  })
}

/**
 * Paints roofs, trees and drawings from above. Handing them all to Skia takes more than a frame, so
 * it keeps each of the scene's groups until a pan has left that group behind.
 */
export function createFootprintPainter(edgeWidthM) {
  const shapesByGroup = new Map()

  function keepOnly(groups) {
    const wanted = new Set(groups)
    shapesByGroup.forEach((shapes, group) => {
      if (wanted.has(group)) return
      shapes.flatMap(({ fill, edge }) => [fill, edge]).forEach((vertices) => vertices.dispose())
      shapesByGroup.delete(group)
    })
  }

  function paint(canvas, groups, surface) {
    keepOnly(groups)
    const shapes = groups.flatMap((group) => {
      if (!shapesByGroup.has(group)) shapesByGroup.set(group, shapesOf(group, edgeWidthM))
      return shapesByGroup.get(group)
    })
    for (const source of CASTER_SOURCES) {
      const ofSource = shapes.filter((shape) => shape.source === source)
      for (const part of ['fill', 'edge']) {
        const verticesList = ofSource.map((shape) => shape[part])
        paintVertices(canvas, verticesList, casterLooks[surface][source][part])
      }
    }
  }

  return { paint, dispose: () => keepOnly([]) }
}
