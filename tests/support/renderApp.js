import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { randomUUID } from 'node:crypto'
import { performance as realPerformance } from 'node:perf_hooks'
import App from '../../App'
import { createFakeBilling } from '../../dev/billing.fake'
import { createFakeCasterSource } from '../../dev/casterSource.fake'
import { createFakeClock } from '../../dev/clock.fake'
import { createFakeFilePicker } from '../../dev/filePicker.fake'
import { createFakeFiles } from '../../dev/files.fake'
import { createFakeLocation } from '../../dev/location.fake'
import FakeMapView from '../../dev/MapView.fake'
import { createFakeNetwork } from '../../dev/network.fake'
import { createFakeStorage, createMemoryStorage } from '../../dev/storage.fake'
import { createAreaLibrary } from '../../services/AreaLibrary'
import { createCasterSource } from '../../services/CasterSource'
import DatePicker from '../../services/DatePicker'
import { createGeocoder } from '../../services/Geocoder'
import { readStored, rowsOf } from './stored'

/** The map's size on a 390×844 phone. Whatever measures itself is told this size. */
export const MAP_SIZE = { width: 390, height: 666 }

/** Lets a query find what is on the map, which a sheet or another screen hides from it. */
export const EVEN_IF_COVERED = { includeHiddenElements: true }

const FRAME_MS = 50
const LONGEST_FLIGHT_MS = 3000
const DEVICE_PREFERENCES = { languageTags: ['en-GB'], units: 'metric', uses24HourClock: true }

const measuredViews = new WeakSet()
let settledMs = 0

/** Jest lays nothing out, so each new view that asks for its size is given one. */
function measureNewViews() {
  const asksForSize = (view) => typeof view.type === 'string' && view.props.onLayout
  for (const view of screen.UNSAFE_root.findAll(asksForSize)) {
    if (measuredViews.has(view)) continue
    measuredViews.add(view)
    const event = { nativeEvent: { layout: { x: 0, y: 0, ...MAP_SIZE } }, persist() {} }
    act(() => void view.props.onLayout(event))
  }
}

/**
 * `performance.now()` counts real time, so that long jobs still run in slices. It also counts the
 * time that `settle` lets pass, so that animations end however fast the machine is.
 */
export function startFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['performance', 'nextTick'] })
  performance.now = () => realPerformance.now() + settledMs
}

/** Lets the app run for a while on Jest's fake timers. */
export async function settle(durationMs = 1000) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
    settledMs += FRAME_MS
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS))
    measureNewViews()
  }
}

/**
 * The services for one test. Any further option replaces the service of its name.
 * @param {object} [options]
 * @param {string} [options.now] the clock's start, in ISO form
 * @param {object | string} [options.at] where the device is, 'denied' or 'unavailable'
 * @param {object[]} [options.casters] served in place of the bundled areas
 * @param {'lifetime' | 'subscription'} [options.owns] what the user has bought
 * @param {object} [options.stored] the records in storage, by name
 * @param {object} [options.preferences] the device's `languageTags`, `units`, `uses24HourClock`
 */
function createServices({
  now = '2027-06-21T12:00:00+02:00',
  at,
  casters,
  owns,
  isOnline,
  stored = {},
  preferences,
  storage = createFakeStorage(createMemoryStorage(rowsOf(stored))),
  files = createFakeFiles(),
  ...replacements
} = {}) {
  const areas = createAreaLibrary({ files })
  const clock = createFakeClock(Date.parse(now))
  const usePreferences = () => ({ ...DEVICE_PREFERENCES, ...preferences })
  return {
    MapView: FakeMapView,
    DatePicker,
    areas,
    billing: createFakeBilling({ clock, storage: createMemoryStorage(), owns }),
    casterSource: casters ? createFakeCasterSource(casters) : createCasterSource(areas),
    clock,
    device: { version: '1.2.3 (4)', newId: randomUUID, usePreferences },
    filePicker: createFakeFilePicker(),
    geocoder: createGeocoder(areas),
    location: createFakeLocation(at),
    network: createFakeNetwork(isOnline),
    storage,
    ...replacements,
  }
}

async function launch(services) {
  render(<App services={services} />)
  await settle()
  return services
}

/** Starts the real App with `createServices(options)`, lets it settle, and returns the services. */
export function renderApp(options) {
  startFakeTimers()
  return launch(createServices(options))
}

/** Ends the app and starts it again on the same services. */
export function relaunch(services) {
  screen.unmount()
  return launch(services)
}

/** Presses the control with this name, and lets the app settle. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await settle()
}

/** Puts text in the field with this label, and lets the app settle. */
export async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await settle()
}

/** Presses each of these buttons, one after the other. */
export async function pressInTurn(...names) {
  for (const name of names) await press(name)
}

/** Does one of an element's screen reader actions, and lets the app settle. */
export async function doAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })
  await settle()
}

/** Connects or disconnects the phone, and lets the app settle. */
export async function setOnline({ network }, isOnline) {
  act(() => network.setOnline(isOnline))
  await settle()
}

/** The map's centre, once any flight has ended. */
export async function centerAfterFlight({ storage }) {
  await settle(LONGEST_FLIGHT_MS)
  const { centerLat, centerLon } = await readStored(storage, 'viewState')
  return { lat: centerLat, lon: centerLon }
}
