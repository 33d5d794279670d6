// The 150 Helsinki buildings on which the reference shade and sun hours were worked out.

import { readFileSync } from 'node:fs'
import { join } from 'node:path'

const { features } = JSON.parse(
  readFileSync(join(__dirname, '../fixtures/reference/scene.geojson'))
)

export const REFERENCE_CENTER = { lat: 60.1668, lon: 24.9415 }

export const referenceCasters = features.map(({ id, geometry, properties }) => ({
  id,
  footprint: geometry.coordinates,
  heightM: properties.heightM,
  source: 'building',
}))
