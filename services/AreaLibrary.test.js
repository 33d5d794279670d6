import { createFakeFiles } from '../dev/files.fake'
import FORMAT_1_FILES from '../tests/fixtures/format-1/area-files.json'
import { TOWN_CENTER, townAsGeoJson } from '../tests/support/areaFiles'
import { readAreaFile } from '../utils/area/AreaFile'
import { bboxContains } from '../utils/geo/Bbox'
import { bboxAround } from '../utils/geo/Distance'
import { coverageAt } from '../utils/shadow/Coverage'
import { buildScene } from '../utils/shadow/Scene'
import { surfaceAt } from '../utils/shadow/Surface'
import { createAreaLibrary } from './AreaLibrary'
import { createCasterSource } from './CasterSource'

let files, library
beforeEach(() => {
  files = createFakeFiles()
  library = createAreaLibrary({ files })
})

const libraryOver = (contents) => createAreaLibrary({ files: createFakeFiles(contents) })

async function addTown(name, town, options) {
  const content = await readAreaFile(townAsGeoJson({ buildingCount: 9, ...town }))
  return library.add(content, { name, ...options })
}

async function namesAfterRelaunch(contents = files.snapshot()) {
  const areas = await libraryOver(contents).list()
  return areas.filter(({ isBundled }) => !isBundled).map(({ name }) => name)
}

async function groundAt(point) {
  const scene = buildScene(await createCasterSource(library).load(bboxAround(point, 300)), point)
  return { surface: surfaceAt(scene, point).kind, coverage: coverageAt(scene, point) }
}

/** The files as they were after each change that `work` made to them. */
async function statesDuring(work) {
  const states = []
  for (const method of ['writeText', 'moveFolder', 'removeFolder']) {
    const change = files[method]
    files[method] = (...args) => change(...args).then(() => states.push(files.snapshot()))
  }
  await work()
  return states
}

describe('bundled areas', () => {
  test('each has its credit', async () => {
    expect(await library.list()).toMatchObject([
      { name: 'Berlin Mitte', credit: '© OpenStreetMap contributors' },
      { name: 'Eugene', credit: 'Lidar: Watershed Sciences, Inc.' },
      { name: 'Helsinki', credit: '© OpenStreetMap contributors' },
      { name: 'Monaco', credit: '© OpenStreetMap contributors' },
    ])
  })

  test('each has its centre on open, covered ground', async () => {
    for (const { center } of await library.list()) {
      expect(await groundAt(center)).toEqual({ surface: 'ground', coverage: 'data' })
    }
  })

  test('they are listed when the phone’s files can’t be read', async () => {
    files.listFolder = () => Promise.reject(new Error('Locked'))
    expect(await library.list()).toHaveLength(4)
  })
})

describe('added areas', () => {
  test('they are listed newest first after a relaunch', async () => {
    await addTown('First')
    await addTown('Second', { heightM: 20 })
    expect(await namesAfterRelaunch()).toEqual(['Second', 'First'])
  })

  test('two added at once both land', async () => {
    await Promise.all([addTown('First'), addTown('Second', { heightM: 20 })])
    expect(await namesAfterRelaunch()).toHaveLength(2)
  })

  test('the record counts buildings and estimated heights', async () => {
    expect(await addTown('Town')).toMatchObject({ buildingCount: 9, estimatedShare: 1 / 3 })
  })

  test('the centre is on open, covered ground', async () => {
    const { center } = await addTown('Town')
    expect(await groundAt(center)).toEqual({ surface: 'ground', coverage: 'data' })
  })

  test('the centre is within the bounds that the file states', async () => {
    const content = await readAreaFile(townAsGeoJson({ buildingCount: 9 }))
    const surveyedBbox = bboxAround(TOWN_CENTER, 20)
    const { center } = await library.add({ ...content, surveyedBbox }, { name: 'Town' })
    expect(bboxContains(surveyedBbox, center)).toBe(true)
  })

  test('every address comes back, across pages', async () => {
    const { id } = await addTown('Town', { buildingCount: 2500 })
    expect((await library.loadNames(id)).addresses).toHaveLength(2500)
  })

  test('a file added twice is there once, under the name that it was given', async () => {
    const { id } = await addTown('Town')
    await library.rename(id, 'Home')
    await addTown('Town')
    expect(await namesAfterRelaunch()).toEqual(['Home'])
    expect(await files.listFolder('areas')).toHaveLength(1)
  })

  test('removing one leaves no file', async () => {
    await library.remove((await addTown('Town')).id)
    expect(files.snapshot()).toEqual({})
  })
})

