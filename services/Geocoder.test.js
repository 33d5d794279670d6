import { createFakeFiles } from '../dev/files.fake'
import { boxFeature, geoJsonOf, TOWN_CENTER } from '../tests/support/areaFiles'
import { readAreaFile } from '../utils/area/AreaFile'
import { distanceBetweenM } from '../utils/geo/Distance'
import { createAreaLibrary } from './AreaLibrary'
import { createGeocoder } from './Geocoder'

const BERLIN = { lat: 52.5188, lon: 13.3999 }

function setUp() {
  const areas = createAreaLibrary({ files: createFakeFiles() })
  return { areas, geocoder: createGeocoder(areas) }
}

const bundled = setUp()

async function bestFor(text, options) {
  const [best] = await bundled.geocoder.search(text, options)
  return `${best.name} | ${best.detail}`
}

describe('searching towns', () => {
  test.each([
    ['munich', 'Munich | Bavaria, Germany'],
    ['MÜNCHEN', 'Munich | Bavaria, Germany'],
    ['東京', 'Tokyo | Japan'],
    ['Bombay', 'Mumbai | Maharashtra, India'],
    ['NYC', 'New York City | New York, United States'],
    ['Geneva', 'Genève | Geneva, Switzerland'],
    ['tromso', 'Tromsø | Troms, Norway'],
    ['janeiro', 'Rio de Janeiro | Brazil'],
    ['Marse', "Marseille | Provence-Alpes-Côte d'Azur, France"],
    ['Portugal', 'Lisbon | Portugal'],
    ['Paris', 'Paris | Île-de-France, France'],
    ['Paris, Texas', 'Paris | Texas, United States'],
    ['paris tx usa', 'Paris | Texas, United States'],
    ['Sydney NSW', 'Sydney | New South Wales, Australia'],
    ['UK', 'London | England, United Kingdom'],
    ['日本', 'Tokyo | Japan'],
    ['Ft. Worth', 'Fort Worth | Texas, United States'],
    ['10 Downing Street London SW1A 2AA', 'London | England, United Kingdom'],
    ['Toronto, ON M5V 3L9', 'Toronto | Ontario, Canada'],
    ['69003 Lyon', 'Lyon | Auvergne-Rhône-Alpes, France'],
    ['221B Baker Street, London', 'London | England, United Kingdom'],
    ['5 avenue Anatole France, 75007 Paris', 'Paris | Île-de-France, France'],
  ])('"%s" finds %s', async (text, expected) => {
    expect(await bestFor(text, { near: BERLIN })).toBe(expected)
  })

  test('the town at hand outranks a larger namesake', async () => {
    const near = { lat: 42.98, lon: -81.25 }
    expect(await bestFor('London', { near })).toBe('London | Ontario, Canada')
  })

  test('the country is named in the language asked for', async () => {
    expect(await bestFor('Munich', { language: 'fr' })).toBe('Munich | Bavaria, Allemagne')
  })

  test.each(['', ' , ', '.*', 'constructor', '10 Downing Street', 'a '.repeat(500)])(
    'odd text %# finds nothing',
    async (text) => {
      expect(await bundled.geocoder.search(text)).toEqual([])
    }
  )
})

