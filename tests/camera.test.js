import { Skia } from '@shopify/react-native-skia'
import { screen } from '@testing-library/react-native'
import FakeMapView from '../dev/MapView.fake'
import { createLocalFrame } from '../utils/geo/LocalFrame'
import { sunSampleAt } from '../utils/sun/SunSample'
import { BERLIN } from './support/cameras'
import { boxCaster } from './support/casters'
import { MAP_CENTER, panMap, pinchMap, twistMap } from './support/gestures'
import { chooseLayers } from './support/heat'
import { screenPositionOf } from './support/pinhole'
import { pixelsOf, readOverlay } from './support/pixels'
import { savePlace } from './support/places'
import { doAction, press, relaunch, renderApp } from './support/renderApp'
import { readStored } from './support/stored'
import { dragTimelineLeft } from './support/viewedTime'

// The sun is due south and 37° high.
const NOON = '2027-03-20T12:14:00+01:00'
const HOUSE = boxCaster({ center: BERLIN, widthM: 30, depthM: 30, heightM: 40 })

const renderBerlin = (options) => renderApp({ at: BERLIN, now: NOON, casters: [HOUSE], ...options })
const mapProps = () => screen.UNSAFE_getByType(FakeMapView).props
const shownCamera = () => mapProps().ref.current.getCamera()
const tiltMap = (upPt) => panMap({ y: -upPt }, { numberOfPointers: 2 })

describe('the camera', () => {
  test('shows the world when there is no position and no stored view', async () => {
    await renderBerlin({ at: 'denied' })
    expect((await shownCamera()).zoom).toBe(3)
  })

  test('leaves the arrows unlabelled on the world view, among the area pins', async () => {
    await renderBerlin({ at: 'denied' })
    expect(screen.queryByText('Sunrise')).toBeNull()
  })

  test('comes back after a relaunch as the fingers left it', async () => {
    const services = await renderBerlin()
    await panMap({ x: 80, y: -40 })
    await pinchMap(2)
    await twistMap(90)
    await tiltMap(100)
    const { lat, lon } = await shownCamera()
    await relaunch(services)
    expect(await shownCamera()).toEqual({ lat, lon, zoom: 18, headingDeg: 270, tiltDeg: 30 })
  })

  test('takes the map and the overlay along in a pan', async () => {
    await renderBerlin()
    await panMap({ x: 100 })
    expect((await shownCamera()).lon).toBeCloseTo(BERLIN.lon - (100 * 360) / 2 ** 25, 8)
    expect(readOverlay()({ x: 295, y: 333 })).toBe('roof')
  })

  test('pans on across longitude 180', async () => {
    await renderBerlin({ at: { lat: -16.8, lon: 180 } })
    await panMap({ x: -100 })
    expect((await shownCamera()).lon).toBeCloseTo(-179.9989, 4)
  })

  test('zooms for a screen reader', async () => {
    await renderBerlin()
    await doAction(screen.getByRole('img', { name: 'Map' }), 'zoomOut')
    expect((await shownCamera()).zoom).toBe(16)
  })
})

describe('the compass', () => {
  test('is not there while north is up', async () => {
    await renderBerlin()
    expect(screen.queryByRole('button', { name: 'Face north' })).toBeNull()
  })

  test('turns the map back to north', async () => {
    await renderBerlin()
    await twistMap(40)
    await press('Face north')
    expect((await shownCamera()).headingDeg).toBe(0)
  })
})

