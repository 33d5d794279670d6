import {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  Skia,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia'
import { atlasPixelsOf } from '../../utils/heatMap/Atlas'
import { paintMesh } from '../map/FlatPainting'
import { heatRamp, mapColors } from '../theme'

// B and C of Mitchell's cubic filter: smooth, with next to no ringing beside a sharp shadow.
const SMOOTHING = [1 / 3, 1 / 3]

// Hours are smoothed first and coloured after, so every colour on the map is one of the legend's.
const COLOR_BY_HOURS = `
  const int LAST_STOP = ${heatRamp.length - 1};
  uniform shader atlas;
  uniform half4 ramp[LAST_STOP + 1];
  uniform half4 hatchColor;

  half4 main(float2 texel) {
    half4 cell = atlas.eval(texel);
    half4 heat = ramp[0];
    for (int stop = 1; stop <= LAST_STOP; stop++) {
      heat = mix(heat, ramp[stop], saturate(cell.r * half(LAST_STOP) - half(stop - 1)));
    }
    float fromStripe = abs(fract(texel.x - texel.y) - 0.5);
    half4 hatch = hatchColor * half(1.0 - smoothstep(0.02, 0.1, fromStripe));
    return mix(heat, hatch, smoothstep(0.45, 0.55, cell.g));
  }
`
const PALETTE = [...heatRamp, mapColors.hatch].flatMap((color) => [...Skia.Color(color)])

// Compiled for the first heat map, so that it costs a launch nothing.
let colorByHours = null

/** A paint that colours a mesh from the heat map's atlas. */
function heatPaintOf(heatMap) {
  const { width, height } = heatMap.atlas
  const pixels = atlasPixelsOf(heatMap)
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul }
  const data = Skia.Data.fromBytes(pixels)
  const image = Skia.Image.MakeImage(format, data, pixels.length / height)
  const smoothed = image.makeShaderCubic(TileMode.Clamp, TileMode.Clamp, ...SMOOTHING)
  colorByHours ??= Skia.RuntimeEffect.Make(COLOR_BY_HOURS)
  const colored = colorByHours.makeShaderWithChildren(PALETTE, [smoothed])
  const paint = Skia.Paint()
  paint.setShader(colored)
  // The paint keeps what it needs of these.
  for (const made of [colored, smoothed, image, data]) made.dispose()
  return paint
}

function paintSurfaces(canvas, { corners, texels }, paint) {
  if (corners.length === 0) return
  const vertices = Skia.MakeVertices(VertexMode.Triangles, corners, texels)
  canvas.drawVertices(vertices, BlendMode.Src, paint)
  vertices.dispose()
}

/** Paints a heat map, opaque, in its scene's metres. */
export function paintHeatMap(canvas, heatMap) {
  const { grid, atlas, buildings } = heatMap
  const paint = heatPaintOf(heatMap)
  const size = { width: grid.maxX - grid.minX, height: grid.maxY - grid.minY }
  canvas.clipRect({ x: grid.minX, y: grid.minY, ...size }, ClipOp.Intersect, false)
  paintSurfaces(canvas, atlas.ground, paint)
  paintMesh(canvas, VertexMode.Triangles, buildings.plainRoofs, mapColors.blank)
  paintSurfaces(canvas, atlas.tops, paint)
  paintMesh(canvas, VertexMode.TriangleStrip, buildings.outlines, heatRamp[0])
  paint.dispose()
}