describe('searching covered areas', () => {
  test.each([
    ['Alexanderplatz', 'Alexanderplatz | Berlin Mitte, Germany'],
    ['berliner dom', 'Berliner Dom | Berlin Mitte, Germany'],
    ['6 unter den linden', 'Unter den Linden 6 | Berlin Mitte, Germany'],
    ['Berlin Unter den Linden 6', 'Unter den Linden 6 | Berlin Mitte, Germany'],
    ['Unter den Linden 6, 10117 Berlin, Germany', 'Unter den Linden 6 | Berlin Mitte, Germany'],
    ['Friedrichstr. 100', 'Friedrichstraße 100 | Berlin Mitte, Germany'],
    ['Friedrich Str. 100', 'Friedrichstraße 100 | Berlin Mitte, Germany'],
    ['Spandauerstr.2', 'Spandauer Straße 2 | Berlin Mitte, Germany'],
    ['Rathausstraße Nr. 5', 'Rathausstraße 5 | Berlin Mitte, Germany'],
    ['Rathausstraße5', 'Rathausstraße 5 | Berlin Mitte, Germany'],
    ['Franzoesische Strasse', 'Französische Straße | Berlin Mitte, Germany'],
    ['Unter den Linden 6 Apt 4B, D-10117 Berlin', 'Unter den Linden 6 | Berlin Mitte, Germany'],
    ['Berliner Dom, Am Lustgarten, 10178 Berlin', 'Berliner Dom | Berlin Mitte, Germany'],
    ['Bd des Moulins', 'Boulevard des Moulins | Monaco'],
    ['Av. St Michel', 'Avenue Saint-Michel | Monaco'],
    ['Ave de Monte-Carlo', 'Avenue de Monte-Carlo | Monaco'],
    ['Unter den Linden 999', 'Unter den Linden | Berlin Mitte, Germany'],
    ['avenue ostende', "Avenue d'Ostende | Monaco"],
  ])('"%s" finds %s', async (text, expected) => {
    expect(await bestFor(text)).toBe(expected)
  })

  test('a house number leads to its house', async () => {
    const humboldtUniversity = { lat: 52.518, lon: 13.3934 }
    const [house] = await bundled.geocoder.search('Unter den Linden 6')
    expect(distanceBetweenM(house, humboldtUniversity)).toBeLessThan(100)
  })

  test.each(['Berlin', 'Helsinki', 'Monaco', 'Eugene'])('%s leads to its area', async (name) => {
    const area = (await bundled.areas.list()).find((each) => each.name.startsWith(name))
    const [town] = await bundled.geocoder.search(name)
    expect(town).toMatchObject({ kind: 'town', name, ...area.center })
  })

  test('an area whose names can’t be read spoils no other result, and is tried again', async () => {
    const { areas, geocoder } = setUp()
    const loadNames = jest.spyOn(areas, 'loadNames').mockRejectedValue(new Error('Unreadable'))
    expect(await geocoder.search('Mumbai')).not.toEqual([])

    loadNames.mockRestore()
    expect(await geocoder.search('Alexanderplatz')).not.toEqual([])
  })
})

describe('an added area', () => {
  async function addHouseAfterASearch() {
    const { areas, geocoder } = setUp()
    await geocoder.search('Tournesols')
    const tags = { building: 'yes', 'addr:street': 'Rue des Tournesols', 'addr:housenumber': '12' }
    const house = boxFeature(tags, { eastM: 0, northM: 0, widthM: 10, depthM: 10 })
    const area = await areas.add(await readAreaFile(geoJsonOf([house])), { name: 'Home' })
    return { areas, geocoder, area }
  }

  test('is searchable at once', async () => {
    const { geocoder } = await addHouseAfterASearch()
    expect(await geocoder.search('tournesols 12')).toMatchObject([
      { name: '12 Rue des Tournesols', detail: 'Home, France' },
    ])
  })

  test('gives addresses at once', async () => {
    const { geocoder } = await addHouseAfterASearch()
    const { name } = await geocoder.reverse(TOWN_CENTER.lat, TOWN_CENTER.lon)
    expect(name).toBe('12 Rue des Tournesols, Lyon')
  })

  test('vanishes when it is deleted', async () => {
    const { areas, geocoder, area } = await addHouseAfterASearch()
    await geocoder.search('Tournesols')
    await areas.remove(area.id)
    expect(await geocoder.search('Tournesols')).toEqual([])
  })
})

describe('reverse lookup', () => {
  test('names the house at a point in a covered area', async () => {
    const [{ lat, lon }] = await bundled.geocoder.search('Friedrichstraße 100')
    expect((await bundled.geocoder.reverse(lat, lon)).name).toBe('Friedrichstraße 100, Berlin')
  })

  test.each([
    ['the Eiffel Tower', 48.8584, 2.2945, 'Paris, France'],
    ['a suburb’s own centre', 48.8352, 2.2409, 'Boulogne-Billancourt, France'],
    ['a district’s own centre', 41.4036, 2.1744, 'Barcelona, Spain'],
    ['a numbered district', 45.74, 4.87, 'Lyon, France'],
    ['a point just across longitude 180', -16.5, -179.99, 'Labasa, Fiji'],
    ['the South Pole', -90, 0, 'Ushuaia, Argentina'],
  ])('names the town for %s', async (_, lat, lon, expected) => {
    expect((await bundled.geocoder.reverse(lat, lon)).name).toBe(expected)
  })
})
