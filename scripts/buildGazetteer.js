// Builds assets/data/gazetteer.json from GeoNames' dump (download.geonames.org/export/dump).
//
//   npm run data:gazetteer -- cities5000.txt admin1CodesASCII.txt

import { readFileSync, writeFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { fold, wordsOf } from '../utils/search/Folding'
import { buildNameIndex } from '../utils/search/NameIndex'
import { MATCH_POINTS, scoreOf } from '../utils/search/Ranking'

const OUTPUT_PATH = 'assets/data/gazetteer.json'
const LANGUAGES = ['en', 'fr', 'es']
// Historical, abandoned and destroyed places.
const FORMER_PLACE_CODES = ['PPLH', 'PPLCH', 'PPLQ', 'PPLW']
// Sections of a city, such as Chinatown, and the seats of its numbered districts.
const DISTRICT_CODES = ['PPLX', 'PPLA5']
// The dump lists many seats of government with a population of 0.
const MIN_POPULATION = 1000
// Below this, a name such as LOZ is an airport's code and not what people call the town.
const MIN_POPULATION_FOR_INITIALS = 500000
// Smaller towns keep their names in Latin letters and in their country's script, to save space.
const MIN_POPULATION_FOR_ALL_SCRIPTS = 100000
const UNICODE_SCRIPTS = {
  Jpan: ['Han', 'Hiragana', 'Katakana'],
  Kore: ['Hangul'],
  Hans: ['Han'],
  Hant: ['Han'],
}
const MIN_LATER_WORD_LENGTH = 4
const COUNTRY_NICKNAMES = {
  US: ['USA', 'United States of America'],
  GB: ['UK', 'Great Britain'],
  AE: ['UAE'],
  NL: ['Holland'],
  TR: ['Turkey'],
  CZ: ['Czech Republic'],
}

const roundToTenMetres = (text) => Number(Number(text).toFixed(4))
const foldTogether = (names) => [...new Set(fold(names.join(' ')).split(' '))].join(' ')

function readRows(path) {
  const bytes = path.endsWith('.gz') ? gunzipSync(readFileSync(path)) : readFileSync(path)
  const lines = bytes.toString().split(/\r?\n/).filter(Boolean)
  return lines.map((line) => line.split('\t'))
}

function readTowns(path) {
  const towns = readRows(path).map((row) => ({
    name: row[1],
    asciiName: row[2],
    otherNames: row[3].split(','),
    lat: roundToTenMetres(row[4]),
    lon: roundToTenMetres(row[5]),
    featureCode: row[7],
    countryCode: row[8],
    regionKey: `${row[8]}.${row[10]}`,
    population: Math.max(MIN_POPULATION, Number(row[14])),
  }))
  return towns
    .filter(({ featureCode }) => !FORMER_PLACE_CODES.includes(featureCode))
    .sort((first, second) => first.lat - second.lat)
}

const localeOf = (countryCode) => new Intl.Locale(`und-${countryCode}`).maximize()

const countryNameIn = (language, code) =>
  new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code)

function countryNamesOf(code) {
  const languages = [...LANGUAGES, localeOf(code).language]
  const names = languages.map((language) => countryNameIn(language, code))
  return names.concat(COUNTRY_NICKNAMES[code] ?? [])
}

function isInLocalScript(name, countryCode) {
  const { script } = localeOf(countryCode)
  const scripts = UNICODE_SCRIPTS[script] ?? [script]
  return scripts.some((each) => new RegExp(`^\\p{Script=${each}}`, 'u').test(name))
}

function isWorthIndexing(otherName, { population, countryCode }) {
  const isMachineTransliteration = /^[a-z][^A-Z]*$/.test(otherName)
  if (isMachineTransliteration) return false
  if (/^[A-Z]{2,4}$/.test(otherName)) return population >= MIN_POPULATION_FOR_INITIALS
  if (/^[a-z]/.test(fold(otherName))) return /^[a-z\d ]+$/.test(fold(otherName))
  return population >= MIN_POPULATION_FOR_ALL_SCRIPTS || isInLocalScript(otherName, countryCode)
}

/** "rio de janeiro" is also found by "janeiro". */
function laterWordsOf(name) {
  const words = name.split(' ')
  return words.flatMap((word, index) =>
    index > 0 && word.length >= MIN_LATER_WORD_LENGTH ? [words.slice(index).join(' ')] : []
  )
}

function nameEntriesOf(town, townId) {
  const name = fold(town.name)
  const saintSpellings = [name.replace(/^saint(e?) /, 'st$1 '), name.replace(/^st /, 'saint ')]
  const otherNames = town.otherNames.filter((other) => isWorthIndexing(other, town))
  // A country's name leads to its capital.
  const isCapital = town.featureCode === 'PPLC'
  const countryNames = isCapital ? countryNamesOf(town.countryCode) : []
  const namesByKind = {
    ownName: [name, fold(town.asciiName), ...saintSpellings],
    otherName: [...otherNames, ...countryNames].map(fold),
    laterWord: laterWordsOf(name),
  }
  const entries = new Map()
  for (const [kind, names] of Object.entries(namesByKind)) {
    const score = scoreOf({ matchPoints: MATCH_POINTS[kind].start, population: town.population })
    for (const each of names) {
      if (each && !entries.has(each)) entries.set(each, { name: each, kind, townId, score })
    }
  }
  return [...entries.values()]
}

function describeRegion(key, name = '') {
  const [countryCode, code] = key.split('.')
  // Letters are a code that people write, such as TX. Numbers are only GeoNames' own, and
  // there people write initials, such as NSW.
  const abbreviation = /^[A-Z]+$/.test(code) ? code : ''
  const initials = wordsOf(name).map(([initial]) => initial)
  return { name, countryCode, folded: foldTogether([name, abbreviation || initials.join('')]) }
}

function describeCountry(code) {
  const names = LANGUAGES.map((language) => [language, countryNameIn(language, code)])
  const folded = foldTogether([...countryNamesOf(code), code])
  return { code, names: Object.fromEntries(names), folded }
}

function buildGazetteer(towns, regionNames) {
  const regionKeys = [...new Set(towns.map(({ regionKey }) => regionKey))].sort()
  const regions = regionKeys.map((key) => describeRegion(key, regionNames.get(key)))
  const countryCodes = [...new Set(regions.map(({ countryCode }) => countryCode))]
  const entries = towns.flatMap(nameEntriesOf).sort((first, second) => second.score - first.score)
  return {
    towns: {
      names: towns.map(({ name }) => name).join('\n'),
      lats: towns.map(({ lat }) => lat),
      lons: towns.map(({ lon }) => lon),
      populations: towns.map(({ population }) => population),
      regionIds: towns.map(({ regionKey }) => regionKeys.indexOf(regionKey)),
      districtIds: [...towns.keys()].filter((id) => DISTRICT_CODES.includes(towns[id].featureCode)),
    },
    regions,
    countries: Object.fromEntries(countryCodes.map((code) => [code, describeCountry(code)])),
    nameIndex: buildNameIndex(entries),
  }
}

const [townsPath, regionsPath] = process.argv.slice(2)
if (!regionsPath) {
  console.error('Usage: npm run data:gazetteer -- <cities5000.txt[.gz]> <admin1CodesASCII.txt>')
  process.exit(1)
}
const towns = readTowns(townsPath)
writeFileSync(OUTPUT_PATH, JSON.stringify(buildGazetteer(towns, new Map(readRows(regionsPath)))))
console.log(`Wrote ${towns.length} towns to ${OUTPUT_PATH}`)
