// Which OpenStreetMap features the stand-in map shows, and on which of its layers.

const SURFACE_TAGS = {
  water: { natural: ['water'], waterway: ['riverbank'], landuse: ['basin'] },
  parks: {
    leisure: ['park', 'garden', 'pitch', 'playground'],
    landuse: ['grass', 'village_green', 'forest', 'cemetery', 'flowerbed'],
    natural: ['wood', 'scrub'],
  },
  squares: { highway: ['pedestrian', 'footway'] },
  decks: { man_made: ['pier', 'bridge'] },
}

const LINE_TAGS = {
  canals: { waterway: ['river', 'canal'] },
  rails: { railway: ['rail', 'light_rail', 'tram'] },
  avenues: { highway: ['trunk', 'primary', 'secondary', 'tertiary'] },
  streets: {
    highway: ['residential', 'unclassified', 'living_street', 'primary_link', 'secondary_link'],
  },
  walks: { highway: ['pedestrian'] },
  lanes: { highway: ['service'] },
  footpaths: { highway: ['footway', 'path', 'steps'] },
}

const TAGS_BY_GEOMETRY = {
  Polygon: SURFACE_TAGS,
  MultiPolygon: SURFACE_TAGS,
  LineString: LINE_TAGS,
}

// Pavements mapped beside their street would draw every street three times.
const HIDDEN_TAGS = {
  tunnel: ['yes', 'building_passage'],
  indoor: ['yes'],
  footway: ['sidewalk', 'crossing'],
}

const hasAny = (tags, wanted) =>
  Object.entries(wanted).some(([key, values]) => values.includes(tags[key]))

/** The layer that a GeoJSON feature is drawn on, if any. */
export function layerOf({ properties: tags, geometry }) {
  if (hasAny(tags, HIDDEN_TAGS) || Number(tags.level) < 0) return undefined
  const layers = TAGS_BY_GEOMETRY[geometry.type] ?? {}
  return Object.keys(layers).find((layer) => hasAny(tags, layers[layer]))
}
