// Where a phone treats our views otherwise than Chromium, in which they are looked at.

import { screen } from '@testing-library/react-native'
import { getWarnings } from 'react-native-css-interop/test'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { BERLIN } from '../dev/location.fake'
import { TOWER } from './support/drawing'
import { longPressMap } from './support/gestures'
import { applyClasses, layOut } from './support/phoneLayout'
import { readOverlay } from './support/pixels'
import { savePlace } from './support/places'
import { press, pressInTurn, renderApp, settle, typeInto } from './support/renderApp'
import { climbToFloor, openReport, renderParis } from './support/report'

const SMALL_PHONE = { width: 320, height: 568, textScale: 1.3 }

const findViews = (matches) =>
  screen.UNSAFE_root.findAll((view) => typeof view.type === 'string' && matches(view))

async function sizesOn(device) {
  const boxes = await layOut(device)
  return boxes.map(({ text, width, height }) => `${width}×${height} ${text.slice(0, 40)}`)
}

async function chooseTwoTimes() {
  await press('Layers')
  await press('Hours of sun', 'radio')
  await press(/^Between/, 'radio')
}

const WAYS_TO = {
  'the sun arc': () => press('Sun arc'),
  'the drawing dock': () => press('Draw'),
  'the question in the dock': () => pressInTurn('Draw', 'Corner', 'Cancel'),
  'the list of structures': () => pressInTurn('Draw', 'Structures'),
  'the date sheet': () => press('Date'),
  'the layers sheet': chooseTwoTimes,
  'the report': () => openReport().then(() => climbToFloor(2)),
  'the sheet that saves a place': () => longPressMap(),
  'the list of places': () => savePlace('Balcony').then(() => press('Places')),
  'a search': () => press('Search').then(() => typeInto('Search for a place', '48, 2')),
  'adding an area': () => pressInTurn('Settings', 'Areas', 'Add an area'),
}

const openAsPro = () => renderParis({ owns: 'lifetime', stored: { structures: [TOWER] } })

beforeEach(applyClasses)

// On a phone, a child that may grow also stretches a parent that should only fit its content.
test.each(Object.keys(WAYS_TO))('%s is styled and laid out as in a browser', async (name) => {
  await openAsPro()
  await WAYS_TO[name]()
  expect(getWarnings()).toEqual(new Map())
  const browserSizes = await sizesOn({ ...SMALL_PHONE, isLikeBrowser: true })
  expect(await sizesOn(SMALL_PHONE)).toEqual(browserSizes)
})

test('what a sheet hides is never collapsed, which would detach its views', async () => {
  await openAsPro()
  const mayBeHidden = ({ props }) => props['aria-hidden'] === false
  const screens = findViews(mayBeHidden)
  await press('Layers')
  const flags = [...screens, ...findViews(mayBeHidden)].map(({ props }) => props.collapsable)
  expect(new Set(flags)).toEqual(new Set([false]))
})

test('what lies on the ground is drawn in sRGB, which leaves a heat map’s hours as they are', async () => {
  await openAsPro()
  expect(screen.getByTestId('shadow-canvas')).toHaveProp('colorSpace', 'srgb')
})

test('the whole of a pin’s target has a background, without which Android taps the map', async () => {
  await openAsPro()
  await savePlace('Balcony')
  expect(screen.getByRole('button', { name: /Balcony/ })).toHaveStyle({
    backgroundColor: '#00000001',
  })
})

test('text that changes by itself is a live region under Android’s name for it', async () => {
  await openAsPro()
  await press('Draw')
  const liveTexts = findViews(({ type, props }) => type === 'Text' && props['aria-live'])
  const regions = liveTexts.map(({ props }) => props.accessibilityLiveRegion)
  expect(new Set(regions)).toEqual(new Set(['polite']))
})

describe('under the open report', () => {
  // The map that tests are given, over the dock.
  const PHONE = { width: 390, height: 806 }
  const LOGO = /^Stand-in map$/

  async function boxOf(pattern) {
    const boxes = await layOut(PHONE)
    return boxes.findLast(({ text }) => pattern.test(text))
  }

  /** The map slides by the real clock, which fake timers can outrun. */
  async function waitForSlide() {
    const { top } = await boxOf(LOGO)
    await settle()
    if ((await boxOf(LOGO)).top !== top) await waitForSlide()
  }

  beforeEach(async () => {
    useSafeAreaFrame.mockReturnValue(PHONE)
    await renderApp({ at: BERLIN, now: '2027-06-21T00:30:00+02:00' })
    await openReport()
    await waitForSlide()
  })

  test.each([
    ['the map’s logo', LOGO],
    ['the data credit', /^© OpenStreetMap/],
  ])('%s stays just above the sheet', async (_, pattern) => {
    const sheet = (await layOut(PHONE)).find(({ view }) => view.props.role === 'dialog')
    const { top, height } = await boxOf(pattern)
    const gapPt = sheet.top - (top + height)
    expect(gapPt).toBeGreaterThanOrEqual(0)
    expect(gapPt).toBeLessThan(24)
  })

  test('the night does not dim the logo', async () => {
    const canvas = (await layOut(PHONE)).find(({ view }) => view.props.testID === 'shadow-canvas')
    const y = (await boxOf(LOGO)).top - canvas.top
    const overlayAt = readOverlay()
    expect([40, 120].map((x) => overlayAt({ x, y }) === 'nothing')).toEqual([true, false])
  })
})
