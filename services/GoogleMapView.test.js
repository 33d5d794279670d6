import { act, render } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { createRef } from 'react'
import { Platform } from 'react-native'
import NativeMap from 'react-native-maps'
import GoogleMapView, { hasGoogleMapsKey } from './GoogleMapView'

const mockNative = { setCamera: jest.fn(), getCamera: jest.fn(), coordinateForPoint: jest.fn() }

jest.mock('expo-constants', () => ({ expoConfig: null }))
jest.mock('react-native-maps', () => ({
  __esModule: true,
  PROVIDER_GOOGLE: jest.requireActual('react-native-maps/src/ProviderConstants').PROVIDER_GOOGLE,
  default: jest.fn(({ ref }) => {
    ref.current = mockNative
    return null
  }),
}))

const BERLIN = { lat: 52.52, lon: 13.41, zoom: 17, headingDeg: 0, tiltDeg: 0 }
const MONACO = { lat: 43.73, lon: 7.42, zoom: 16, headingDeg: 90, tiltDeg: 45 }
const MONACO_FOR_GOOGLE = {
  center: { latitude: 43.73, longitude: 7.42 },
  zoom: 16,
  heading: 90,
  pitch: 45,
}

function renderMap(props) {
  const ref = createRef()
  render(<GoogleMapView ref={ref} initialCamera={BERLIN} mode='2d' onReady={() => {}} {...props} />)
  return ref.current
}

const nativeProps = () => NativeMap.mock.lastCall[0]
const becomeReady = () => act(() => nativeProps().onMapReady())

function giveKeys(keys) {
  Constants.expoConfig = { extra: { hasGoogleMapsKey: keys } }
}

beforeEach(() => {
  jest.clearAllMocks()
  giveKeys({ ios: true, android: true })
})

describe('the key', () => {
  test('the native map is never mounted without one', () => {
    giveKeys({ ios: false, android: false })
    renderMap()
    expect(NativeMap).not.toHaveBeenCalled()
  })

  test("the other platform's does not count", () => {
    giveKeys({ ios: true, android: true, [Platform.OS]: false })
    expect(hasGoogleMapsKey()).toBe(false)
  })
})

describe('what it asks of react-native-maps', () => {
  test('padding that raises the logo and keeps the centre', () => {
    renderMap({ coveredPt: 190 })
    becomeReady()
    expect(nativeProps().mapPadding).toMatchObject({ top: 190, bottom: 190 })
  })

  test('no padding before the map is ready', () => {
    renderMap({ coveredPt: 190 })
    expect(nativeProps().mapPadding).toBeUndefined()
  })

  test('Google as the provider', () => {
    renderMap()
    expect(nativeProps().provider).toBe('google')
  })

  test.each([
    ['standard', '2d'],
    ['standard', '3d'],
    ['hybrid', 'satellite'],
  ])('the %s map in %s mode', (mapType, mode) => {
    renderMap({ mode })
    expect(nativeProps().mapType).toBe(mapType)
  })

  test('a light map, whatever the system theme', () => {
    renderMap()
    expect(nativeProps().userInterfaceStyle).toBe('light')
  })

  test("none of Google's own gestures", () => {
    renderMap()
    expect(nativeProps()).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
      rotateEnabled: false,
      pitchEnabled: false,
    })
  })

  test.each([true, false])("Google's buildings as the app says: %s", (showsBuildings) => {
    renderMap({ showsBuildings })
    expect(nativeProps().showsBuildings).toBe(showsBuildings)
  })

  test('both zoom limits', () => {
    renderMap()
    expect(nativeProps()).toMatchObject({ minZoomLevel: 2, maxZoomLevel: 20 })
  })

  test('a first camera with a pitch and a heading, which Android requires', () => {
    renderMap({ initialCamera: MONACO })
    expect(nativeProps().initialCamera).toEqual(MONACO_FOR_GOOGLE)
  })
})

describe('before the map is ready', () => {
  test('the camera is not moved', () => {
    renderMap().setCamera(MONACO)
    expect(mockNative.setCamera).not.toHaveBeenCalled()
  })

  test('questions resolve with null', async () => {
    const map = renderMap()
    expect(await map.getCamera()).toBeNull()
    expect(await map.pointAt({ x: 1, y: 2 })).toBeNull()
  })

  test('the last move is kept for when it is', () => {
    const map = renderMap()
    map.setCamera({ ...BERLIN, zoom: 12 })
    map.setCamera(MONACO)
    becomeReady()
    expect(mockNative.setCamera.mock.calls).toEqual([[MONACO_FOR_GOOGLE]])
  })
})

describe('once the map is ready', () => {
  test('the app is told', () => {
    const onReady = jest.fn()
    renderMap({ onReady })
    becomeReady()
    expect(onReady).toHaveBeenCalledTimes(1)
  })

  test('a tilt that Google would correct is limited before it is sent', () => {
    const map = renderMap()
    becomeReady()

    map.setCamera({ ...BERLIN, zoom: 10, tiltDeg: 80 })

    expect(mockNative.setCamera.mock.lastCall).toMatchObject([{ zoom: 10, pitch: 30 }])
  })

  test('the camera is sent again when Android reattaches the map', () => {
    const map = renderMap()
    becomeReady()
    map.setCamera(MONACO)
    mockNative.setCamera.mockClear()
    becomeReady()
    expect(mockNative.setCamera).toHaveBeenCalledWith(MONACO_FOR_GOOGLE)
  })

  test("getCamera answers in the app's terms", async () => {
    mockNative.getCamera.mockResolvedValue(MONACO_FOR_GOOGLE)
    const map = renderMap()
    becomeReady()
    expect(await map.getCamera()).toEqual(MONACO)
  })

  test('pointAt gives the ground that Google shows at a position', async () => {
    mockNative.coordinateForPoint.mockResolvedValue({ latitude: 52.5, longitude: 13.4 })
    const map = renderMap()
    becomeReady()
    expect(await map.pointAt({ x: 195, y: 600 })).toEqual({ lat: 52.5, lon: 13.4 })
    expect(mockNative.coordinateForPoint).toHaveBeenCalledWith({ x: 195, y: 600 })
  })

  test('a question to a detached map resolves with null', async () => {
    mockNative.getCamera.mockRejectedValue(new Error('map view is null'))
    const map = renderMap()
    becomeReady()
    expect(await map.getCamera()).toBeNull()
  })
})
