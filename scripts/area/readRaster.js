import { fromArrayBuffer } from 'geotiff'
import proj4 from 'proj4'

/** Reads a north-up GeoTIFF's bytes into the raster that `canopyCastersOf` takes. */
export async function readRaster(bytes) {
  const image = await (await fromArrayBuffer(new Uint8Array(bytes).buffer)).getImage()
  const keys = image.getGeoKeys()
  const projection = `EPSG:${keys?.ProjectedCSTypeGeoKey ?? keys?.GeographicTypeGeoKey}`
  if (!proj4.defs(projection)) {
    throw new Error('The raster is not in WGS84, UTM or Web Mercator. Convert it with gdalwarp.')
  }
  const toDegrees = proj4(projection, 'EPSG:4326')
  const [originX, originY] = image.getOrigin()
  const [stepX, stepY] = image.getResolution()
  const [values] = await image.readRasters({ samples: [0] })
  const noData = image.getGDALNoData()
  return {
    heightsM: Float32Array.from(values, (value) => (value === noData ? NaN : value)),
    columnCount: image.getWidth(),
    rowCount: image.getHeight(),
    positionAt: (column, row) =>
      toDegrees.forward([originX + column * stepX, originY + row * stepY]),
  }
}
