import { fireEvent, screen } from '@testing-library/react-native'
import { getBadge } from './support/badge'
import { TOWER } from './support/drawing'
import { makePlaces } from './support/places'
import { press, renderApp, settle } from './support/renderApp'
import { readStored } from './support/stored'

const BETWEEN_TAPS_MS = 150

/** The second tap lands on whatever has taken the first one's place. */
async function doubleTap(firstName, secondName) {
  fireEvent.press(screen.getByRole('button', { name: firstName }))
  await settle(BETWEEN_TAPS_MS)
  await press(secondName)
}

test('a double tap deletes one structure', async () => {
  const annex = { ...TOWER, id: 'annex', label: 'Annex' }
  const { storage } = await renderApp({ casters: [], stored: { structures: [annex, TOWER] } })
  await press('Settings')
  await press('Structures')
  await doubleTap('Delete Annex', 'Delete Tower')
  expect(await readStored(storage, 'structures')).toEqual([TOWER])
})

test('a double tap deletes one read-only place', async () => {
  const { storage } = await renderApp({ casters: [], stored: { places: makePlaces(5) } })
  await press('Places')
  await doubleTap('Delete Place 5', 'Delete Place 4')
  expect(await readStored(storage, 'places')).toEqual(makePlaces(4))
})

describe('a sheet’s backdrop', () => {
  async function tapBadgeThenBackdrop(pauseMs) {
    await renderApp({ casters: [] })
    fireEvent.press(getBadge())
    await settle(pauseMs)
    fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }))
    await settle()
  }

  test('ignores the second tap of the double tap that opened it', async () => {
    await tapBadgeThenBackdrop(0)
    expect(screen.getByRole('heading', { name: 'Spot report' })).toBeOnTheScreen()
  })

  test('closes it after that', async () => {
    await tapBadgeThenBackdrop(1000)
    expect(screen.queryByRole('heading', { name: 'Spot report' })).toBeNull()
  })
})