describe('view modes', () => {
  test.each([
    ['3D', '3d'],
    ['Satellite', 'satellite'],
  ])('%s is remembered across launches', async (name, mode) => {
    const services = await renderBerlin()
    await chooseLayers(name)
    await relaunch(services)
    expect(mapProps().mode).toBe(mode)
  })

  test('two fingers tilt the flat map into 3D', async () => {
    await renderBerlin()
    await tiltMap(100)
    expect(mapProps().mode).toBe('3d')
  })

  test('2D lays a tilted map flat', async () => {
    await renderBerlin()
    await tiltMap(100)
    await chooseLayers('2D')
    expect((await shownCamera()).tiltDeg).toBe(0)
  })

  test('satellite keeps the shadows', async () => {
    await renderBerlin()
    await chooseLayers('Satellite')
    expect(readOverlay()(screenPositionOf({ northM: 30 }, BERLIN))).toBe('shadow')
  })

  test('satellite lets the photo show through roofs', async () => {
    await renderBerlin()
    await chooseLayers('Satellite')
    expect(readOverlay()(MAP_CENTER)).toBe('nothing')
  })

  test('in 3D the crosshair shows the ground behind a block', async () => {
    await renderBerlin({ casters: [boxCaster({ center: BERLIN, northM: -15, heightM: 40 })] })
    await chooseLayers('3D')
    expect(readOverlay()(MAP_CENTER)).toBe('shadow')
  })

  test('in 3D a wall turns from cool to warm as the sun comes round to it', async () => {
    const { x, y } = screenPositionOf(
      { eastM: -15, northM: 10, upM: 30 },
      { ...BERLIN, headingDeg: 90, tiltDeg: 45 }
    )
    function isWestWallWarm() {
      const [red, , blue] = pixelsOf(screen.getByTestId('shadow-canvas'))(x, y)
      return red > blue
    }
    await renderBerlin({ now: '2027-03-20T11:00:00+01:00' })
    await twistMap(-90)
    await tiltMap(150)
    expect(isWestWallWarm()).toBe(false)
    await dragTimelineLeft(180)
    expect(isWestWallWarm()).toBe(true)
  })

  test.each([
    [false, 'where we have buildings', [HOUSE]],
    [true, 'where we have none', []],
  ])('showing Google’s own buildings is %s %s', async (showsBuildings, _, casters) => {
    await renderBerlin({ casters })
    await chooseLayers('3D')
    expect(mapProps().showsBuildings).toBe(showsBuildings)
  })
})

describe('tilted 45° and facing east, under a lens unlike the app’s first guess', () => {
  const camera = { ...BERLIN, zoom: 17, headingDeg: 90, tiltDeg: 45 }
  const viewState = {
    centerLat: BERLIN.lat,
    centerLon: BERLIN.lon,
    zoom: 17,
    heading: 90,
    tilt: 45,
  }
  // Near the top of the screen, where the first guess would be over 20 points out.
  const farHouse = boxCaster({ center: BERLIN, eastM: 400, widthM: 120, depthM: 20, heightM: 50 })
  const renderTilted = () => renderBerlin({ casters: [farHouse], stored: { viewState } })

  test('a shadow’s corners are drawn within a point of where a pinhole camera sees them', async () => {
    const { elevationDeg } = sunSampleAt(Date.parse(NOON), BERLIN)
    const northM = 10 + 50 / Math.tan((elevationDeg * Math.PI) / 180)
    const near = screenPositionOf({ eastM: 340, northM }, camera)
    const far = screenPositionOf({ eastM: 460, northM }, camera)
    const tipXAt = (y) => near.x + ((far.x - near.x) * (y - near.y)) / (far.y - near.y)
    // A point to either side of each of the two edges that meet in each corner.
    const beside = (inwardPt) => [
      { x: near.x + 5, y: near.y - inwardPt },
      { x: tipXAt(near.y - 3) + inwardPt, y: near.y - 3 },
      { x: far.x + 5, y: far.y + inwardPt },
      { x: tipXAt(far.y + 3) + inwardPt, y: far.y + 3 },
    ]
    await renderTilted()
    expect(beside(1).map(readOverlay())).toEqual(Array(4).fill('shadow'))
    expect(beside(-1).map(readOverlay())).toEqual(Array(4).fill('nothing'))
  })

  test('a long-press saves the ground point under the finger', async () => {
    const { storage } = await renderTilted()
    await savePlace('Bench', screenPositionOf({ eastM: 380, northM: -90 }, camera))
    const [place] = await readStored(storage, 'places')
    expect(createLocalFrame(BERLIN).toLocal(place)).toEqual({
      x: expect.closeTo(380, 1),
      y: expect.closeTo(-90, 1),
    })
  })
})

test('every mesh that panning and scrubbing in 3D hand to Skia is disposed of', async () => {
  await renderBerlin()
  const makeVertices = jest.spyOn(Skia, 'MakeVertices')
  await tiltMap(100)
  await pinchMap(2)
  await dragTimelineLeft(60)
  await panMap({ x: 900 })
  const made = makeVertices.mock.results.map(({ value }) => value.ref)
  expect(new Set(made.map((vertices) => vertices.isDeleted()))).toEqual(new Set([true]))
})
