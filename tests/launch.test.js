import { screen } from '@testing-library/react-native'
import { BERLIN } from '../dev/location.fake'
import FakeMapView from '../dev/MapView.fake'
import { TEST_AREA } from '../dev/TestArea'
import { takeConsoleComplaints } from './support/cleanConsole'
import { longPressMap } from './support/gestures'
import { pressSystemBack } from './support/phone'
import { LYON, makePlaces, TROMSO } from './support/places'
import { centerAfterFlight, press, relaunch, renderApp, settle } from './support/renderApp'
import { openReport } from './support/report'
import { dragTimelineLeft } from './support/viewedTime'

const LOCATION_OFF = 'Location off – search or pan to a place'
const TIMELINE_TIP = 'Drag the timeline to watch the shadows turn'
const LYON_VIEW = { centerLat: LYON.lat, centerLon: LYON.lon, zoom: 17 }

describe('location', () => {
  test('a first launch centres on the user', async () => {
    const services = await renderApp({ at: LYON })
    expect(await centerAfterFlight(services)).toEqual(LYON)
  })

  test('a refusal shows the banner', async () => {
    await renderApp({ at: 'denied' })
    expect(screen.getByText(LOCATION_OFF)).toBeOnTheScreen()
  })

  test('a refusal keeps the last viewed point', async () => {
    const services = await renderApp({ at: 'denied', stored: { viewState: LYON_VIEW } })
    expect(await centerAfterFlight(services)).toEqual(LYON)
  })

  test('no fix is told apart from a refusal', async () => {
    await renderApp({ at: 'unavailable' })
    expect(screen.getByText('Can’t find you – search or pan to a place')).toBeOnTheScreen()
  })

  test('a later launch returns to the last viewed point, not to the user', async () => {
    const services = await renderApp({ at: BERLIN, stored: { viewState: LYON_VIEW } })
    expect(await centerAfterFlight(services)).toEqual(LYON)
  })

  test('the locate button flies to the user', async () => {
    const services = await renderApp({ casters: [], stored: { viewState: LYON_VIEW } })
    await press('Go to my location')
    expect(await centerAfterFlight(services)).toEqual(BERLIN)
  })

  test('after a refusal, the locate button says where to allow it', async () => {
    await renderApp({ at: 'denied' })
    await press('Go to my location')
    expect(screen.getByText(/^Allow location for Shadehour/)).toBeOnTheScreen()
  })

  test('a late fix leaves the map where the user has gone since', async () => {
    const locate = () =>
      new Promise((resolve) => setTimeout(resolve, 10_000, { status: 'ok', ...LYON }))
    const services = await renderApp({ location: { locate } })
    await press(/No building data here/)
    await press(/^Helsinki/)
    await settle(10_000)
    expect((await centerAfterFlight(services)).lat).toBeCloseTo(60.17, 1)
  })
})

describe('banners', () => {
  test('two taps lead from "Location off" to a covered area', async () => {
    await renderApp({ at: 'denied' })
    await press(/Location off/)
    await press(/^Berlin/)
    await settle(3000)
    expect(screen.getByText(/^In (sun|shade)/)).toBeOnTheScreen()
  })

  test('outside the data, the banner says so', async () => {
    await renderApp({ at: LYON })
    expect(screen.getByText('No building data here')).toBeOnTheScreen()
  })

  test('missing data waits its turn behind "Location off"', async () => {
    await renderApp({ at: 'denied', stored: { viewState: LYON_VIEW } })
    expect(screen.queryByText('No building data here')).toBeNull()
    await press('Dismiss')
    expect(screen.getByText('No building data here')).toBeOnTheScreen()
  })

  test('zoomed out over a covered area, the banner says to zoom in', async () => {
    const viewState = { centerLat: BERLIN.lat, centerLon: BERLIN.lon, zoom: 10 }
    await renderApp({ casters: TEST_AREA, stored: { viewState } })
    expect(screen.getByText('Zoom in to see shadows')).toBeOnTheScreen()
  })

  test('a dismissed warning stays away after the report has been open', async () => {
    await renderApp({ at: LYON })
    await press('Dismiss')
    await openReport()
    await press('Close')
    expect(screen.queryByText('No building data here')).toBeNull()
  })

  test.each([
    ['timeline', /^Drag the timeline/, () => dragTimelineLeft(60)],
    ['longPress', /the map to save a place/, () => longPressMap().then(() => press('Close'))],
    ['report', /^Tap the badge/, () => openReport().then(() => press('Close'))],
  ])('the %s tip goes once it is followed', async (tip, text, follow) => {
    const seenTips = ['timeline', 'longPress', 'report'].filter((other) => other !== tip)
    await renderApp({ casters: TEST_AREA, stored: { settings: { seenTips } } })
    expect(screen.getByText(text)).toBeOnTheScreen()
    await follow()
    expect(screen.queryByText(text)).toBeNull()
  })

  test('a dismissed tip stays away after a relaunch', async () => {
    const services = await renderApp({ casters: TEST_AREA })
    expect(screen.getByText(TIMELINE_TIP)).toBeOnTheScreen()
    await press('Dismiss')
    await relaunch(services)
    expect(screen.queryByText(TIMELINE_TIP)).toBeNull()
  })
})

describe('at night', () => {
  test('one tap shows the middle of today', async () => {
    await renderApp({ now: '2027-06-21T23:30:00+02:00', casters: TEST_AREA })
    await press('See today’s daylight')
    // At 13.41° east the sun is 54 minutes ahead of Greenwich, and in late June 2 minutes slow.
    expect(screen.getByText('13:08')).toBeOnTheScreen()
  })

  test('the timeline’s tip is still there once it is daylight', async () => {
    await renderApp({ now: '2027-06-21T23:30:00+02:00', casters: TEST_AREA })
    await press('See today’s daylight')
    expect(screen.getByText(TIMELINE_TIP)).toBeOnTheScreen()
  })

  test('a polar night offers no daylight', async () => {
    await renderApp({ now: '2027-12-21T20:00:00+01:00', at: TROMSO })
    expect(screen.queryByRole('button', { name: 'See today’s daylight' })).toBeNull()
  })
})

test('the system’s Back closes an open sheet', async () => {
  await renderApp({ at: LYON })
  await press('Layers')
  await pressSystemBack()
  await settle()
  expect(screen.queryByRole('heading', { name: 'Layers' })).toBeNull()
})

test('after a crash there is a way back, with the places intact', async () => {
  let isBroken = true
  function FailingMapView(props) {
    if (isBroken) throw new Error('The map failed')
    return <FakeMapView {...props} />
  }
  await renderApp({ at: LYON, MapView: FailingMapView, stored: { places: makePlaces(1) } })
  expect(takeConsoleComplaints()).toEqual([expect.stringContaining('The map failed')])

  isBroken = false
  await press('Back to the map')
  await press('Places')
  expect(screen.getByText('Place 1')).toBeOnTheScreen()
})
