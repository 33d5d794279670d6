// Tells the formats apart by content: people rename files, and exports often have no extension.

import { stage } from '../jobs/Steps'
import { geoJsonFeaturesOf } from './GeoJsonFeatures'
import { osmFeaturesOf } from './OsmFeatures'
import { parseOsmXml } from './OsmXml'
import { AreaFileRefusal } from './Refusal'

const HEAD_LENGTH = 32
const ARCHIVE_SIGNATURES = ['PK\x03\x04', '\x1f', 'BZh']
// GeoJSON also comes as a sequence: a feature on each line, which may start with a record separator.
const RECORD_SEPARATOR = '\x1e'

function isSequence(text) {
  const [first, second = ''] = text.split('\n', 2)
  return text[0] === RECORD_SEPARATOR || (first.trimEnd().endsWith('}') && second.startsWith('{'))
}

function parseJson(text) {
  try {
    if (!isSequence(text)) return JSON.parse(text)
    const lines = text.split('\n').map((line) => line.replace(RECORD_SEPARATOR, '').trim())
    return JSON.parse(`[${lines.filter(Boolean)}]`)
  } catch (cause) {
    throw new AreaFileRefusal('damaged', { cause })
  }
}

function withLowerCaseKeys(value) {
  if (Array.isArray(value)) return value.map(withLowerCaseKeys)
  if (value === null || typeof value !== 'object') return value
  const lowerCased = ([key, inner]) => [key.toLowerCase(), withLowerCaseKeys(inner)]
  return Object.fromEntries(Object.entries(value).map(lowerCased))
}

function jsonFeaturesOf(parsed) {
  const isAsSpecified = parsed.features || parsed.elements || parsed[0]?.type
  const document = isAsSpecified ? parsed : withLowerCaseKeys(parsed)
  if (Array.isArray(document.elements)) return osmFeaturesOf(document)
  // Esri's own JSON has features too.
  const isCollection = Array.isArray(document.features) && !document.geometryType
  if (isCollection) return geoJsonFeaturesOf(document)
  if (document.type === 'Feature') return geoJsonFeaturesOf({ features: [document] })
  if (document[0]?.type === 'Feature') return geoJsonFeaturesOf({ features: document })
  throw new AreaFileRefusal('unknownFormat')
}

function reasonToRefuse(head) {
  if (head === '') return 'empty'
  if (head.includes('OSMHeader')) return 'pbf'
  const isArchive = ARCHIVE_SIGNATURES.some((signature) => head.startsWith(signature))
  return isArchive ? 'archive' : 'unknownFormat'
}

/**
 * Reads OSM XML, Overpass JSON or GeoJSON.
 * @returns `{features: [{id, tags, geometry}], statedBbox}`, the box where the file states its bounds
 */
export function* featuresIn(fileText) {
  // This also takes off a byte-order mark.
  const text = fileText.trim()
  if (text[0] === '<') {
    const document = yield* stage(0, 0.85, parseOsmXml(text))
    return yield* stage(0.85, 1, osmFeaturesOf(document))
  }
  if (['{', '[', RECORD_SEPARATOR].includes(text[0])) return yield* jsonFeaturesOf(parseJson(text))
  throw new AreaFileRefusal(reasonToRefuse(text.slice(0, HEAD_LENGTH)))
}
