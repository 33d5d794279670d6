import { act, screen } from '@testing-library/react-native'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { BERLIN } from '../dev/location.fake'
import { boxCaster, boxCorners } from './support/casters'
import { drawOutline } from './support/drawing'
import { drag, MAP_CENTER, panMap, pinchMap, tapMap } from './support/gestures'
import {
  chooseLayers,
  MIDWINTER,
  PRO,
  queryHeatMap,
  renderTown,
  ROOF,
  runPreview,
  tapGround,
  UNCOVERED,
} from './support/heat'
import { readOverlay } from './support/pixels'
import { press, settle } from './support/renderApp'
import { adjust, dragTimelineLeft } from './support/viewedTime'

// Almanacs give Berlin 7 h 39 min on that day, and a figure may be one 10-minute step off.
const MIDWINTER_DAYLIGHT = /^7\.[578] h of sun$/

describe('a tap', () => {
  test("on the tallest roof gives the whole day's daylight", async () => {
    await renderTown({ ...PRO, ...MIDWINTER })
    await chooseLayers('Hours of sun')
    await tapGround(ROOF)
    expect(screen.getByText(MIDWINTER_DAYLIGHT)).toBeOnTheScreen()
  })

  test("on the annual map gives the daily mean and the year's total", async () => {
    await renderTown(PRO)
    await chooseLayers('Annual')
    await tapGround(ROOF)
    // The sun is up for half of the year's 8,760 hours, and refraction adds a little.
    expect(screen.getByText(/^12\.[1-3] h a day$/)).toBeOnTheScreen()
    expect(screen.getByText(/^4,4\d\d h a year/)).toBeOnTheScreen()
  })

  test('on uncovered ground gives no figure', async () => {
    await renderTown(PRO)
    await chooseLayers('Hours of sun')
    await tapGround(UNCOVERED)
    expect(screen.getByText('No building data at this spot')).toBeOnTheScreen()
  })

  test("on the legend's hint reads the map's centre", async () => {
    await renderTown({ ...PRO, ...MIDWINTER })
    await chooseLayers('Hours of sun')
    await press('Tap the map for an exact figure')
    expect(screen.getByText('0.0 h of sun')).toBeOnTheScreen()
  })

  test('on the figure opens the spot report', async () => {
    await renderTown(PRO)
    await chooseLayers('Hours of sun')
    await tapGround(ROOF)
    await press(/h of sun/)
    expect(screen.getByRole('heading', { name: 'Spot report' })).toBeOnTheScreen()
  })
})

