// Records the stand-in map's pictures.

import { createPicture, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia'
import { basemapColors, STREET_STYLES } from './style'

const NAME_SIZE_PT = 9.5
const NAME_HALO_PT = 2.5
const NAMES_FROM_ZOOM = 15.5
const SAME_NAME_APART_PT = 260

// Both hold everything that is drawn: an area in metres, and three worlds side by side in degrees.
const AREA_RECT = { x: -10000, y: -10000, width: 20000, height: 20000 }
const WORLDS_RECT = { x: -540, y: -180, width: 1080, height: 360 }

/** A stroke when it has a width, where 0 is a hairline, and otherwise a fill. */
function paintOf(color, width) {
  const paint = Skia.Paint()
  paint.setColor(Skia.Color(color))
  if (width === undefined) return paint
  paint.setStyle(PaintStyle.Stroke)
  paint.setStrokeWidth(width)
  paint.setStrokeCap(StrokeCap.Round)
  paint.setStrokeJoin(StrokeJoin.Round)
  return paint
}

function drawPaths(canvas, pathTexts, color, width) {
  const paint = paintOf(color, width)
  for (const pathText of pathTexts) {
    const path = Skia.Path.MakeFromSVGString(pathText)
    canvas.drawPath(path, paint)
    path.dispose()
  }
  paint.dispose()
}

let nameFont
function loadNameFont() {
  const data = Skia.Data.fromBase64(require('./data/font.json').base64)
  const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(data), NAME_SIZE_PT)
  font.setLinearMetrics(true)
  return font
}

/** The names that fit their stretch of street and keep clear of those on longer stretches. */
function chooseNames(names, metresPerPt) {
  const chosen = []
  for (const run of names) {
    const widthPt = nameFont.getTextWidth(run.name)
    const isCrowdedBy = (other) => {
      const apartPt = other.name === run.name ? SAME_NAME_APART_PT : (widthPt + other.widthPt) / 2
      return Math.hypot(other.x - run.x, other.y - run.y) < apartPt * metresPerPt
    }
    const fits = widthPt * metresPerPt < run.lengthM
    if (fits && !chosen.some(isCrowdedBy)) chosen.push({ ...run, widthPt })
  }
  return chosen
}

function drawNames(canvas, names, metresPerPt) {
  nameFont ??= loadNameFont()
  const paints = [paintOf(basemapColors.road, NAME_HALO_PT), paintOf(basemapColors.name)]
  for (const { name, x, y, angleDeg, widthPt } of chooseNames(names, metresPerPt)) {
    canvas.save()
    canvas.translate(x, y)
    canvas.rotate(angleDeg, 0, 0)
    canvas.scale(metresPerPt, -metresPerPt)
    paints.forEach((paint) =>
      canvas.drawText(name, -widthPt / 2, NAME_SIZE_PT / 3, paint, nameFont)
    )
    canvas.restore()
  }
  paints.forEach((paint) => paint.dispose())
}

/** A sample area with the detail that suits a zoom, in its local metres. */
export function paintArea({ paths, names }, { zoom, metresPerPt }) {
  return createPicture((canvas) => {
    for (const { layer, color, widthM, fromZoom = 0 } of STREET_STYLES) {
      if (zoom >= fromZoom) drawPaths(canvas, paths[layer] ?? [], color, widthM)
    }
    if (zoom >= NAMES_FROM_ZOOM) drawNames(canvas, names, metresPerPt)
  }, AREA_RECT)
}

/** The Mercator world in degrees of longitude, repeated to the west and the east. */
export function paintWorld(countries) {
  return createPicture((canvas) => {
    canvas.translate(-360, 0)
    for (let copy = 0; copy < 3; copy++) {
      drawPaths(canvas, countries, basemapColors.land)
      drawPaths(canvas, countries, basemapColors.border, 0)
      canvas.translate(360, 0)
    }
  }, WORLDS_RECT)
}
