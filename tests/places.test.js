import { fireEvent, screen } from '@testing-library/react-native'
import { panMap } from './support/gestures'
import { listedNames, LYON, makePlaces, storedNames } from './support/places'
import {
  centerAfterFlight,
  doAction,
  press,
  renderApp,
  settle,
  typeInto,
} from './support/renderApp'
import { readStored } from './support/stored'

const renderWith = (places, options) => renderApp({ at: LYON, stored: { places }, ...options })

async function openPlaces(places, options) {
  const services = await renderWith(places, options)
  await press('Places')
  return services
}

// The row's own gesture has no test id, so this sends what the library reports at its end.
async function swipeAway(name) {
  fireEvent(screen.getByText(name), 'swipeableOpen')
  await settle()
}

const getPins = () => screen.queryAllByLabelText(/^Saved place: /)

describe('the list', () => {
  test('says how to save a place while it is empty', async () => {
    await openPlaces([])
    expect(screen.getByText('Long-press the map to save a place.')).toBeOnTheScreen()
  })

  test('shows coordinates for a place that has no address yet', async () => {
    await openPlaces(makePlaces(1, { address: null }), { isOnline: false })
    expect(screen.getByText('45.76000, 4.84000')).toBeOnTheScreen()
  })

  test('flies the map to a tapped place', async () => {
    const services = await openPlaces(makePlaces(1, { lat: -33.8568, lon: 151.2153 }))
    await press('Place 1')
    expect(await centerAfterFlight(services)).toEqual({ lat: -33.8568, lon: 151.2153 })
  })

  test('renames a place through Edit', async () => {
    const services = await openPlaces(makePlaces(2))
    await press('Edit Place 1')
    await typeInto('Name', ' Terrace ')
    await press('Save')
    expect(screen.getByRole('button', { name: 'Terrace' })).toBeOnTheScreen()
    expect(await storedNames(services)).toEqual(['Terrace', 'Place 2'])
  })

  test('starts with the newest place', async () => {
    await openPlaces(makePlaces(3))
    expect(listedNames()).toEqual(['Place 3', 'Place 2', 'Place 1'])
  })

  test('builds only a screenful of 1,000 places', async () => {
    await openPlaces(makePlaces(1000), { owns: 'lifetime' })
    expect(listedNames().length).toBeGreaterThan(0)
    expect(listedNames().length).toBeLessThan(30)
  })
})

describe('deleting', () => {
  test('a swipe deletes the place', async () => {
    const services = await openPlaces(makePlaces(3))
    await swipeAway('Place 2')
    expect(screen.queryByText('Place 2')).toBeNull()
    expect(await storedNames(services)).toEqual(['Place 1', 'Place 3'])
  })

  test('Undo puts it back as it was', async () => {
    const { storage } = await openPlaces(makePlaces(3))
    await swipeAway('Place 2')
    await press('Undo')
    expect(await readStored(storage, 'places')).toEqual(makePlaces(3))
  })

  test('a screen reader deletes without a swipe', async () => {
    const services = await openPlaces(makePlaces(2))
    await doAction(screen.getByRole('button', { name: 'Place 1' }), 'delete')
    expect(await storedNames(services)).toEqual(['Place 2'])
  })

  test('a place stays listed when the write fails', async () => {
    const { storage } = await openPlaces(makePlaces(1))
    storage.setBehaviour('failWrites')
    await swipeAway('Place 1')
    expect(listedNames()).toEqual(['Place 1'])
  })

  test('a name that looks like a template stays as it was typed', async () => {
    const name = '$t(title) {{max}} $&'
    await openPlaces(makePlaces(1, { name }))
    await swipeAway(name)
    expect(screen.getByText(`Deleted “${name}”`)).toBeOnTheScreen()
  })
})

describe('after a downgrade', () => {
  test('every place is still listed', async () => {
    await openPlaces(makePlaces(5))
    expect(listedNames()).toHaveLength(5)
  })

  test('only the oldest three can be edited', async () => {
    await openPlaces(makePlaces(5))
    const isEditable = (name) => screen.queryByRole('button', { name: `Edit ${name}` }) !== null
    expect(listedNames().filter(isEditable)).toEqual(['Place 3', 'Place 2', 'Place 1'])
  })

  test('a read-only place can be deleted', async () => {
    const services = await openPlaces(makePlaces(4))
    await press('Delete Place 4')
    expect(await storedNames(services)).toEqual(['Place 1', 'Place 2', 'Place 3'])
  })

  test('deleting an older place makes the next one editable', async () => {
    await openPlaces(makePlaces(4))
    await swipeAway('Place 1')
    expect(screen.getByRole('button', { name: 'Edit Place 4' })).toBeOnTheScreen()
  })
})

describe('pins', () => {
  test('a pin opens its place’s report', async () => {
    await renderWith(makePlaces(1))
    await press('Saved place: Place 1')
    expect(screen.getByRole('heading', { name: 'Place 1' })).toBeOnTheScreen()
  })

  test('a pin appears when the map is panned to its place', async () => {
    await renderWith(makePlaces(1, { lon: LYON.lon + 0.006 }))
    expect(getPins()).toHaveLength(0)

    await panMap({ x: -380 })
    expect(getPins()).toHaveLength(1)
  })

  test('1,000 places put only two dozen on the map', async () => {
    await renderWith(makePlaces(1000), { owns: 'lifetime' })
    expect(getPins()).toHaveLength(24)
  })
})
