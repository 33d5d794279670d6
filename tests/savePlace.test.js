import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { createFakeGeocoder } from '../dev/geocoder.fake'
import { longPressMap } from './support/gestures'
import { LYON, makePlaces, savePlace, storedNames, storedPlaces } from './support/places'
import { buyPro, queryUpgradeSheet } from './support/plan'
import { press, relaunch, renderApp, setOnline, settle, typeInto } from './support/renderApp'

const OFFLINE = 'Offline – try again later'

const renderLyon = (options) => renderApp({ at: LYON, ...options })

describe('the Save Place sheet', () => {
  test('shows the coordinates and the address of the pressed point', async () => {
    await renderLyon()
    await longPressMap()
    expect(screen.getByText('45.76000, 4.84000')).toBeOnTheScreen()
    expect(screen.getByText('Near Lyon, France')).toBeOnTheScreen()
  })

  test('stores the place under its trimmed name', async () => {
    const services = await renderLyon()
    await savePlace('  バルコニー ')
    expect(await storedPlaces(services)).toEqual([
      {
        id: expect.stringMatching(/^[\da-f-]{36}$/),
        name: 'バルコニー',
        lat: expect.closeTo(45.76, 6),
        lon: expect.closeTo(4.84, 6),
        address: 'Near Lyon, France',
        timeZone: 'Europe/Paris',
        createdAt: expect.stringMatching(/^2027-06-21T10:00/),
      },
    ])
  })

  test.each([
    ['a blank name', '   ', 'Enter a name'],
    ['a name of 61 characters', 'a'.repeat(61), 'Use at most 60 characters'],
  ])('refuses %s', async (_, name, message) => {
    const services = await renderLyon()
    await savePlace(name)
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(await storedPlaces(services)).toEqual([])
  })

  test('reads a field’s error out to a screen reader', async () => {
    await renderLyon()
    AccessibilityInfo.announceForAccessibility.mockClear()
    await savePlace('')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name')
  })

  test('stores one place for a double tap on Save', async () => {
    const services = await renderLyon()
    await longPressMap()
    await typeInto('Name', 'Balcony')
    fireEvent(screen.getByLabelText('Name'), 'submitEditing')
    fireEvent(screen.getByLabelText('Name'), 'submitEditing')
    await settle()
    expect(await storedNames(services)).toEqual(['Balcony'])
  })

  test('keeps the typed name when the write fails', async () => {
    const { storage } = await renderLyon()
    storage.setBehaviour('failWrites')
    await savePlace('Balcony')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Balcony')
  })
})

describe('a missing address', () => {
  test('acceptance check 10: a place saved offline gets it after reconnecting', async () => {
    const services = await renderLyon({ isOnline: false })
    await savePlace('Balcony')
    expect(await storedPlaces(services)).toMatchObject([{ name: 'Balcony', address: null }])

    await setOnline(services, true)
    await press('Places')
    expect(screen.getByText('Near Lyon, France')).toBeOnTheScreen()
    expect(await storedPlaces(services)).toMatchObject([{ address: 'Near Lyon, France' }])
  })

  test('is awaited for 5 s, and then reads as offline', async () => {
    const { geocoder } = await renderLyon({ geocoder: createFakeGeocoder() })
    geocoder.setBehaviour('timeOut')
    await longPressMap()
    expect(screen.getByText('Finding the address…')).toBeOnTheScreen()

    await settle(5000)
    expect(screen.getByText(OFFLINE)).toBeOnTheScreen()
  })

  test('is asked for again at the next launch, with the zone', async () => {
    const geocoder = createFakeGeocoder()
    geocoder.setBehaviour('refuse')
    const services = await renderApp({ at: { lat: 48.86, lon: 2.35 }, geocoder })
    await savePlace('Balcony')
    expect(await storedPlaces(services)).toMatchObject([{ address: null, timeZone: null }])

    geocoder.setBehaviour('answer')
    await relaunch(services)
    expect(await storedPlaces(services)).toMatchObject([
      { address: 'Near Paris, France', timeZone: 'Europe/Paris' },
    ])
  })

  test('is filled in for each of many places', async () => {
    const services = await renderLyon({ stored: { places: makePlaces(25, { address: null }) } })
    const addresses = (await storedPlaces(services)).map(({ address }) => address)
    expect(addresses).toEqual(Array(25).fill(expect.stringMatching(/^Near .*, France$/)))
  })
})

describe('the free limit', () => {
  const withThree = { stored: { places: makePlaces(3) } }

  test('acceptance check 4: a fourth place opens the Upgrade sheet and is not stored', async () => {
    const services = await renderLyon(withThree)
    await savePlace('Fourth')
    expect(queryUpgradeSheet()).toBeOnTheScreen()
    expect(await storedNames(services)).toEqual(['Place 1', 'Place 2', 'Place 3'])
  })

  test('buying from the fourth place’s Save stores that place', async () => {
    const services = await renderLyon(withThree)
    await savePlace('Fourth')
    await buyPro()
    expect(await storedNames(services)).toEqual(['Place 1', 'Place 2', 'Place 3', 'Fourth'])
  })

  test('declining to buy keeps the typed name', async () => {
    await renderLyon(withThree)
    await savePlace('Fourth')
    await press('Close')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fourth')
  })

  test('a deleted place can’t be brought back once another has taken its room', async () => {
    const services = await renderLyon(withThree)
    await press('Places')
    await press('Edit Place 3')
    await press('Delete')
    await press('Back')
    await savePlace('New third')
    expect(await storedNames(services)).toEqual(['Place 1', 'Place 2', 'New third'])
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
  })
})
