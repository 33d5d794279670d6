import en from './en'
import es from './es'
import fr from './fr'
import { createI18n } from './i18n'

/** The same tree, with each string replaced by the names that it interpolates. */
function shapeOf(node) {
  if (typeof node === 'string') return (node.match(/{{\w+}}/g) ?? []).sort()
  return Object.fromEntries(Object.entries(node).map(([key, child]) => [key, shapeOf(child)]))
}

test.each([
  ['French', fr],
  ['Spanish', es],
])('%s has every English string, with the same blanks', (_, strings) => {
  expect(shapeOf(strings)).toEqual(shapeOf(en))
})

test('what a user typed is never read as markup or as another string', () => {
  const typed = '<b>$t(common:cancel) {{value}} $& </b>'
  expect(createI18n('en').t('settings:version', { version: typed })).toBe(`Version ${typed}`)
})
