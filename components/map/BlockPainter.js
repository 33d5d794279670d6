import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia'
import { createBlockMesher } from '../../utils/blocks/BlockMesh'
import { PALETTE_SIZE, paletteBytesFor } from '../../utils/blocks/Palette'
import { blockMaterials } from '../theme'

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
    paint(canvas, view, sun) {
      const vertices = shapes.get(view)
      if (vertices) canvas.drawVertices(vertices, BlendMode.Src, colors.get(sun))
    },
    dispose() {
      shapes.dispose()
      colors.dispose()
    },
  }
}
