import { readFileSync } from 'node:fs'
import * as fc from 'fast-check'
import { boxFeature, geoJsonOf, townAsOsmXml } from '../../tests/support/areaFiles'
import { checkFile, readAreaFile } from './AreaFile'

const FIXTURES = ['block.osm', 'block-overpass.json', 'block.geojson']

const fixture = (name) => readFileSync(`tests/fixtures/areas/${name}`, 'utf8')
const reasonFor = (text) => readAreaFile(text).catch((refusal) => refusal.reason)
const idsIn = async (text) => (await readAreaFile(text)).casters.map(({ id }) => id)

describe.each(FIXTURES)('%s', (name) => {
  const text = fixture(name)

  test('its buildings and its tree cast, and its park, lake and road do not', async () => {
    const { casters } = await readAreaFile(text)
    expect(casters).toMatchObject([
      { id: 'way/1', source: 'building', heightM: 12.5, heightFrom: 'measured' },
      { id: 'way/2', source: 'building', heightM: 16.5, heightFrom: 'levels' },
      { id: 'relation/10', source: 'building', heightM: 20, heightFrom: 'measured' },
      { id: 'node/9', source: 'canopy', heightM: 14, heightFrom: 'measured' },
    ])
  })

  test('corners stay where the file has them', async () => {
    const [house] = (await readAreaFile(text)).casters
    expect(house.footprint[0].join(' ')).toBe(
      '4.84,45.76 4.8402,45.76 4.8402,45.7601 4.84,45.7601 4.84,45.76'
    )
  })

  test('the multipolygon keeps its courtyard', async () => {
    const school = (await readAreaFile(text)).casters[2]
    expect(school.footprint[1]).toContainEqual([4.8402, 45.7605])
  })

  test('the address is in the middle of its house', async () => {
    expect((await readAreaFile(text)).addresses).toEqual([
      { street: 'Rue des Érables', number: '7', lat: 45.76005, lon: 4.8401 },
    ])
  })

  test('its street and named spots are listed', async () => {
    expect((await readAreaFile(text)).spots).toMatchObject([
      { name: 'Parc du Cadran', kind: 'spot' },
      { name: 'Rue des Érables', kind: 'street' },
      { name: 'École Sol & Ombre', kind: 'spot' },
    ])
  })

  test('it is credited to OpenStreetMap', async () => {
    expect((await readAreaFile(text)).credit).toBe('© OpenStreetMap contributors')
  })

  test.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['a capital in a tag', text.replaceAll('"height"', '"Height"')],
    ['every JSON key in capitals', text.replace(/"[\w:]+":/g, (key) => key.toUpperCase())],
    ['a capital in an element’s type', text.replaceAll('"way"', '"Way"')],
    ['numbers as strings', text.replace(/([ [])([\d.]+)(?=[,\]}])/g, '$1"$2"')],
    ['decomposed accents', text.normalize('NFD')],
  ])('%s changes nothing', async (_, variant) => {
    expect(await readAreaFile(variant)).toEqual(await readAreaFile(text))
  })

  test('it is refused as damaged wherever it is cut short', async () => {
    const lengths = fc.integer({ min: 1, max: text.trimEnd().length - 1 })
    const isRefused = async (length) => (await reasonFor(text.slice(0, length))) === 'damaged'
    await fc.assert(fc.asyncProperty(lengths, isRefused), { seed: 1 })
  })
})

