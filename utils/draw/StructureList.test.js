import { withSavedStructure } from './StructureList'

const NOW = Date.parse('2027-06-21T10:00Z')
const SHED = { id: 'shed', heightM: 3, label: 'Shed', createdAt: '2027-01-01T00:00:00.000Z' }

test('a new structure comes first', () => {
  const saved = withSavedStructure([SHED], { id: 'tower', heightM: 60 }, NOW)
  expect(saved.map(({ id }) => id)).toEqual(['tower', 'shed'])
})

test('saving the same structure twice lists it once', () => {
  const once = withSavedStructure([], { id: 'tower', heightM: 60 }, NOW)
  expect(withSavedStructure(once, { id: 'tower', heightM: 60 }, NOW)).toEqual(once)
})

test('saving a structure that was off switches it on', () => {
  const [saved] = withSavedStructure([{ ...SHED, isOff: true }], { ...SHED, isOff: true }, NOW)
  expect(saved).not.toHaveProperty('isOff')
})

test('a second correction of a building replaces the first', () => {
  const first = { ...SHED, correctsCasterId: 'way/1' }
  const second = { id: 'other', heightM: 9, correctsCasterId: 'way/1' }
  expect(withSavedStructure([first], second, NOW)).toMatchObject([{ id: 'shed', heightM: 9 }])
})
