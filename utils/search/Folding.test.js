import { createNameFilter, fold } from './Folding'

test.each([
  ['São Paulo', 'sao paulo'],
  ['Łódź', 'lodz'],
  ['İSTANBUL', 'istanbul'],
  ['Karl-Liebknecht-Straße', 'karl liebknecht strasse'],
  ['St. John’s', 'st johns'],
  ['L’Aquila', 'l aquila'],
  ['Ｔｏｋｙｏ', 'tokyo'],
  ['МОСКВА', 'москва'],
])('%s folds to "%s"', (text, folded) => {
  expect(fold(text)).toBe(folded)
})

describe('a name filter', () => {
  const find = createNameFilter([{ name: 'South terrace' }, { name: '???' }])

  test('takes the starts of words in any order', () => {
    expect(find('ter sou')).toEqual([{ name: 'South terrace' }])
  })

  test('does not match inside a word', () => {
    expect(find('race')).toEqual([])
  })

  test.each([
    ['タワー', '東京タワー'],
    ['🏠', 'Home🏠'],
  ])('finds %s inside %s, which has no spaces', (text, name) => {
    expect(createNameFilter([{ name }])(text)).toEqual([{ name }])
  })

  test('finds a name of signs alone', () => {
    expect(find('?')).toEqual([{ name: '???' }])
  })
})
