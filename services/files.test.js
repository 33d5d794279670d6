import { createFakeFiles } from '../dev/files.fake'
import { files as phoneFiles } from './files'

// The phone's service runs on the in-memory file system that Expo ships for Jest.
describe.each([
  ['the phone’s files', phoneFiles],
  ['the stand-in', createFakeFiles()],
])('%s', (_, files) => {
  beforeEach(() => files.writeText('areas/1/name.txt', 'Köln'))
  afterEach(() => files.removeFolder('areas'))

  test('a second write replaces the text', async () => {
    await files.writeText('areas/1/name.txt', 'Å')
    expect(await files.readText('areas/1/name.txt')).toBe('Å')
  })

  test('a missing file reads as null', async () => {
    expect(await files.readText('areas/2/name.txt')).toBeNull()
  })

  test('a missing folder lists nothing', async () => {
    expect(await files.listFolder('nowhere')).toEqual([])
  })

  test('a moved folder keeps its files', async () => {
    await files.moveFolder('areas/1', 'areas/old')
    expect(await files.listFolder('areas')).toEqual(['old'])
    expect(await files.readText('areas/old/1/name.txt')).toBe('Köln')
  })

  test('a folder can be removed twice', async () => {
    await files.removeFolder('areas/1')
    await files.removeFolder('areas/1')
    expect(await files.listFolder('areas')).toEqual([])
  })
})