describe('OpenStreetMap exports', () => {
  const xml = fixture('block.osm')

  test('an outline that has lost a node to the edge is skipped, not closed', async () => {
    const { buildingCount, skipped } = await readAreaFile(xml.replace(/<node id="102".*/, ''))
    expect({ buildingCount, ...skipped }).toMatchObject({ buildingCount: 2, incomplete: 1 })
  })

  test('a multipolygon that has lost an outer way is skipped', async () => {
    expect(await idsIn(xml.replace('<way id="4">', '<way id="44">'))).not.toContain('relation/10')
  })

  test('a building deleted in an editor does not cast', async () => {
    const edited = xml.replace('<way id="1">', '<way id="1" action="delete">')
    expect(await idsIn(edited)).not.toContain('way/1')
  })

  test('buildings drawn in two of an editor’s files do not share an id', async () => {
    const [house] = await idsIn(xml.replace('<way id="1">', '<way id="-1">'))
    expect(await idsIn(xml.replace('<way id="2">', '<way id="-1">'))).not.toContain(house)
  })

  test('a house takes its street from the relation that lists it', async () => {
    const house = { type: 'node', id: 77, lat: 45.76, lon: 4.84, tags: { 'addr:housenumber': '3' } }
    const tags = { type: 'associatedStreet', name: 'Rue Basse' }
    const street = { type: 'relation', id: 78, tags, members: [{ type: 'node', ref: 77 }] }
    const elements = [house, street, ...JSON.parse(fixture('block-overpass.json')).elements]
    const [address] = (await readAreaFile(JSON.stringify({ elements }))).addresses
    expect(address).toMatchObject({ street: 'Rue Basse', number: '3' })
  })

  test('Overpass XML with positions in its ways needs no nodes', async () => {
    const corners = ['0 0', '0 1', '1 1', '0 0'].map((corner) =>
      corner.replace(/(.) (.)/, '<nd lat="45.760$1" lon="4.840$2"/>')
    )
    const way = `<way id="1">${corners.join('')}<tag k="building" v="yes"/></way>`
    expect(await idsIn(`<osm>${way}</osm>`)).toEqual(['way/1'])
  })

  test('an element that Overpass lists twice casts once', async () => {
    const { elements } = JSON.parse(fixture('block-overpass.json'))
    expect(await idsIn(JSON.stringify({ elements: [...elements, ...elements] }))).toHaveLength(4)
  })

  test('an answer that Overpass gave up on is refused as cut short', async () => {
    const remark = '<remark> runtime error: Query timed out </remark>'
    expect(await reasonFor(xml.replace('</osm>', `${remark}</osm>`))).toBe('damaged')
  })
})

describe('GeoJSON', () => {
  const house = boxFeature({ id: 1, height: 8 })
  const barn = boxFeature({ id: 1, height: 5 }, { eastM: 30 })
  const repaired = {
    type: 'GeometryCollection',
    geometries: [{ type: 'LineString' }, house.geometry],
  }

  test.each([
    ['a lone feature', JSON.stringify(house), 1],
    ['a list of features', JSON.stringify([house, barn]), 2],
    ['a feature on each line', `${JSON.stringify(house)}\r\n${JSON.stringify(barn)}\r\n`, 2],
    ['a sequence with record separators', `\x1e${JSON.stringify(house)}\n`.repeat(3), 3],
    ['an outline that a GIS repaired', geoJsonOf([{ ...house, geometry: repaired }]), 1],
    ['broken features beside a good one', geoJsonOf([null, { ...barn, geometry: null }, house]), 1],
  ])('%s is read', async (_, text, casterCount) => {
    expect(await idsIn(text)).toHaveLength(casterCount)
  })

  test.each([
    { osm_id: null, building: 'yes', other_tags: '"roof:shape"=>"flat","height"=>"21"' },
    { osm_id: 7, tags: { building: 'yes', height: '21' } },
  ])('OpenStreetMap’s tags are read from within %j', async (properties) => {
    expect(await readAreaFile(geoJsonOf([boxFeature(properties)]))).toMatchObject({
      casters: [{ heightM: 21 }],
      credit: '© OpenStreetMap contributors',
    })
  })

  test('a MultiPolygon is one building with a caster for each polygon', async () => {
    const coordinates = [house.geometry.coordinates, barn.geometry.coordinates]
    const farm = { ...house, geometry: { type: 'MultiPolygon', coordinates } }
    const { buildingCount, casters } = await readAreaFile(geoJsonOf([farm]))
    expect([buildingCount, casters.length]).toEqual([1, 2])
  })

  test('casters on the very same outline get different ids', async () => {
    expect(new Set(await idsIn(geoJsonOf([house, house]))).size).toBe(2)
  })

  test('a building keeps its id in a file with other buildings', async () => {
    expect(await idsIn(geoJsonOf([barn, house]))).toContain((await idsIn(geoJsonOf([house])))[0])
  })
})

