// What using the app may cost, counted in files parsed, native calls, renders and Skia objects.

import { Skia } from '@shopify/react-native-skia'
import { screen } from '@testing-library/react-native'
import PlacePin from '../components/places/PlacePin'
import HourLabels from '../components/time/HourLabels'
import { BERLIN } from '../dev/location.fake'
import FakeMapView from '../dev/MapView.fake'
import MapControls from '../screens/home/MapControls'
import MapToolbar from '../screens/home/MapToolbar'
import TipBanner from '../screens/home/TipBanner'
import MapLayers from '../screens/map/MapLayers'
import MapScreen from '../screens/MapScreen'
import DaylightReadout from '../screens/time/DaylightReadout'
import NowButton from '../screens/time/NowButton'
import { boxCaster } from './support/casters'
import { panMap } from './support/gestures'
import { chooseLayers } from './support/heat'
import { makePlaces } from './support/places'
import { press, renderApp } from './support/renderApp'
import { dragTimelineLeft } from './support/viewedTime'

const MAST = boxCaster({ center: BERLIN, widthM: 6, depthM: 6, heightM: 200 })

/** The names of those of the components that render during the action. */
async function renderedDuring(action, components) {
  // A render hands its first child a new props object.
  const childPropsOf = (Component) => screen.UNSAFE_getAllByType(Component)[0].children[0].props
  const before = components.map(childPropsOf)
  await action()
  return components
    .filter((Component, index) => childPropsOf(Component) !== before[index])
    .map(({ name }) => name)
}

/** Gives a function that counts the meshes and images made from now on and not disposed of. */
function watchSkia() {
  const makers = [jest.spyOn(Skia, 'MakeVertices'), jest.spyOn(Skia.Image, 'MakeImage')]
  return () =>
    makers.flatMap(({ mock }) => mock.results).filter(({ value }) => !value.ref.isDeleted()).length
}

const scrubAnHour = () => dragTimelineLeft(60)

/** Each pan goes far enough to load another scene. */
async function wanderAndReturn() {
  for (const sign of [1, -1]) {
    await dragTimelineLeft(sign * 60)
    await panMap({ x: sign * 1000 })
  }
}

test('a launch parses neither the gazetteer nor the tiles of another area', async () => {
  const isParsed = (name) => require.resolve(`../assets/data/${name}.json`) in require.cache

  await renderApp({ at: BERLIN })

  const files = ['gazetteer', 'areas/berlin/names-0', 'areas/berlin/tile-0', 'areas/monaco/tile-0']
  expect(files.filter(isParsed)).toEqual(['areas/berlin/tile-0'])
})

test('opening a list does not ask the device for its language again', async () => {
  const { device } = await renderApp({ casters: [], stored: { places: makePlaces(3) } })
  const usePreferences = jest.spyOn(device, 'usePreferences')

  await press('Places')

  expect(usePreferences).not.toHaveBeenCalled()
})

test('not even the first scrub re-renders the map or its controls', async () => {
  const parts = [MapScreen, MapLayers, FakeMapView, MapControls, MapToolbar, DaylightReadout]
  await renderApp({ casters: [MAST] })
  expect(await renderedDuring(scrubAnHour, parts)).toEqual([])
})

test('once the map has left the present, a scrub re-renders neither Now nor the tip', async () => {
  await renderApp({ casters: [MAST] })
  await scrubAnHour()
  expect(await renderedDuring(scrubAnHour, [NowButton, TipBanner])).toEqual([])
})

test('a scrub leaves the sunrise arrow’s label as it is', async () => {
  await renderApp({ casters: [MAST] })
  const { props } = screen.getByLabelText(/^Sunrise direction/)
  await scrubAnHour()
  expect(screen.getByLabelText(/^Sunrise direction/).props === props).toBe(true)
})

test('a pan that comes to rest re-renders no toolbar, hour label or pin', async () => {
  const parts = [MapScreen, MapToolbar, HourLabels.type, PlacePin]
  await renderApp({ casters: [MAST], stored: { places: makePlaces(1, BERLIN) } })
  expect(await renderedDuring(() => panMap({ x: 40 }), parts)).toEqual([])
})

test.each(['2D', '3D', 'Hours of sun'])(
  'scrubbing and panning in %s leave no Skia mesh or image behind',
  async (layer) => {
    await renderApp({ casters: [MAST], owns: 'lifetime' })
    await chooseLayers(layer)
    const countHeld = watchSkia()
    await wanderAndReturn()
    const heldAtFirst = countHeld()

    await wanderAndReturn()

    expect(countHeld()).toBe(heldAtFirst)
  }
)
