import * as fc from 'fast-check'
import boundaries from '../../assets/data/zones.json'
import reference from '../../tests/fixtures/reference/zones.json'
import { createCachedZoneLookup, findZone } from './ZoneLookup'
import { isKnownZone } from './Zones'

const expectedZones = reference.cases.map(({ name, timeZone }) => [name, timeZone])

describe('findZone', () => {
  test('gives every reference town its zone', () => {
    const zones = reference.cases.map((town) => [town.name, findZone(boundaries, town)])
    expect(zones).toEqual(expectedZones)
  })

  test('tells an enclave from the country around it', () => {
    expect(findZone(boundaries, { lat: 43.9367, lon: 12.4464 })).toBe('Europe/San_Marino')
  })

  test('knows no zone on the open sea', () => {
    expect(findZone(boundaries, { lat: 30, lon: -40 })).toBeNull()
  })

  test.each([180, -180])('finds Fiji at longitude %d', (lon) => {
    expect(findZone(boundaries, { lat: -16.8, lon })).toBe('Pacific/Fiji')
  })

  test.each([
    [90, null],
    [-90, 'Antarctica/McMurdo'],
  ])('answers at latitude %d', (lat, zone) => {
    expect(findZone(boundaries, { lat, lon: 0 })).toBe(zone)
  })

  test('names only zones whose clock rules the app has', () => {
    expect(boundaries.names.filter((name) => !isKnownZone(name))).toEqual([])
  })
})

describe('the 0.1° cache', () => {
  test('keeps apart towns that share a tile', () => {
    const lookUpZone = createCachedZoneLookup(boundaries)
    expect(reference.cases.map((town) => [town.name, lookUpZone(town)])).toEqual(expectedZones)
  })

  test('never changes an answer near a border', () => {
    const lookUpZone = createCachedZoneLookup(boundaries)
    const offsetDeg = fc.integer({ min: -300, max: 300 }).map((steps) => steps / 1000)
    const towns = fc.constantFrom(...reference.cases)
    const agrees = fc.property(towns, offsetDeg, offsetDeg, (town, northDeg, eastDeg) => {
      const point = { lat: town.lat + northDeg, lon: town.lon + eastDeg }
      expect(lookUpZone(point)).toBe(findZone(boundaries, point))
    })
    fc.assert(agrees, { seed: 1, numRuns: 1500 })
  })

  test('answers a second point of an inland tile without reading the boundaries', () => {
    const readRows = jest.fn(() => boundaries.rows)
    const watched = Object.defineProperty({ names: boundaries.names }, 'rows', { get: readRows })
    const lookUpZone = createCachedZoneLookup(watched)
    lookUpZone({ lat: 52.51, lon: 13.41 })
    readRows.mockClear()

    expect(lookUpZone({ lat: 52.59, lon: 13.49 })).toBe('Europe/Berlin')
    expect(readRows).not.toHaveBeenCalled()
  })
})