describe('the surveyed ground', () => {
  const BOUNDS = '<bounds minlat="45.7" minlon="4.8" maxlat="45.8" maxlon="4.9"/>'
  const xml = fixture('block.osm')
  const surveyedIn = async (text) => (await readAreaFile(text)).surveyedBbox

  test('is what the file states', async () => {
    const surveyed = await surveyedIn(xml.replace('<node', `${BOUNDS}<node`))
    expect(surveyed).toEqual({ west: 4.8, south: 45.7, east: 4.9, north: 45.8 })
  })

  test('is not the bounds of one way', async () => {
    expect(await surveyedIn(xml.replace('<nd', `${BOUNDS}<nd`))).toBeUndefined()
  })

  test('ends at the middles of an extract’s outermost buildings', async () => {
    const surveyed = await surveyedIn(townAsOsmXml({ buildingCount: 100 }))
    expect(surveyed).toMatchObject({
      west: expect.closeTo(4.84, 6),
      south: expect.closeTo(45.76, 6),
    })
  })

  test('has no edge round a few buildings', async () => {
    expect(await surveyedIn(xml)).toBeUndefined()
  })
})

describe('refusals', () => {
  const wayWithNoCorners = { type: 'way', id: 1, nodes: [1, 2, 3, 1], tags: { building: 'yes' } }
  const houseWith = (header) => JSON.stringify({ ...header, features: [boxFeature({ height: 9 })] })

  function buildingAt(x, y) {
    const ring = [
      [x, y],
      [x + 10, y],
      [x, y + 10],
    ]
    return geoJsonOf([
      { properties: { height: 9 }, geometry: { type: 'Polygon', coordinates: [ring] } },
    ])
  }

  test.each([
    ['white space', 'empty', ' \n'],
    ['no features', 'nothingCasts', geoJsonOf([])],
    ['only a park', 'nothingCasts', geoJsonOf([boxFeature({ leisure: 'park' })])],
    ['Overpass’s "out center"', 'noOutlines', JSON.stringify({ elements: [wayWithNoCorners] })],
    ['ArcGIS’s first page', 'damaged', houseWith({ properties: { exceededTransferLimit: true } })],
    ['a WFS’s first page', 'damaged', houseWith({ numberMatched: 9000, numberReturned: 1 })],
    ['Esri JSON', 'unknownFormat', houseWith({ geometryType: 'esriGeometryPolygon' })],
    ['UTM metres', 'projected', buildingAt(643000, 5069000)],
    ['metres from a site’s corner', 'projected', buildingAt(0, 0)],
    ['a renamed .pbf', 'pbf', '\0\0\0\r\n\tOSMHeader'],
    ['a renamed .zip', 'archive', 'PK\x03\x04'],
    ['KML', 'unknownFormat', '<?xml version="1.0"?><kml></kml>'],
    ['other JSON', 'unknownFormat', '{"name": "shadehour"}'],
    ['a web page’s error', 'unknownFormat', 'You requested too many nodes'],
  ])('%s is refused as %s', async (_, reason, text) => {
    expect(await reasonFor(text)).toBe(reason)
  })

  test.each([
    ['city.osm.pbf', 1000, 'pbf'],
    ['CITY.ZIP', 1000, 'archive'],
    ['city.geojson.gz', 1000, 'archive'],
    ['city.osm', 30_000_001, 'tooLarge'],
  ])('%s of %i bytes is refused unread as %s', (name, sizeBytes, reason) => {
    expect(() => checkFile({ name, sizeBytes })).toThrow(reason)
  })

  test('a file of exactly 30 MB is let in', () => {
    expect(() => checkFile({ name: 'city.osm', sizeBytes: 30_000_000 })).not.toThrow()
  })
})

test('progress only rises, from 0 to 1', async () => {
  const shares = [0]
  const onProgress = (share) => shares.push(share)
  await readAreaFile(townAsOsmXml({ buildingCount: 3000 }), { onProgress })
  expect(shares.length).toBeGreaterThan(1)
  expect([...shares, 1]).toEqual([...shares, 1].sort((first, second) => first - second))
})
