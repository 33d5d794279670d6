import { createFakeStorage } from '../../dev/storage.fake'
import { boxCaster } from '../../tests/support/casters'
import { bboxAround } from '../geo/Distance'
import { createCasterCache } from './CasterCache'

const INDEX_KEY = 'SHADEHOUR::CASTERS'

const boxAt = (lon) => bboxAround({ lat: 45, lon }, 2000)
const townAt = (lon, length = 3) =>
  Array.from({ length }, (_, index) => boxCaster({ center: { lat: 45, lon }, eastM: index / 10 }))

let storage, cache
beforeEach(() => {
  storage = createFakeStorage()
  cache = createCasterCache(storage)
})

async function storedSizes() {
  const rows = await storage.multiGet(await storage.getAllKeys())
  return rows.map(([key, text]) => Buffer.byteLength(key + text))
}

async function rememberLargeTowns() {
  for (let lon = 1; lon <= 8; lon++) await cache.remember(boxAt(lon), townAt(lon, 4000))
}

test('an answer is there after a relaunch', async () => {
  await cache.remember(boxAt(1), townAt(1))
  const recalled = await createCasterCache(storage).recall(boxAt(1))
  expect(recalled.map(({ id }) => id)).toEqual(townAt(1).map(({ id }) => id))
})

test('each caster keeps its surveyed ground', async () => {
  const [first, second] = townAt(1)
  await cache.remember(boxAt(1), [{ ...first, surveyedBbox: boxAt(1) }, second])
  const recalled = await cache.recall(boxAt(1))
  expect(recalled.map(({ surveyedBbox }) => surveyedBbox)).toEqual([boxAt(1), undefined])
})

test('another town has no answer', async () => {
  await cache.remember(boxAt(1), townAt(1))
  expect(await cache.recall(boxAt(2))).toBeNull()
})

test('a view at the very edge of an answer gets none', async () => {
  await cache.remember(boxAt(1), townAt(1))
  expect(await cache.recall(boxAt(1.024))).toBeNull()
})

test('it stays under 2 MB after every write', async () => {
  const totals = []
  const { setItem } = storage
  storage.setItem = async (key, text) => {
    await setItem(key, text)
    totals.push((await storedSizes()).reduce((total, size) => total + size))
  }
  await rememberLargeTowns()
  expect(Math.max(...totals)).toBeGreaterThan(1_400_000)
  expect(Math.max(...totals)).toBeLessThan(2_000_000)
})

test('its rows are small', async () => {
  await cache.remember(boxAt(1), townAt(1, 4000))
  expect(Math.max(...(await storedSizes()))).toBeLessThan(100_000)
})

test('the oldest answer makes room for the newest', async () => {
  await rememberLargeTowns()
  expect(await cache.recall(boxAt(1))).toBeNull()
  expect(await cache.recall(boxAt(8))).toHaveLength(4000)
})

test('the same casters for another box take no more rows', async () => {
  await cache.remember(boxAt(1), townAt(1))
  const keys = await storage.getAllKeys()
  await cache.remember(boxAt(1.001), townAt(1))
  expect(await storage.getAllKeys()).toEqual(keys)
})

test('an answer that has lost a row is not given in part', async () => {
  await cache.remember(boxAt(1), townAt(1, 1000))
  const [firstRowKey] = await storage.getAllKeys()
  await storage.multiRemove([firstRowKey])
  expect(await cache.recall(boxAt(1))).toBeNull()
})

test('a cache in another format is not read', async () => {
  await cache.remember(boxAt(1), townAt(1))
  const index = await storage.getItem(INDEX_KEY)
  await storage.setItem(INDEX_KEY, index.replace('"format":1', '"format":2'))
  expect(await cache.recall(boxAt(1))).toBeNull()
})

test('a damaged cache starts afresh', async () => {
  await storage.setItem(INDEX_KEY, '{"format":1,"answ')
  await cache.remember(boxAt(1), townAt(1))
  expect(await cache.recall(boxAt(1))).toHaveLength(3)
})

test('a storage that refuses writes is no error', async () => {
  storage.setBehaviour('failWrites')
  await expect(cache.remember(boxAt(1), townAt(1))).resolves.toBeNull()
})

test('clearing leaves the user’s records alone', async () => {
  await storage.setItem('SHADEHOUR::PLACES', '[]')
  await cache.remember(boxAt(1), townAt(1))
  await cache.clear()
  expect(await storage.getAllKeys()).toEqual(['SHADEHOUR::PLACES'])
})
