import * as fc from 'fast-check'
import reference from '../../tests/fixtures/reference/coordinates.json'
import { parseCoordinates } from './Coordinates'

const pointCases = reference.cases.filter(({ expected }) => typeof expected === 'object')
const refusedCases = reference.cases.filter(({ expected }) => typeof expected === 'string')

const pointAt = (lat, lon) => ({
  status: 'ok',
  lat: expect.closeTo(lat, 6),
  lon: expect.closeTo(lon, 6),
})

it.each(pointCases)('reads $input', ({ input, expected }) => {
  expect(parseCoordinates(input)).toEqual(pointAt(expected.lat, expected.lon))
})

it.each(refusedCases)('calls $input $expected', ({ input, expected }) => {
  expect(parseCoordinates(input).status).toBe(expected)
})

it.each([
  '48.5N2.25E',
  '48,5 2,25',
  '48,5,2,25',
  '48.5/2.25',
  '48.5, 2.25.',
  '48º30´N 2º15´E',
  '48 30 0 N 2 15 0 E',
  '{"lng": 2.25, "lat": 48.5}',
  'Latitude 48.5 Longitude 2.25',
  'Lat. 48.5 Long. 2.25',
  'Latitud: 48.5, Longitud: 2.25',
  'Coordonnées : 48.5, 2.25',
  '"48.5, 2.25",',
  '٤٨٫٥ ٢٫٢٥',
  'https://www.google.com/maps/search/?api=1&query=48.5%2C2.25',
  'Meet here: https://maps.google.fr/?q=48.5,+2.25',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual(pointAt(48.5, 2.25))
})

it.each([
  'https://www.google.com/maps/place/Farm/@48.4,2.1,15z/data=!1m2!3d10.1!4d20.2!8m2!3d48.5!4d2.25',
  'https://www.openstreetmap.org/?mlat=48.5&mlon=2.25#map=12/48.4/2.1',
  'https://www.openstreetmap.org/?mlon=2.25&mlat=48.5#map=12/48.4/2.1',
  'https://www.google.com/maps/dir/48.3,1.95/48.5,2.25/@48.4,2.1,9z',
])('takes the pin of %s, not the middle of its view', (link) => {
  expect(parseCoordinates(link)).toEqual(pointAt(48.5, 2.25))
})

it.each([
  ['a link that puts longitude first', 'https://yandex.com/maps/?ll=37.62,55.75&z=10'],
  ['a geo: search in words', 'geo:0,0?q=Eiffel+Tower'],
  ['a geo: search with a zoom', 'geo:0.0,0.0?z=3&q=Paris'],
  ['a link to an address with two numbers', 'https://www.google.com/maps?q=12,+5th+Avenue'],
  ['a link to a flat and its house', 'https://maps.apple.com/?q=12,%205%20Main%20Road'],
  ['a link with a compass letter', 'https://www.google.com/maps?q=40.71,74.01W'],
  ['a route between names', 'https://www.google.com/maps/dir/Paris/Lyon/@47.3,3.5,7z'],
  ['three numbers', '48.5, 2.25, 35.5'],
  ['a street address with a compass letter', '10 E 53'],
  ['a Swedish postcode', '114 55'],
  ['a latitude in degrees and minutes alone', '48° 51.5'],
])('finds no point in %s', (_, text) => {
  expect(parseCoordinates(text).status).toBe('notCoordinates')
})

it.each([
  ['48,85', 'commas'],
  ['48.5,2,35', 'commas'],
  ['48.1 N, 11.5 O', 'letterO'],
  ['-33.8 N, 151.2 E', 'signAndLetter'],
  ['48.5 N, 2.25 S', 'sameAxis'],
])('says why %s is ambiguous', (text, reason) => {
  expect(parseCoordinates(text)).toEqual({ status: 'ambiguous', reason })
})

it('reads back any point written in decimal degrees', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5)
  const separator = fc.constantFrom(',', ', ', ' ', '; ', '\t')
  const readsBack = fc.property(degrees(90), degrees(180), separator, (lat, lon, between) => {
    expect(parseCoordinates(lat.toFixed(5) + between + lon.toFixed(5))).toEqual(pointAt(lat, lon))
  })
  fc.assert(readsBack, { seed: 1 })
})
