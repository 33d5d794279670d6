import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { filePicker } from './filePicker'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

/** The system's picker answers with a copy in the cache, under a name of its own making. */
function choose(name, text) {
  const copy = new File(Paths.cache, 'copy.osm')
  copy.write(text)
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: copy.uri }] })
  return copy
}

test('a picked file has the name that the user knows, and its size in bytes', async () => {
  choose('Köln.osm', 'Köln')
  expect(await filePicker.pick()).toMatchObject({ name: 'Köln.osm', sizeBytes: 5 })
})

test('a picked file gives its text', async () => {
  choose('map.osm', '<osm/>')
  const file = await filePicker.pick()
  expect(await file.readText()).toBe('<osm/>')
})

test('releasing a file deletes its copy', async () => {
  const copy = choose('map.osm', '<osm/>')
  const file = await filePicker.pick()
  file.release()
  expect(copy.exists).toBe(false)
})

test('a copy that the system has cleared away can still be released', async () => {
  const copy = choose('map.osm', '<osm/>')
  const file = await filePicker.pick()
  copy.delete()
  expect(file.release).not.toThrow()
})

test('closing the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await filePicker.pick()).toBeNull()
})
