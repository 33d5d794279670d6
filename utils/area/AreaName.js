import { MAX_NAME_LENGTH } from '../places/Names'

// What openstreetmap.org and Overpass call every export, with a browser's "(2)" for a second one.
const GENERIC_NAME = /^(map|export|interpreter|data|download)?[\s(\d)]*$/i

function commonestStreet(addresses) {
  const counts = new Map()
  for (const { street } of addresses) counts.set(street, (counts.get(street) ?? 0) + 1)
  return [...counts].sort(([, first], [, second]) => second - first)[0]?.[0]
}

/** A first name for an area: its file's, or its main street's where that says nothing. */
export function suggestAreaName(fileName, addresses) {
  const words = fileName
    .replace(/(\.(osm|xml|txt|(geo)?json\w*))+$/i, '')
    .replace(/[_-]+/g, ' ')
    .trim()
  const name = (GENERIC_NAME.test(words) && commonestStreet(addresses)) || words || fileName
  const [initial, ...rest] = [...name].slice(0, MAX_NAME_LENGTH)
  return initial.toUpperCase() + rest.join('')
}
