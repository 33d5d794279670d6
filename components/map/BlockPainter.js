import {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia'
import { createBlockMesher } from '../../utils/blocks/BlockMesh'
import { PALETTE_SIZE, paletteBytesFor } from '../../utils/blocks/Palette'
import { metresPerPointAt } from '../../utils/camera/Ground'
import { blockMaterials } from '../theme'
import { CROSSHAIR_RADIUS_PT } from './DirectionArrows'

const PALETTE_FORMAT = {
  ...PALETTE_SIZE,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Opaque,
}

function paintUnder(sun) {
  const bytes = Skia.Data.fromBytes(paletteBytesFor(sun, blockMaterials))
  const image = Skia.Image.MakeImage(PALETTE_FORMAT, bytes, PALETTE_SIZE.width * 4)
  const { Clamp } = TileMode
  const shader = image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None)
  const paint = Skia.Paint()
  paint.setShader(shader)
  // The paint holds on to what it needs of these.
  for (const part of [shader, image, bytes]) part.dispose()
  return paint
}

function toVertices(mesh) {
  if (!mesh) return null
  const { positions, swatches, indices } = mesh
  return Skia.MakeVertices(VertexMode.Triangles, positions, swatches, undefined, indices)
}

/** The badge describes the ground in the crosshair, so no block may hide that ground. */
function clipOutCrosshair(canvas, camera, frame) {
  const { x, y } = frame.toLocal(camera)
  const radiusM = CROSSHAIR_RADIUS_PT * metresPerPointAt(camera)
  const rect = { x: x - radiusM, y: y - radiusM, width: 2 * radiusM, height: 2 * radiusM }
  canvas.clipRRect({ rect, rx: radiusM, ry: radiusM }, ClipOp.Difference, false)
}

/** Keeps the Skia object that `make` gave for the last input, and disposes of the one before. */
function keepLast(make) {
  let last = null
  function dispose() {
    last?.made?.dispose()
    last = null
  }
  function get(input) {
    if (last?.input !== input) {
      dispose()
      last = { input, made: make(input) }
    }
    return last.made
  }
  return { get, dispose }
}

/** Paints a scene's blocks. A pan remakes only their shapes, and a scrub only their colours. */
export function createBlockPainter(scene) {
  const meshFor = createBlockMesher(scene)
  const shapes = keepLast((view) => toVertices(meshFor(view)))
  const colors = keepLast(paintUnder)

  return {
    paint(canvas, view, { sun, hasCrosshair }) {
      const vertices = shapes.get(view)
      if (!vertices) return
      if (hasCrosshair) clipOutCrosshair(canvas, view.camera, scene.frame)
      canvas.drawVertices(vertices, BlendMode.Src, colors.get(sun))
    },
    dispose() {
      shapes.dispose()
      colors.dispose()
    },
  }
}