describe('nothing is half done', () => {
  let earlier, filesBefore
  beforeEach(async () => {
    earlier = await addTown('Earlier')
    filesBefore = files.snapshot()
  })

  test.each([0, 1, 2, 3])('when the disk fills after %i files', async (writeCount) => {
    files.fillDiskAfter(writeCount)
    await expect(addTown('Later', { heightM: 20 })).rejects.toThrow('No space')
    expect(files.snapshot()).toEqual(filesBefore)
  })

  test('when adding is cancelled between two files', async () => {
    const job = new AbortController()
    const onProgress = (share) => share > 0.85 && job.abort()
    const adding = addTown('Later', { heightM: 20 }, { onProgress, signal: job.signal })
    await expect(adding).rejects.toThrow('cancelled')
    expect(files.snapshot()).toEqual(filesBefore)
  })

  test('when the app is killed before the last step of adding', async () => {
    const states = await statesDuring(() => addTown('Later', { heightM: 20 }))
    const listings = await Promise.all(states.slice(0, -1).map(namesAfterRelaunch))
    expect(new Set(listings.map(String))).toEqual(new Set(['Earlier']))
  })

  test('when the app is killed at any step of adding a file again', async () => {
    const states = await statesDuring(() => addTown('Again'))
    const listings = await Promise.all(states.map(namesAfterRelaunch))
    expect(new Set(listings.map(String))).toEqual(new Set(['Earlier']))
  })

  test('when a killed import has left files behind', async () => {
    await files.writeText('areas/unfinished/2/tile-7.json', '[[')
    await addTown('Later', { heightM: 20 })
    expect(Object.values(files.snapshot())).not.toContain('[[')
  })

  test('when the disk fills during a rename', async () => {
    await library.rename(earlier.id, 'Home')
    files.fillDiskAfter(0)
    await expect(library.rename(earlier.id, 'Work')).rejects.toThrow('No space')
    expect(await namesAfterRelaunch()).toEqual(['Home'])
  })
})

describe('formats', () => {
  const record = FORMAT_1_FILES['areas/1/area.json']

  test('an area kept in format 1 opens', async () => {
    const kept = libraryOver(FORMAT_1_FILES)
    const [area] = await kept.list()
    expect(area).toMatchObject({ name: 'My block', buildingCount: 3, treeCount: 1 })
    expect((await kept.loadNames(area.id)).addresses).toMatchObject([{ number: '7' }])
    expect(await createCasterSource(kept).load(bboxAround(TOWN_CENTER, 100))).toMatchObject([
      { id: 'way/1', heightM: 12.5, heightFrom: 'measured' },
      { id: 'way/2', heightM: 16.5, heightFrom: 'levels' },
      {
        id: 'relation/10',
        footprint: [expect.anything(), expect.arrayContaining([[4.8402, 45.7605]])],
      },
      { id: 'node/9', source: 'canopy' },
    ])
  })

  test.each([
    ['newer', record.replace('"format":1', '"format":2')],
    ['damaged', record.slice(0, 40)],
  ])('a %s area is reported and left as it is', async (_, text) => {
    await files.writeText('areas/1/area.json', text)
    await addTown('Town')
    expect(await library.hasUnreadable()).toBe(true)
    expect(await files.readText('areas/1/area.json')).toBe(text)
  })
})
