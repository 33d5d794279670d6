import { act, fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { createFakeFiles } from '../dev/files.fake'
import { boxFeature, geoJsonOf, pointFeature, TOWN_CENTER } from './support/areaFiles'
import { readBadge } from './support/badge'
import { boxCaster } from './support/casters'
import { MAP_CENTER } from './support/gestures'
import { runPreview } from './support/heat'
import { readOverlay } from './support/pixels'
import { press, pressInTurn, relaunch, renderApp, settle, typeInto } from './support/renderApp'
import { readStored } from './support/stored'

const NO_DATA = /No building data here/
// At noon it shades the town's centre.
const SOUTH_BLOCK = { northM: -10, widthM: 60 }
const TOWN_FILE = {
  name: 'old_town.geojson',
  text: geoJsonOf([
    boxFeature({ building: 'yes', height: 30 }, SOUTH_BLOCK),
    boxFeature({ building: 'yes', location: 'underground' }),
    pointFeature({ natural: 'tree' }, { lat: 45.7605, lon: 4.84 }),
  ]),
}

async function openAddArea(options) {
  const services = await renderApp({ at: TOWN_CENTER, ...options })
  await press(NO_DATA)
  await press('Add an area')
  return services
}

async function chooseFile(file, options) {
  const services = await openAddArea(options)
  services.filePicker.choose(file)
  await press('Choose a file')
  return services
}

async function addTown(options) {
  const services = await chooseFile(TOWN_FILE, options)
  await press('Show on the map')
  return services
}

const addedAreasIn = async ({ areas }) => (await areas.list()).filter((area) => !area.isBundled)

describe('bundled areas', () => {
  test('two taps lead from missing data to shadows', async () => {
    await renderApp({ at: TOWN_CENTER })
    await press(NO_DATA)
    await press('Berlin Mitte')
    expect(readBadge().light).toBe('In sun')
  })

  test('the map credits the source of its buildings', async () => {
    await renderApp()
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen()
  })

  test('Eugene says that it has trees only', async () => {
    await renderApp({ at: { lat: 44.0508, lon: -123.0713 } })
    expect(screen.getByText('Trees only: buildings are missing here')).toBeVisible()
  })

  test('Monaco says that hills are not modelled', async () => {
    await renderApp({ at: { lat: 43.7394, lon: 7.4272 } })
    expect(screen.getByText('Hills are not modelled')).toBeOnTheScreen()
  })

  test('a pin on the world view flies to its area', async () => {
    await renderApp({ at: 'denied' })
    await press('Go to Berlin Mitte')
    expect(readBadge().light).toBe('In sun')
    expect(screen.queryByRole('button', { name: 'Go to Berlin Mitte' })).toBeNull()
  })
})

describe('adding a file', () => {
  test('the bounds to export reach 400 m north and south of the viewed spot', async () => {
    await openAddArea()
    expect(screen.getByText('45.7636')).toBeOnTheScreen()
    expect(screen.getByText('45.7564')).toBeOnTheScreen()
  })

  test('the link opens the export page at the viewed spot', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue()
    await openAddArea()
    await press('Open openstreetmap.org', 'link')
    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('/export#map=17/45.7600/4.8400'))
  })

  test('the summary says how many heights were estimated', async () => {
    await chooseFile(TOWN_FILE)
    expect(screen.getByText('50%')).toBeOnTheScreen()
  })

  test('the summary says what was skipped', async () => {
    await chooseFile(TOWN_FILE)
    expect(screen.getByText('Underground')).toBeOnTheScreen()
  })

  test('the summary names a height column that was not used', async () => {
    const text = geoJsonOf([boxFeature({ BLDG_ID: 7, MAX_HGT: 31 })])
    await chooseFile({ name: 'city.geojson', text })
    expect(screen.getByText('The column “max_hgt” was not used')).toBeOnTheScreen()
  })

  test('its buildings cast at once, for a free user who is offline', async () => {
    await addTown({ isOnline: false })
    await press('Go to my location')
    expect(readBadge().light).toBe('In shade')
  })

  test('its shadows are drawn after a relaunch', async () => {
    await relaunch(await addTown())
    await press('Go to my location')
    expect(readOverlay()(MAP_CENTER)).toBe('shadow')
  })

  test('the map flies there from afar', async () => {
    await addTown({ at: { lat: 48, lon: 2 } })
    expect(readBadge().light).toMatch(/^In (sun|shade)$/)
  })

  test('the map is there also for whoever leaves the summary by Back', async () => {
    await chooseFile(TOWN_FILE, { at: { lat: 48, lon: 2 } })
    await press('Back')
    await press('Back')
    expect(readBadge().light).toMatch(/^In (sun|shade)$/)
  })

  test('its shadows take the place of a heat map that had no data', async () => {
    const { filePicker } = await renderApp({ at: TOWN_CENTER })
    await runPreview()
    filePicker.choose(TOWN_FILE)
    for (const name of [NO_DATA, 'Add an area', 'Choose a file', 'Show on the map'])
      await press(name)
    expect(readOverlay()(MAP_CENTER)).toBe('shadow')
  })

  test('the map stays on a spot that the file covers', async () => {
    const { storage } = await addTown()
    const { centerLat, centerLon } = await readStored(storage, 'viewState')
    expect({ lat: centerLat, lon: centerLon }).toEqual(TOWN_CENTER)
  })

  test('Cancel stops the progress bar and adds nothing', async () => {
    let finishReading
    const readText = () => new Promise((resolve) => (finishReading = resolve))
    const services = await chooseFile({ name: 'slow.geojson', readText })
    expect(screen.getByRole('progressbar')).toBeOnTheScreen()
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))
    await act(async () => finishReading(TOWN_FILE.text))
    await settle()
    expect(screen.queryByRole(/progressbar|alert/)).toBeNull()
    expect(await addedAreasIn(services)).toEqual([])
  })

  test('a file over the limit is refused unread', async () => {
    const file = { name: 'city.osm', sizeBytes: 31e6, readText: jest.fn() }
    await chooseFile(file)
    expect(screen.getByText('The file is larger than 30 MB')).toBeOnTheScreen()
    expect(file.readText).not.toHaveBeenCalled()
  })

  test('the picker’s copy of a refused file is released', async () => {
    const release = jest.fn()
    await chooseFile({ name: 'empty.osm', text: '', release })
    expect(release).toHaveBeenCalled()
  })

  test('a file that is cut short says so, and what to do', async () => {
    await chooseFile({ ...TOWN_FILE, text: TOWN_FILE.text.slice(0, -2) })
    expect(screen.getByRole('alert')).toHaveTextContent(/cut short or damaged.*Export it again/)
  })

  test('a full disk says so, and what to do', async () => {
    const files = createFakeFiles()
    files.fillDiskAfter(1)
    await chooseFile(TOWN_FILE, { files })
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved.*Free some space/)
  })
})

