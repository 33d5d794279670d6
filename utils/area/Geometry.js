// Reads GeoJSON geometry as files really hold it: with numbers as text, a third coordinate, or gaps.

const asList = (value) => (Array.isArray(value) ? value : [])
const asNumber = (value) => (typeof value === 'number' ? value : Number(value || NaN))

const toPosition = (value) => [asNumber(value?.[0]), asNumber(value?.[1])]
const toLine = (value) => asList(value).map(toPosition)
const toPolygon = (value) => asList(value).map(toLine)

/** A geometry's `{points, line, polygons}`, of which at most one holds anything. */
export function shapesOf(geometry) {
  const shapes = { points: [], line: [], polygons: [] }
  const { type, coordinates } = geometry ?? {}
  if (type === 'Point') shapes.points = [toPosition(coordinates)]
  if (type === 'MultiPoint') shapes.points = toLine(coordinates)
  if (type === 'LineString') shapes.line = toLine(coordinates)
  if (type === 'MultiLineString') shapes.line = toLine(coordinates?.[0])
  if (type === 'Polygon') shapes.polygons = [toPolygon(coordinates)]
  if (type === 'MultiPolygon') shapes.polygons = asList(coordinates).map(toPolygon)
  return shapes
}

/** Whether a position can be a longitude and a latitude. */
export function isOnGlobe(position) {
  return Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90
}
