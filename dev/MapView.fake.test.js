import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { createRef } from 'react'
import { pixelsOf } from '../tests/support/pixels'
import FakeMapView from './MapView.fake'

const SIZE = { width: 400, height: 600 }
const FLAT = { headingDeg: 0, tiltDeg: 0 }
const RIVER_SPREE = { lat: 52.5197, lon: 13.4017, zoom: 17, ...FLAT }
const ATLANTIC = { lat: 20, lon: -40, zoom: 2, ...FLAT }
const WATER = [181, 215, 236, 255]
const LAND = [236, 234, 230, 255]

function renderMap(initialCamera, mode = '2d') {
  const ref = createRef()
  const onReady = jest.fn()
  render(<FakeMapView ref={ref} initialCamera={initialCamera} mode={mode} onReady={onReady} />)
  return { map: ref.current, onReady }
}

const layOut = () =>
  fireEvent(screen.getByTestId('stand-in-map'), 'layout', { nativeEvent: { layout: SIZE } })

const colorAt = (x, y) =>
  pixelsOf(screen.getByTestId('stand-in-canvas'), SIZE.width, SIZE.height)(x, y)

test('gives no answers before it is laid out', async () => {
  const { map } = renderMap(RIVER_SPREE)
  expect(await map.getCamera()).toBeNull()
  expect(await map.pointAt({ x: 0, y: 0 })).toBeNull()
})

test('is ready once, however often it is laid out', () => {
  const { onReady } = renderMap(RIVER_SPREE)
  layOut()
  layOut()
  expect(onReady).toHaveBeenCalledTimes(1)
})

test('at zoom 2 a quarter of the world takes 256 points', async () => {
  const { map } = renderMap(ATLANTIC)
  layOut()
  const point = await map.pointAt({ x: SIZE.width / 2 + 256, y: SIZE.height / 2 })
  expect(point).toEqual({ lat: expect.closeTo(20), lon: expect.closeTo(50) })
})

test('draws the Spree where it flows past Berlin Cathedral', async () => {
  renderMap(RIVER_SPREE)
  layOut()
  await waitFor(() => expect(colorAt(200, 300)).toEqual(WATER))
  expect(colorAt(100, 300)).not.toEqual(WATER)
})

test('moved far out, draws the Sahara east of the Atlantic', async () => {
  const { map } = renderMap(RIVER_SPREE)
  map.setCamera(ATLANTIC)
  layOut()
  await waitFor(() => expect(colorAt(200, 300)).toEqual(WATER))
  expect(colorAt(322, 276)).toEqual(LAND)
})

test('says that it has no imagery in satellite mode', () => {
  renderMap(RIVER_SPREE, 'satellite')
  expect(screen.getByText(/No imagery/)).toBeOnTheScreen()
})
