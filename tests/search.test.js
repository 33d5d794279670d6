import { fireEvent, screen } from '@testing-library/react-native'
import { createFakeFiles } from '../dev/files.fake'
import { createFakeGeocoder } from '../dev/geocoder.fake'
import { createAreaLibrary } from '../services/AreaLibrary'
import { readAreaFile } from '../utils/area/AreaFile'
import { boxFeature, geoJsonOf } from './support/areaFiles'
import { readBadge } from './support/badge'
import { LYON, makePlaces } from './support/places'
import {
  centerAfterFlight,
  press,
  pressInTurn,
  renderApp,
  setOnline,
  settle,
  typeInto,
} from './support/renderApp'
import { readClock } from './support/viewedTime'

const FIELD = 'Search for a place'
const OFFLINE = 'Offline – try again later'

async function openSearch(options) {
  const services = await renderApp({ at: LYON, ...options })
  await press('Search')
  return services
}

async function searchFor(text, options) {
  const services = await openSearch(options)
  await typeInto(FIELD, text)
  return services
}

async function typeAndWait(text, durationMs) {
  fireEvent.changeText(screen.getByLabelText(FIELD), text)
  await settle(durationMs)
}

function geocoderSetTo(behaviour) {
  const geocoder = createFakeGeocoder()
  geocoder.setBehaviour(behaviour)
  return geocoder
}

describe('coordinates', () => {
  test('acceptance check 5: they give a single row, which centres the map on them', async () => {
    const services = await searchFor('48.8584, 2.2945')
    const buttonNames = screen
      .getAllByRole('button')
      .map((button) => button.props.accessibilityLabel)
    expect(buttonNames).toEqual(['Back', 'Clear', 'Go to 48.8584, 2.2945'])

    await press('Go to 48.8584, 2.2945')
    expect(await centerAfterFlight(services)).toEqual({ lat: 48.8584, lon: 2.2945 })
  })

  test('acceptance check 6: "95, 10" is out of range', async () => {
    await searchFor('95, 10')
    expect(screen.getByText('Coordinates out of range')).toBeOnTheScreen()
  })

  test('the complaint goes once they are corrected', async () => {
    await searchFor('95, 10')
    await typeInto(FIELD, '85, 10')
    expect(screen.queryByText('Coordinates out of range')).toBeNull()
  })

  test('ambiguous ones are explained, and lead nowhere', async () => {
    await searchFor('48,1374° N, 11,5755° O')
    expect(screen.getByText(/^O means east in some languages/)).toBeOnTheScreen()
    expect(screen.queryByText(/^Go to/)).toBeNull()
  })

  test('a short link, which holds none, is explained', async () => {
    await searchFor('https://maps.app.goo.gl/AbCdEf123')
    expect(screen.getByText('No coordinates found in this link')).toBeOnTheScreen()
  })

  test('the keyboard’s Search key goes straight to them', async () => {
    const services = await searchFor('-33.8568, 151.2153')
    fireEvent(screen.getByLabelText(FIELD), 'submitEditing')
    expect(await centerAfterFlight(services)).toEqual({ lat: -33.8568, lon: 151.2153 })
  })
})

