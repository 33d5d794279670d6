import en from './en'
import es from './es'
import fr from './fr'
import { chooseLocale, createI18n } from './i18n'

/** The same tree, with each string replaced by the names that it interpolates. */
function shapeOf(node) {
  if (typeof node === 'string') return (node.match(/{{\w+}}/g) ?? []).sort()
  return Object.fromEntries(Object.entries(node).map(([key, child]) => [key, shapeOf(child)]))
}

const stringsIn = (node) =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(stringsIn)

test.each([
  ['French', fr],
  ['Spanish', es],
])('%s has every English string, with the same blanks', (_, strings) => {
  expect(shapeOf(strings)).toEqual(shapeOf(en))
})

test('French punctuation never wraps onto a line of its own', () => {
  const breakableSpace = / [:;?!%»]|« /
  expect(stringsIn(fr).filter((text) => breakableSpace.test(text))).toEqual([])
})

test('apostrophes, quotation marks and ellipses are typographic', () => {
  const typewriterMark = /['"]|\.{3}/
  expect(stringsIn({ en, fr, es }).filter((text) => typewriterMark.test(text))).toEqual([])
})

test.each([
  [null, ['de-DE', 'es-MX', 'en-US'], 'es-MX'],
  [null, ['ja-JP'], 'en-GB'],
  ['fr', ['en-CA', 'fr-CA'], 'fr-CA'],
  ['fr', ['en-US'], 'fr-FR'],
])('the language %s on a device set to %j gives %s', (chosen, deviceTags, locale) => {
  expect(chooseLocale(chosen, deviceTags)).toBe(locale)
})

test('a tag that carries Android’s regional preferences still finds its language', () => {
  expect(createI18n('fr-CA-u-fw-mon').t('back')).toBe('Retour')
})

test('what a user typed is never read as markup or as another string', () => {
  const typed = '<b>$t(common:cancel) {{value}} $& </b>'
  expect(createI18n('en').t('settings:version', { version: typed })).toBe(`Version ${typed}`)
})
