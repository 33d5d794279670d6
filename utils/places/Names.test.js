import { findNameProblem, tidyName } from './Names'

test('a pasted name is put on one line and trimmed', () => {
  expect(tidyName('\u00a0Back\n garden\t')).toBe('Back garden')
})

test.each(['a', '庭', '🌻', 'e\u0301'])('sixty of %s fit, and one more does not', (character) => {
  expect(findNameProblem(character.repeat(60))).toBeNull()
  expect(findNameProblem(character.repeat(61))).toBe('tooLong')
})

test('spaces at the ends do not count towards the length', () => {
  expect(findNameProblem(` ${'a'.repeat(60)} `)).toBeNull()
})

test('a name with nothing to see is blank', () => {
  expect(findNameProblem(' \u200b\u3000')).toBe('blank')
})