describe('names', () => {
  test('acceptance check 11: from UTC+1, choosing Tokyo shows Japan time', async () => {
    await searchFor('Tokyo', { now: '2027-01-15T09:00:00+01:00' })
    expect(readClock()).toBe('09:00, Fri 15 Jan, UTC+1')

    await press('Tokyo')
    expect(readClock()).toBe('17:00, Fri 15 Jan, UTC+9')
  })

  test('a town’s country is named in the user’s language, whatever their region', async () => {
    await renderApp({ at: LYON, preferences: { languageTags: ['fr-CA'] } })
    await press('Chercher')
    await typeInto('Rechercher un lieu', 'Tokyo')
    expect(screen.getByLabelText('Tokyo, Japon')).toBeOnTheScreen()
  })

  test('the covered areas show before anything is typed', async () => {
    await openSearch()
    expect(screen.getByRole('button', { name: /^Berlin Mitte/ })).toBeOnTheScreen()
  })

  test('choosing the town of Helsinki lands where there are shadows', async () => {
    await searchFor('Helsinki')
    await press('Helsinki, Uusimaa, Finland')
    await settle(3000)
    expect(readBadge().light).toMatch(/^In (sun|shade)/)
  })

  test('a saved place is found without its accents', async () => {
    await searchFor('cafe', { stored: { places: makePlaces(1, { name: 'Le Café' }) } })
    expect(screen.getByRole('button', { name: 'Le Café, Near Lyon, France' })).toBeOnTheScreen()
  })

  test('an added area’s street, once found, is gone when the area is deleted', async () => {
    jest.useRealTimers()
    const files = createFakeFiles()
    const house = boxFeature({
      building: 'yes',
      'addr:street': 'Rue Zigzag',
      'addr:housenumber': 1,
    })
    await createAreaLibrary({ files }).add(await readAreaFile(geoJsonOf([house])), { name: 'Home' })
    await searchFor('zigzag', { files })
    expect(screen.getByText('Rue Zigzag')).toBeOnTheScreen()

    await pressInTurn('Back', 'Settings', 'Areas', 'Edit Home', 'Delete', 'Delete')
    await pressInTurn('Back', 'Back', 'Search')
    await typeInto(FIELD, 'zigzag')
    expect(screen.getByText('Nothing found for “zigzag”')).toBeOnTheScreen()
  })

  test('text that matches nothing says so', async () => {
    await searchFor('xqzzy')
    expect(screen.getByText('Nothing found for “xqzzy”')).toBeOnTheScreen()
  })

  test('the Geocoder is asked once, 300 ms after the last keystroke', async () => {
    const { geocoder } = await openSearch()
    const search = jest.spyOn(geocoder, 'search')
    await typeAndWait('To', 250)
    await typeAndWait('Tok', 250)
    expect(search).not.toHaveBeenCalled()

    await settle(50)
    expect(search.mock.calls.map(([text]) => text)).toEqual(['Tok'])
  })

  test('a late answer never replaces a newer one', async () => {
    const { geocoder } = await openSearch({ geocoder: createFakeGeocoder() })
    const paris = await geocoder.search('Paris')
    const lateAnswer = new Promise((resolve) => setTimeout(() => resolve(paris), 3000))
    jest.spyOn(geocoder, 'search').mockReturnValueOnce(lateAnswer)
    await typeAndWait('Paris', 1000)
    await typeAndWait('Tokyo', 3000)

    expect(screen.getByText('Tokyo')).toBeOnTheScreen()
    expect(screen.queryByText('Paris')).toBeNull()
  })
})

describe('without an answer', () => {
  test('a Geocoder that takes over 5 s reads as offline', async () => {
    await openSearch({ geocoder: geocoderSetTo('timeOut') })
    await typeAndWait('Tokyo', 5200)
    expect(screen.queryByText(OFFLINE)).toBeNull()

    await settle(300)
    expect(screen.getByText(OFFLINE)).toBeOnTheScreen()
  })

  test('a Geocoder that refuses reads as offline', async () => {
    await searchFor('Tokyo', { geocoder: geocoderSetTo('refuse') })
    expect(screen.getByText(OFFLINE)).toBeOnTheScreen()
  })

  test('a search made in airplane mode is answered on reconnecting', async () => {
    const services = await searchFor('Bombay', { isOnline: false })
    expect(screen.getByText(OFFLINE)).toBeOnTheScreen()

    await setOnline(services, true)
    expect(screen.getByText('Mumbai')).toBeOnTheScreen()
  })

  test('the zone still follows the map in airplane mode', async () => {
    await searchFor('27.7172, 85.324', { isOnline: false })
    await press('Go to 27.7172, 85.324')
    expect(readClock()).toBe('15:45, Mon 21 Jun, UTC+5:45')
  })

  test.each([
    ['coordinates', '1.5, 2.5', 'Go to 1.5, 2.5'],
    ['saved places', 'place', 'Place 1'],
    ['covered areas', 'mitte', 'Berlin Mitte'],
  ])('%s are still found in airplane mode', async (_, text, row) => {
    await searchFor(text, { isOnline: false, stored: { places: makePlaces(1) } })
    expect(screen.getByText(row)).toBeOnTheScreen()
  })
})