describe('an added area', () => {
  async function editTown(options) {
    const services = await addTown(options)
    await pressInTurn('Settings', 'Areas')
    await press('Edit Old town')
    return services
  }

  test('can be renamed', async () => {
    await editTown()
    await typeInto('Name', '  Home ')
    await press('Save')
    expect(screen.getByRole('button', { name: 'Home' })).toBeOnTheScreen()
  })

  test('keeps a typed name that could not be saved', async () => {
    const files = createFakeFiles()
    await editTown({ files })
    files.fillDiskAfter(0)
    await typeInto('Name', 'Home')
    await press('Save')
    expect(screen.getByText('The name couldn’t be saved')).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home')
  })

  test('is not deleted before the question is answered', async () => {
    const services = await editTown()
    await press('Delete')
    expect(await addedAreasIn(services)).toHaveLength(1)
  })

  test('takes its shadows with it when deleted', async () => {
    await editTown()
    await pressInTurn('Delete', 'Delete', 'Back', 'Back')
    expect(readBadge().light).toBe('Sun up')
  })

  test('outdates its heat map when deleted', async () => {
    await addTown()
    await runPreview()
    await pressInTurn('Settings', 'Areas')
    await pressInTurn('Edit Old town', 'Delete', 'Delete', 'Back', 'Back')
    expect(screen.getByText('Out of date')).toBeOnTheScreen()
  })
})

test('an area that can’t be opened is reported until the user deletes it', async () => {
  const files = createFakeFiles({ 'areas/1/area.json': '{"form' })
  await renderApp({ at: TOWN_CENTER, files })
  await press(NO_DATA)
  await press('Delete what can’t be opened')
  expect(screen.queryByRole('alert')).toBeNull()
  expect(files.snapshot()).toEqual({})
})

test('cached casters still render when the source fails', async () => {
  const casters = [boxCaster({ center: TOWN_CENTER, heightM: 30, ...SOUTH_BLOCK })]
  const services = await renderApp({ at: TOWN_CENTER, casters })
  services.casterSource.setBehaviour('refuse')
  await relaunch(services)
  expect(readOverlay()(MAP_CENTER)).toBe('shadow')
})
