import { SaxesParser } from 'saxes'
import { AreaFileRefusal } from './Refusal'

const CHARACTERS_PER_STEP = 8192

/** Reads OSM XML into the shape of Overpass JSON, `{elements, bounds, remark}`. */
export function* parseOsmXml(text) {
  const document = { elements: [], bounds: [], remark: '' }
  const parser = new SaxesParser({ position: false })
  let element = {}
  // The way, or the relation's member, that the next <nd> belongs to.
  let line = {}

  function openRoot({ name }) {
    if (name !== 'osm') throw new AreaFileRefusal('unknownFormat')
    parser.on('opentag', openChild)
  }

  function openChild({ name, attributes }) {
    switch (name) {
      case 'node':
      case 'way':
      case 'relation':
        element = { type: name, id: attributes.id, lat: attributes.lat, lon: attributes.lon }
        line = element
        // Editors keep what was deleted in the files that they save.
        if (attributes.action === 'delete' || attributes.visible === 'false') break
        document.elements.push(element)
        break
      case 'tag':
        element.tags ??= {}
        element.tags[attributes.k] = attributes.v
        break
      case 'member':
        line = { type: attributes.type, ref: attributes.ref, role: attributes.role }
        element.members ??= []
        element.members.push(line)
        break
      case 'nd':
        addCorner(line, attributes)
        break
      case 'bounds':
        // Later ones are those of single ways.
        if (document.elements.length === 0) document.bounds.push(attributes)
        break
      case 'remark':
        parser.on('text', readRemark)
    }
  }

  function readRemark(remark) {
    document.remark = remark
    parser.off('text')
  }

  parser.on('opentag', openRoot)
  parser.on('error', (cause) => {
    throw new AreaFileRefusal('damaged', { cause })
  })
  for (let start = 0; start < text.length; start += CHARACTERS_PER_STEP) {
    parser.write(text.slice(start, start + CHARACTERS_PER_STEP))
    yield start / text.length
  }
  parser.close()
  return document
}

/** Overpass can write a corner's position in place of a reference to its node. */
function addCorner(line, { ref, lat, lon }) {
  line.nodes ??= []
  line.nodes.push(ref)
  if (lat === undefined) return
  line.geometry ??= []
  line.geometry[line.nodes.length - 1] = { lat, lon }
}
