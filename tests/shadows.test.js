import { screen } from '@testing-library/react-native'
import { readBadge } from './support/badge'
import { boxCaster, boxCorners, polygonCaster, treeCaster } from './support/casters'
import { MAP_CENTER, panMap, pinchMap } from './support/gestures'
import { screenPositionOf } from './support/pinhole'
import { readOverlay } from './support/pixels'
import { PARIS, TROMSO } from './support/places'
import { press, renderApp } from './support/renderApp'

const OSLO = { lat: 59.9139, lon: 10.7522 }
// The sun is due south and 30° high. An hour later it is at 197°.
const OSLO_NOON = '2027-03-20T12:25:00+01:00'
const OSLO_MIDNIGHT = '2027-03-20T00:00:00+01:00'
const TOWER = boxCaster({ center: OSLO, heightM: 60 })

const renderOslo = (options) =>
  renderApp({ at: OSLO, now: OSLO_NOON, casters: [TOWER], ...options })

/** What the overlay shows at each spot, given in metres from the map's centre. */
function drawnAt(spots, center = OSLO) {
  const overlayAt = readOverlay()
  return spots.map((spot) => overlayAt(screenPositionOf(spot, center)))
}

const arrowDescriptions = () =>
  screen.queryAllByLabelText(/ direction: /).map((label) => label.props['aria-label'])

test('at midnight the map is dimmed evenly and has no shadows', async () => {
  const roundTheTower = Array.from({ length: 63 }, (_, step) => ({
    eastM: 15 * Math.sin(step / 10),
    northM: 15 * Math.cos(step / 10),
  }))
  await renderOslo({ now: OSLO_MIDNIGHT })
  expect(new Set(drawnAt(roundTheTower))).toEqual(new Set(['night']))
})

test('the night does not dim the corner with Google’s logo', async () => {
  await renderOslo({ now: OSLO_MIDNIGHT })
  const overlayAt = readOverlay()
  expect([40, 120].map((x) => overlayAt({ x, y: 650 }))).toEqual(['nothing', 'night'])
})

test.each([
  ['anticlockwise', boxCorners({ northM: -5 })],
  ['clockwise', boxCorners({ northM: -5 }).reverse()],
])('a 10 m box wound %s casts 17.3 m at Oslo’s equinox noon', async (_, corners) => {
  await renderOslo({ casters: [polygonCaster({ center: OSLO, corners, heightM: 10 })] })
  await pinchMap(8)
  const eitherSide = [{ northM: 17.2 }, { northM: 17.5 }]
  expect(drawnAt(eitherSide, { ...OSLO, zoom: 20 })).toEqual(['shadow', 'nothing'])
})

test('a tower that is off the screen shades the centre', async () => {
  const tower = boxCaster({ center: PARIS, northM: -250, widthM: 30, heightM: 100 })
  await renderApp({ at: PARIS, now: '2027-12-21T12:49:00+01:00', casters: [tower] })
  await pinchMap(2)
  expect(readOverlay()(MAP_CENTER)).toBe('shadow')
})

test('overlapping shadows are one shade', async () => {
  await renderOslo({ casters: [TOWER, boxCaster({ center: OSLO, northM: 20, heightM: 30 })] })
  expect(drawnAt([{ northM: 40 }])).toEqual(['shadow'])
})

test('roofs and trees are drawn in their own colours', async () => {
  await renderOslo({ casters: [TOWER, treeCaster({ center: OSLO, eastM: 30 })] })
  expect(drawnAt([{ eastM: 0 }, { eastM: 30 }])).toEqual(['roof', 'tree'])
})

describe('the roof under the crosshair', () => {
  // The turret stands 10 m above the hall's roof, and its north wall is 10 m south of the centre.
  const hall = boxCaster({ center: OSLO, widthM: 80, depthM: 80, heightM: 20 })
  const turret = boxCaster({ center: OSLO, northM: -15, widthM: 40, heightM: 30 })

  test('shows a shadow as long as the height above it casts', async () => {
    await renderOslo({ casters: [hall, turret] })
    expect(drawnAt([{ northM: 5 }, { northM: 10 }])).toEqual(['other', 'roof'])
  })

  test('keeps its shadow off a higher roof that stands on it', async () => {
    const spire = boxCaster({ center: OSLO, eastM: 12, heightM: 50 })
    await renderOslo({ casters: [hall, turret, spire] })
    expect(drawnAt([{ eastM: 12 }])).toEqual(['roof'])
  })
})

test('a long pan draws what was far off the screen', async () => {
  await renderOslo({ casters: [boxCaster({ center: OSLO, eastM: 600 })] })
  await panMap({ x: MAP_CENTER.x - screenPositionOf({ eastM: 600 }, OSLO).x })
  expect(readOverlay()(MAP_CENTER)).toBe('roof')
})

test('a view of a whole city draws nothing', async () => {
  await renderOslo({ casters: [boxCaster({ center: OSLO, widthM: 200, depthM: 200 })] })
  await pinchMap(1 / 16)
  expect(readOverlay()(MAP_CENTER)).toBe('nothing')
})

test('the badge turns to shade as a pan takes the centre into a drawn shadow', async () => {
  await renderOslo({ casters: [boxCaster({ center: OSLO, eastM: -20, northM: -15 })] })
  expect([readOverlay()(MAP_CENTER), readBadge().light]).toEqual(['nothing', 'In sun'])
  await panMap({ x: 33 })
  expect([readOverlay()(MAP_CENTER), readBadge().light]).toEqual(['shadow', 'In shade'])
})

describe('the arrows', () => {
  test('point to the sun, the sunrise and the sunset', async () => {
    await renderOslo()
    expect(arrowDescriptions()).toEqual([
      'Sun direction: S',
      'Sunrise direction: E',
      'Sunset direction: W',
    ])
  })

  test('leave out a sun that is down', async () => {
    await renderOslo({ now: OSLO_MIDNIGHT })
    expect(arrowDescriptions()).toEqual(['Sunrise direction: E', 'Sunset direction: W'])
  })

  test('make way for a drawing', async () => {
    await renderOslo({ owns: 'lifetime' })
    await press('Draw')
    expect(arrowDescriptions()).toEqual([])
  })

  test('leave out sunrise and sunset on a polar day', async () => {
    await renderApp({ at: TROMSO, now: '2027-06-21T12:45:00+02:00' })
    expect(arrowDescriptions()).toEqual(['Sun direction: S'])
  })
})

describe('at the ends of the world', () => {
  test.each([180, -180])('a shadow crosses longitude %d', async (lon) => {
    const at = { lat: 0, lon }
    // Nine in the morning there: the sun is due east and 43° high.
    const casters = [boxCaster({ center: at, eastM: 20, heightM: 40 })]
    await renderApp({ at, casters, now: '2027-03-20T21:00:00Z' })
    expect(drawnAt([{ eastM: 20 }, { eastM: -20 }], at)).toEqual(['roof', 'shadow'])
  })

  test.each([
    [90, '2027-06-21T12:00:00Z', 1],
    [-90, '2027-12-21T12:00:00Z', -1],
  ])('a 10 m hut at latitude %d casts 23 m at midsummer', async (lat, now, awayFromSun) => {
    const at = { lat, lon: 0 }
    await renderApp({ at, now, casters: [boxCaster({ center: at })] })
    const spots = [27, 29].map((distanceM) => ({ northM: distanceM * awayFromSun }))
    expect(drawnAt(spots, { lat: 85 })).toEqual(['shadow', 'nothing'])
  })
})
