import { createFakeStorage, createMemoryStorage } from '../../dev/storage.fake'
import FORMAT_1 from '../../tests/fixtures/format-1/storage.json'
import { RECORDS } from './Records'
import { openStore } from './Store'

const PLACES_KEY = 'SHADEHOUR::PLACES'
const OPENED_AT = 1234

const place = (name) => ({
  id: name,
  name,
  lat: 1,
  lon: 2,
  address: null,
  timeZone: null,
  createdAt: '2027-01-01T00:00:00.000Z',
})
const adding = (name) => (places) => [...places, place(name)]
const textOf = (data, format = 1) => JSON.stringify({ format, data })
const storedPlaces = async (storage) => JSON.parse(await storage.getItem(PLACES_KEY)).data

async function open(rows = {}, behaviourAtLaunch = 'work') {
  const storage = createFakeStorage(createMemoryStorage(rows))
  storage.setBehaviour(behaviourAtLaunch)
  const store = await openStore(storage, OPENED_AT)
  storage.setBehaviour('work')
  return { storage, store }
}

test.each(Object.keys(RECORDS))('format 1 of %s opens whole', async (name) => {
  const { store } = await open(FORMAT_1)
  expect(store.get(name)).toEqual(JSON.parse(FORMAT_1[RECORDS[name].key]).data)
})

test('opening writes nothing', async () => {
  const { storage } = await open()
  expect(await storage.getAllKeys()).toEqual([])
})

test('quick edits all land, in order', async () => {
  const { storage, store } = await open()
  await Promise.all(['a', 'b', 'c'].map((name) => store.update('places', adding(name))))
  expect(await storedPlaces(storage)).toEqual(['a', 'b', 'c'].map(place))
})

test('a field that this version does not know survives an edit', async () => {
  const { storage, store } = await open({ [PLACES_KEY]: textOf([{ ...place('a'), note: 'kept' }]) })
  await store.update('places', adding('b'))
  expect((await storedPlaces(storage))[0].note).toBe('kept')
})

test('a list too large for Android to read back is refused', async () => {
  const { store } = await open()
  expect(await store.update('places', adding('東'.repeat(350_000)))).toBe('tooLarge')
})

describe('when a write fails', () => {
  test('the list stays as it was', async () => {
    const { storage, store } = await open({ [PLACES_KEY]: textOf([place('a')]) })
    storage.setBehaviour('failWrites')
    expect(await store.update('places', adding('b'))).toBe('writeFailed')
    expect(store.get('places')).toEqual([place('a')])
  })

  test('the next edit still lands', async () => {
    const { storage, store } = await open()
    storage.setBehaviour('failWrites')
    await store.update('places', adding('a'))
    storage.setBehaviour('work')
    await store.update('places', adding('b'))
    expect(await storedPlaces(storage)).toEqual([place('b')])
  })

  test('a setting holds until the app ends', async () => {
    const { storage, store } = await open()
    storage.setBehaviour('failWrites')
    await store.update('settings', () => ({ units: 'imperial' }))
    expect(store.get('settings')).toEqual({ units: 'imperial' })
  })
})

describe('when the first read fails', () => {
  test('settings are not overwritten with defaults', async () => {
    const { storage, store } = await open(FORMAT_1, 'failReads')
    await store.update('settings', (settings) => ({ ...settings, language: 'fr' }))
    expect(await storage.getItem('SHADEHOUR::SETTINGS')).toBe(FORMAT_1['SHADEHOUR::SETTINGS'])
  })

  test('a new place joins the stored ones once storage answers again', async () => {
    const { storage, store } = await open({ [PLACES_KEY]: textOf([place('a')]) }, 'failReads')
    await store.update('places', adding('b'))
    expect(await storedPlaces(storage)).toEqual([place('a'), place('b')])
  })

  test('a new place is refused while the stored ones stay unreadable', async () => {
    const { storage, store } = await open({ [PLACES_KEY]: textOf([place('a')]) }, 'failReads')
    storage.setBehaviour('failReads')
    expect(await store.update('places', adding('b'))).toBe('unreadable')
  })

  test('one unreadable row does not take the others', async () => {
    const memory = createMemoryStorage({ [PLACES_KEY]: textOf([place('a')]) })
    const refuse = () => Promise.reject(new Error('Row too big to fit into CursorWindow'))
    const getItem = (key) => (key === 'SHADEHOUR::STRUCTURES' ? refuse() : memory.getItem(key))
    const store = await openStore({ multiGet: refuse, getItem }, OPENED_AT)
    expect(store.get('places')).toEqual([place('a')])
  })
})

test('a value in a newer format is left as it is', async () => {
  const text = textOf({ groups: [] }, 2)
  const { storage, store } = await open({ [PLACES_KEY]: text })
  expect(await store.update('places', adding('a'))).toBe('newerFormat')
  expect(await storage.getItem(PLACES_KEY)).toBe(text)
})

describe('damaged data', () => {
  test.each([
    ['a text cut short', textOf([place('a')]).slice(0, -20)],
    ['a text with no format', JSON.stringify([place('a')])],
    ['an object in place of the list', textOf({ a: place('a') })],
    ['a list with a bad place', textOf([{ ...place('a'), lat: 'north' }])],
  ])('%s is copied aside before the next write', async (_, text) => {
    const { storage, store } = await open({ [PLACES_KEY]: text })
    await store.update('places', adding('b'))
    expect(await storage.getItem(`${PLACES_KEY}::DAMAGED::${OPENED_AT}`)).toBe(text)
  })

  test('one bad place does not take the others', async () => {
    const { store } = await open({ [PLACES_KEY]: textOf([place('a'), null, place('b')]) })
    expect(store.get('places')).toEqual([place('a'), place('b')])
  })

  test('one bad setting does not take the others', async () => {
    const { store } = await open({ 'SHADEHOUR::SETTINGS': textOf({ units: 7, language: 'es' }) })
    expect(store.get('settings')).toEqual({ language: 'es' })
  })
})
