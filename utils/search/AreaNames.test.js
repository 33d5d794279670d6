import { runToEnd } from '../jobs/Slices'
import { indexAreaNames, matchAreaNames } from './AreaNames'
import { wordsOf } from './Folding'

/** The house numbers that the text finds on a street. */
function numbersFound(text, street, numbers) {
  const addresses = numbers.map((number) => ({ street, number, lat: 0, lon: 0 }))
  const names = runToEnd(indexAreaNames({ addresses, spots: [] }))
  const matches = matchAreaNames(names, wordsOf(text))
  return matches.map(({ house }) => house?.number)
}

test('the typed number comes before those that only start like it', () => {
  expect(numbersFound('Ufer 6', 'Ufer', ['60', '16', '6a', '6'])).toEqual(['6', '6a', '60'])
})

test('a letter after the number belongs to it', () => {
  expect(numbersFound('Ufer 6 b', 'Ufer', ['6', '6A', '6B'])).toEqual(['6B'])
})

test('a number is not taken for the start of a numbered street', () => {
  expect(numbersFound('21 212th St', '212th Street', ['21', '35'])).toEqual(['21'])
})

test('a number may repeat one in the street’s name', () => {
  expect(numbersFound('Straße des 17. Juni 17', 'Straße des 17. Juni', ['17', '2'])).toEqual(['17'])
})

test('a number in two parts is found as it is written', () => {
  expect(numbersFound('89-12 Main', 'Main Street', ['89-12', '89-14'])).toEqual(['89-12'])
})

test('13 is not the house numbered 1-3', () => {
  expect(numbersFound('Ufer 13', 'Ufer', ['1-3', '13'])).toEqual(['13'])
})

test('"bis" after the number belongs to it', () => {
  expect(numbersFound('25 bis rue Haute', 'Rue Haute', ['25', '25 bis'])).toEqual(['25 bis'])
})

test.each(['Ufer 5 A 12', 'Ufer 5 10117', '5 Ufer #4'])('"%s" is still the house', (text) => {
  expect(numbersFound(text, 'Ufer', ['4', '5', '12'])).toEqual(['5'])
})

test('a numbered street needs no "th"', () => {
  expect(numbersFound('89-12 89 Ave', '89th Avenue', ['12', '89-12'])).toEqual(['89-12'])
})

test('a house number does not stand for another numbered street', () => {
  expect(numbersFound('89-12 212th St', '89th Street', ['12', '89-12'])).toEqual([])
})
