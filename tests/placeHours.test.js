import { screen } from '@testing-library/react-native'
import { createFakeCasterSource } from '../dev/casterSource.fake'
import { BERLIN } from '../dev/location.fake'
import { BALCONY, houseOverTheSpot, LOW_BLOCK } from './support/parisBalcony'
import { LYON, makePlaces } from './support/places'
import { press, pressInTurn, settle } from './support/renderApp'
import { getTotal, renderParis } from './support/report'

const placeAt = (point, name) => makePlaces(1, { ...point, id: name, name })[0]

const TERRACE = placeAt(BALCONY, 'Terrace')

/** The map is over Berlin, so that a place's figure can't come from the view's buildings. */
function renderWith(places, options) {
  return renderParis({ at: BERLIN, casters: [LOW_BLOCK], stored: { places }, ...options })
}

const hoursButtons = () =>
  screen
    .queryAllByRole('button', { name: /report for/ })
    .map(({ props }) => props.accessibilityLabel)

test('only a covered place shows its hours of sun', async () => {
  await renderWith([TERRACE, placeAt(LYON, 'Lyon')])
  await press('Places')
  expect(hoursButtons()).toEqual(['4.3 h of sun: report for Terrace'])
})

test('a place inside a building says that its hours are the roof’s', async () => {
  await renderWith([TERRACE], { casters: [houseOverTheSpot()] })
  await press('Places')
  expect(hoursButtons()).toEqual(['8.2 h on the roof: report for Terrace'])
})

test('the hours follow the viewed day', async () => {
  await renderWith([TERRACE], { owns: 'lifetime' })
  await pressInTurn('Places', 'Back', 'Date', /^June solstice/, 'Places')
  expect(hoursButtons()).toEqual(['16.1 h of sun: report for Terrace'])
})

test('another day’s hours come with their date', async () => {
  await renderWith([TERRACE], { owns: 'lifetime' })
  await pressInTurn('Date', /^June solstice/, 'Places')
  expect(screen.getByText(/^Hours of sun are for .*21 Jun 2027$/)).toBeOnTheScreen()
})

test('a place whose stored zone is unknown still shows its hours', async () => {
  await renderWith([{ ...TERRACE, timeZone: 'Europe/Atlantis' }])
  await press('Places')
  expect(hoursButtons()).toEqual(['4.3 h of sun: report for Terrace'])
})

test('the hours show offline', async () => {
  await renderWith([TERRACE], { isOnline: false })
  await press('Places')
  expect(hoursButtons()).toHaveLength(1)
})

test('the hours open the place’s report, which has the same total', async () => {
  await renderWith([TERRACE])
  await press('Places')
  await press(/report for Terrace/)
  await settle(2000)
  expect(screen.getByRole('heading', { name: 'Terrace' })).toBeOnTheScreen()
  expect(getTotal()).toHaveTextContent('4.3 h')
})

test('of 1,000 places, only those on screen have their buildings loaded', async () => {
  const places = Array.from({ length: 1000 }, (_, index) =>
    placeAt({ lat: 45, lon: index / 10 }, `Place ${index}`)
  )
  const load = jest.fn(createFakeCasterSource([]).load)
  await renderWith(places, { owns: 'lifetime', casterSource: { load } })
  load.mockClear()
  await press('Places')
  expect(load.mock.calls.length).toBeGreaterThan(0)
  expect(load.mock.calls.length).toBeLessThan(40)
})
