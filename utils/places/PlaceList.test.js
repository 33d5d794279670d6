import { withChanges, withPlace } from './PlaceList'

const older = { id: 'older', name: 'Roof', createdAt: '2027-01-01T00:00:00.000Z' }
const newer = { id: 'newer', name: 'Yard', createdAt: '2027-02-01T00:00:00.000Z' }

test('a place goes where its age belongs', () => {
  expect(withPlace([newer], older)).toEqual([older, newer])
})

test('a late address keeps a name that was changed meanwhile', () => {
  const [place] = withChanges([{ ...older, name: 'Attic' }], [{ id: 'older', address: 'Ufer 6' }])
  expect(place).toMatchObject({ name: 'Attic', address: 'Ufer 6' })
})

test('a late address does not bring back a deleted place', () => {
  expect(withChanges([newer], [{ id: 'older', address: 'Ufer 6' }])).toEqual([newer])
})
