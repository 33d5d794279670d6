import { QueryClientProvider } from '@tanstack/react-query'
import { screen } from '@testing-library/react-native'
import { createFakeCasterSource } from '../dev/casterSource.fake'
import { readBadge } from './support/badge'
import { boxCaster } from './support/casters'
import { MAP_CENTER, panMap, pinchMap } from './support/gestures'
import { readOverlay } from './support/pixels'
import { makePlaces, PARIS } from './support/places'
import { press, renderApp, settle } from './support/renderApp'

// The sun is due south and 17.7° high, so a shadow is 3.1 times as long as its caster is tall.
const MIDWINTER_NOON = '2027-12-21T12:49:00+01:00'
const FAR_MAST = boxCaster({ center: PARIS, northM: -1950, widthM: 60, heightM: 700 })
const SHED = boxCaster({ center: PARIS, eastM: 50, heightM: 3 })
// At street zoom this takes the centre 1,020 m north, into another scene.
const PAN_TO_NEXT_SCENE = { y: 1300 }
const SCATTERED_PLACES = makePlaces(3).map((place, index) => ({ ...place, lon: index }))

async function renderParis(casters, options) {
  const casterSource = createFakeCasterSource(casters)
  await renderApp({ at: PARIS, now: MIDWINTER_NOON, casterSource, ...options })
  return casterSource
}

function countScenesInMemory() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props
  return client.getQueriesData({ queryKey: ['scene'] }).length
}

const neverAnswer = (source) => jest.spyOn(source, 'load').mockReturnValue(new Promise(() => {}))

test.each([
  ['all the way in', 16],
  ['out to a district', 1 / 4],
  ['out to a region', 1 / 256],
])('a mast 1.95 km away shades the centre when zoomed %s', async (_, scale) => {
  await renderParis([FAR_MAST, SHED])
  await pinchMap(scale)
  expect(readBadge().light).toBe('In shade')
})

test('a mast behind a tilted camera shades the centre', async () => {
  const viewState = { centerLat: PARIS.lat, centerLon: PARIS.lon, zoom: 19, mode: '3d', tilt: 50 }
  await renderApp({ now: MIDWINTER_NOON, casters: [FAR_MAST, SHED], stored: { viewState } })
  expect(readBadge().light).toBe('In shade')
})

test('the last place does not answer for one that is still loading', async () => {
  const shedThere = boxCaster({ center: PARIS, eastM: 50, northM: 1020, heightM: 3 })
  neverAnswer(await renderParis([SHED, shedThere]))
  await panMap(PAN_TO_NEXT_SCENE)
  expect(readBadge().light).toBe('Sun up')
})

test('shadows stay on the map while the next place loads', async () => {
  const wall = boxCaster({ center: PARIS, northM: 900, widthM: 100, heightM: 100 })
  neverAnswer(await renderParis([wall]))
  await panMap(PAN_TO_NEXT_SCENE)
  expect(readOverlay()(MAP_CENTER)).toBe('shadow')
})

test('a short pan loads nothing', async () => {
  const load = jest.spyOn(await renderParis([SHED]), 'load')
  await panMap({ x: 100, y: 100 })
  expect(load).not.toHaveBeenCalled()
})

test('a failed load can be tried again from its banner', async () => {
  const casterSource = createFakeCasterSource([SHED])
  casterSource.setBehaviour('refuse')
  await renderApp({ at: PARIS, now: MIDWINTER_NOON, casterSource })
  expect(readBadge().light).toBe('Sun up')
  casterSource.setBehaviour('answer')
  await press(/Try again/)
  expect(readBadge().light).toBe('In sun')
})

test('only the present scene stays in memory after long pans', async () => {
  await renderParis([SHED])
  for (let pan = 0; pan < 4; pan++) await panMap(PAN_TO_NEXT_SCENE)
  expect(countScenesInMemory()).toBe(1)
})

test('the list of places holds on to no scene of theirs', async () => {
  await renderParis([SHED], { stored: { places: SCATTERED_PLACES } })
  await press('Places')
  await settle()
  expect(countScenesInMemory()).toBe(1)
})

test('opening the list of places again loads nothing', async () => {
  const source = await renderParis([SHED], { stored: { places: SCATTERED_PLACES } })
  await press('Places')
  await press('Back')
  const load = jest.spyOn(source, 'load')
  await press('Places')
  expect(load).not.toHaveBeenCalled()
})
