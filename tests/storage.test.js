import { fireEvent, screen } from '@testing-library/react-native'
import { createFakeStorage, createMemoryStorage } from '../dev/storage.fake'
import FORMAT_1 from './fixtures/format-1/storage.json'
import { panMap } from './support/gestures'
import { press, renderApp, settle } from './support/renderApp'
import { readClock } from './support/viewedTime'

const PLACES_KEY = 'SHADEHOUR::PLACES'
const VIEW_KEY = 'SHADEHOUR::VIEW_STATE'

const storageWith = (rows) => createFakeStorage(createMemoryStorage(rows))
const renderOn = (storage, options) => renderApp({ casters: [], storage, ...options })

describe('what format 1 stored', () => {
  beforeEach(() => renderOn(storageWith(FORMAT_1), { owns: 'lifetime', now: '2027-01-08T12:00Z' }))

  test('opens on its viewed time', () => {
    expect(readClock()).toBe('15:30, Sat 20 Mar, UTC+1')
  })

  test('lists its places', async () => {
    await press('Places')
    expect(screen.getByText('東京の庭')).toBeOnTheScreen()
  })

  test('lists its structures', async () => {
    await press('Settings')
    await press('Structures')
    expect(screen.getByText('Extension')).toBeOnTheScreen()
  })
})

test('nothing is written before the first read ends', async () => {
  const memory = createMemoryStorage()
  await renderOn({ ...memory, multiGet: () => new Promise(() => {}) })
  await settle(5000)
  expect(await memory.getAllKeys()).toEqual([])
})

test('a launch that cannot read leaves every record as it was', async () => {
  const storage = storageWith(FORMAT_1)
  storage.setBehaviour('failReads')
  await renderOn(storage)
  await panMap({ x: 80, y: 0 })
  await settle()

  storage.setBehaviour('work')
  expect(await storage.multiGet(Object.keys(FORMAT_1))).toEqual(Object.entries(FORMAT_1))
})

test.each([
  ['damaged', '{"format":1,"data":[{"id"', /^The data is damaged/],
  ['in a newer format', '{"format":2,"data":[]}', /^A newer Shadehour saved this data/],
])('the user is told when places are %s', async (_, text, reason) => {
  await renderOn(storageWith({ [PLACES_KEY]: text }))
  expect(screen.getByText(reason)).toBeOnTheScreen()
})

test('a setting that could not be saved says so', async () => {
  const { storage } = await renderOn(storageWith({}))
  await press('Settings')
  storage.setBehaviour('failWrites')
  await press('Imperial', 'radio')
  expect(screen.getByText('Your settings weren’t saved')).toBeOnTheScreen()
})

test('a quick run of changes to the time writes the view once', async () => {
  const { storage } = await renderOn(storageWith({}))
  await settle()
  const setItem = jest.spyOn(storage, 'setItem')
  const timeline = screen.getByRole('adjustable', { name: 'Timeline' })
  for (let step = 0; step < 5; step++) {
    fireEvent(timeline, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
    await settle(200)
  }
  await settle()
  expect(setItem.mock.calls.filter(([key]) => key === VIEW_KEY)).toHaveLength(1)
})
