import { suggestAreaName } from './AreaName'

const ADDRESSES = [{ street: 'Short Lane' }, { street: 'High Street' }, { street: 'High Street' }]

test.each([
  ['old_town-2027.geojson', 'Old town 2027'],
  ['上野.osm.xml', '上野'],
  ['map.osm', 'High Street'],
  ['export (2).geojson', 'High Street'],
])('%s is first called %s', (fileName, name) => {
  expect(suggestAreaName(fileName, ADDRESSES)).toBe(name)
})

test('a generic name stays where there is no street', () => {
  expect(suggestAreaName('map.osm', [])).toBe('Map')
})

test('a long name is cut to 60 characters', () => {
  expect(suggestAreaName(`${'a'.repeat(99)}.osm`, [])).toHaveLength(60)
})