describe('the ranges', () => {
  test('"now to sunset" starts at the viewed time', async () => {
    await renderTown({ ...PRO, ...MIDWINTER })
    await chooseLayers('Hours of sun', 'Now to sunset')
    await tapGround(ROOF)
    await dragTimelineLeft(60)
    // The sun sets at 15:54, before the middle of the step from 15:50.
    expect(screen.getByText('Tue 21 Dec · 13:00–sunset')).toBeOnTheScreen()
    expect(screen.getByText('2.8 h of sun')).toBeOnTheScreen()
  })

  test('after sunset, "now to sunset" explains and does not run', async () => {
    await renderTown({ now: '2027-06-21T22:30:00+02:00' })
    await chooseLayers('Hours of sun', 'Now to sunset')
    expect(screen.getByText(/^The sun has set\./)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Use my free preview' })).toBeNull()
  })

  test('dragging the earlier of two times counts from there', async () => {
    await renderTown(PRO)
    await chooseLayers('Hours of sun', 'Between two times')
    await press('Layers')
    // The track has 15.25 points to an hour, and 13:00 is at 210.
    await drag('timeRange', { x: -61 }, { from: { x: 210, y: 20 } })
    await press('See the map')
    await tapGround(ROOF)
    expect(screen.getByText('Mon 21 Jun · 09:00–17:00')).toBeOnTheScreen()
    expect(screen.getByText('8.0 h of sun')).toBeOnTheScreen()
  })

  test('a screen reader moves a time by half an hour', async () => {
    await renderTown()
    await chooseLayers('Hours of sun', 'Between two times')
    await press('Layers')
    await adjust('To', 'increment')
    expect(screen.getByRole('adjustable', { name: 'To' })).toHaveAccessibilityValue({
      text: '17:30',
    })
  })
})

describe('keeping current', () => {
  async function jumpToMidwinter(clock) {
    act(() => clock.set(Date.parse(MIDWINTER.now)))
    await settle()
  }

  test('for Pro, new ground is computed when the map settles', async () => {
    await renderTown(PRO)
    await chooseLayers('Hours of sun')
    await panMap({ x: 250 })
    await tapMap()
    expect(screen.getByText('On the ground')).toBeOnTheScreen()
  })

  test('for Pro, another day is computed and the tapped figure follows', async () => {
    const { clock } = await renderTown(PRO)
    await chooseLayers('Hours of sun')
    await tapGround(ROOF)
    await jumpToMidwinter(clock)
    expect(screen.getByText('Tue 21 Dec · sunrise–sunset')).toBeOnTheScreen()
    expect(screen.getByText(MIDWINTER_DAYLIGHT)).toBeOnTheScreen()
  })

  test('a preview keeps its own date on another day', async () => {
    const { clock } = await renderTown()
    await runPreview()
    await jumpToMidwinter(clock)
    expect(screen.getByText('Mon 21 Jun · sunrise–sunset')).toBeOnTheScreen()
  })

  test('a preview says that it is out of date on another day', async () => {
    const { clock } = await renderTown()
    await runPreview()
    await jumpToMidwinter(clock)
    expect(screen.getByText('Out of date')).toBeOnTheScreen()
  })

  test('a preview is not outdated by a change of language', async () => {
    await renderTown()
    await runPreview()
    await press('Settings')
    await press('Français', 'radio')
    await press('English', 'radio')
    await press('Back')
    expect(screen.getByText('Tap the map for an exact figure')).toBeOnTheScreen()
  })

  test('a preview gives way to the shadows where the map has left it behind', async () => {
    const farBlock = boxCaster({ center: BERLIN, eastM: 220, northM: -15, widthM: 99, heightM: 40 })
    await renderTown({ casters: [farBlock] })
    await runPreview()
    await panMap({ x: -300 })
    expect(readOverlay()(MAP_CENTER)).toBe('shadow')
  })

  test('a preview is still there when the map comes back to it', async () => {
    await renderTown()
    await runPreview()
    await panMap({ x: -300 })
    await panMap({ x: 300 })
    expect(queryHeatMap()).not.toBeNull()
  })

  test('for Pro, erasing a building gives the street its sun back', async () => {
    await renderTown({ ...PRO, ...MIDWINTER })
    await chooseLayers('Hours of sun')
    await tapMap()
    await drawOutline(boxCorners({ ...ROOF, widthM: 60, depthM: 60 }), '0')
    await press('Save')
    expect(screen.getByText(MIDWINTER_DAYLIGHT)).toBeOnTheScreen()
  })

  test('zoomed far out, it asks to zoom in', async () => {
    await renderTown(PRO)
    await pinchMap(1 / 16)
    await chooseLayers('Hours of sun')
    expect(screen.getByText('Zoom in to see a heat map.')).toBeOnTheScreen()
    expect(queryHeatMap()).toBeNull()
  })

  test('a run waits for as long as a finger moves the map', async () => {
    await renderTown()
    await chooseLayers('Hours of sun')
    const finger = { ...MAP_CENTER, velocityX: 0, velocityY: 0 }
    const { handlers } = getByGestureTestId('map-drag')
    act(() => handlers.onStart(finger))
    await press('Use my free preview')
    expect(queryHeatMap()).toBeNull()

    act(() => handlers.onEnd(finger, true))
    await settle()
    expect(queryHeatMap()).not.toBeNull()
  })
})

test('the sun arc gives way to a heat map', async () => {
  await renderTown(PRO)
  await press('Sun arc')
  expect(screen.getByText(/^Highest/)).toBeOnTheScreen()
  await chooseLayers('Hours of sun')
  expect(screen.queryByText(/^Highest/)).toBeNull()
})
