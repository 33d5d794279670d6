import { act, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { bandColors } from '../components/theme'
import { BERLIN } from '../dev/location.fake'
import { toRadians } from '../utils/geo/Angles'
import { MINUTE_MS } from '../utils/time/Minutes'
import { readBadge } from './support/badge'
import { boxCaster } from './support/casters'
import { MAP_CENTER } from './support/gestures'
import { pixelsOf, readOverlay } from './support/pixels'
import { EVEN_IF_COVERED, press, relaunch, renderApp } from './support/renderApp'
import { adjust, dragTimelineLeft, readClock } from './support/viewedTime'

const PARIS = { lat: 48.8584, lon: 2.2945 }
const MAST = boxCaster({ center: BERLIN, widthM: 6, depthM: 6, heightM: 200 })

const waitOneMinute = () => act(() => jest.advanceTimersByTimeAsync(MINUTE_MS))

/** What the map shows a short way from its centre, on a bearing. */
function groundTowards(bearingDeg) {
  return readOverlay()({
    x: MAP_CENTER.x + 50 * Math.sin(toRadians(bearingDeg)),
    y: MAP_CENTER.y - 50 * Math.cos(toRadians(bearingDeg)),
  })
}

/** The band that the timeline has drawn this far to the right of its needle. */
function bandRightOfNeedle(distancePt) {
  const { width } = Dimensions.get('window')
  const canvas = screen.getByTestId('timeline-bands', EVEN_IF_COVERED)
  const [red, green, blue] = pixelsOf(canvas, width, 10)(width / 2 + distancePt, 5)
  const color = `#${Buffer.from([red, green, blue]).toString('hex')}`
  return Object.keys(bandColors).find((band) => bandColors[band] === color)
}

test('acceptance check 1: Now shows the present sun, and the almanac’s sunrise and sunset', async () => {
  // Solar noon: the sun is due south, at 90° − latitude 48.9° + declination 8.8°.
  await renderApp({ at: PARIS, now: '2025-08-30T13:51:00+02:00', casters: [] })
  await dragTimelineLeft(180)
  await press('Now')
  expect(readBadge()).toMatchObject({ bearingDeg: 180, elevationDeg: 50 })
  // fixtures/reference/sun-days.json has 07:04:57 and 20:36:52.
  expect(screen.getByLabelText('Sunrise 07:05')).toBeOnTheScreen()
  expect(screen.getByLabelText('Sunset 20:37')).toBeOnTheScreen()
})

test('acceptance check 2: a drag of 60 points to the left adds an hour and turns the shadows', async () => {
  await renderApp({ casters: [MAST] })
  expect([329, 356].map(groundTowards)).toEqual(['shadow', 'nothing'])

  await dragTimelineLeft(60)
  expect(readClock()).toBe('13:00, Mon 21 Jun, UTC+2')
  expect([329, 356].map(groundTowards)).toEqual(['nothing', 'shadow'])
})

test('acceptance check 9: at midnight there is no shadow, the sun is down and UV is 0', async () => {
  await renderApp({ now: '2027-06-21T00:00:00+02:00', casters: [MAST] })
  // A sun below the horizon at 344° would throw its shadow towards 164°.
  expect([74, 164, 254, 344].map(groundTowards)).toEqual(['night', 'night', 'night', 'night'])
  expect(readBadge().light).toBe('Sun down')
  expect(screen.getByLabelText(/UV index/)).toHaveTextContent('UV 0Low')
})

test('a tap on the UV chip says that it is a clear-sky value', async () => {
  await renderApp({ casters: [] })
  await press(/UV index/)
  expect(screen.getByText('UV under a clear sky')).toBeOnTheScreen()
})

test('the UV chip follows the timeline', async () => {
  await renderApp({ casters: [] })
  expect(screen.getByLabelText('Clear-sky UV index 8, Very high')).toBeOnTheScreen()

  await dragTimelineLeft(300)
  expect(screen.getByLabelText('Clear-sky UV index 4, Moderate')).toBeOnTheScreen()
})

test('the timeline is coloured by the sun’s elevation, one point a minute', async () => {
  // Berlin's midsummer sun passes 6° at about 20:38, sets at 21:33 and passes −6° at 22:24.
  await renderApp({ now: '2027-06-21T20:00:00+02:00', casters: [] })
  await dragTimelineLeft(60)
  const bands = [-30, -15, 25, 35, 80, 90].map(bandRightOfNeedle)
  expect(bands.join(' ')).toBe('day golden golden civilTwilight civilTwilight night')
})

test('a flick carries on after the finger lifts', async () => {
  await renderApp({ casters: [] })
  await dragTimelineLeft(120, { velocityX: -600 })
  const hour = Number.parseInt(readClock(), 10)
  expect(hour).toBeGreaterThan(15)
})

test('a short drag stops under the finger, however quick it is', async () => {
  await renderApp({ casters: [] })
  await dragTimelineLeft(30, { velocityX: -600 })
  expect(readClock()).toMatch(/^12:30/)
})

test('the hour that the clocks repeat is scrubbed through twice', async () => {
  await renderApp({ at: PARIS, now: '2027-10-31T02:30:00+02:00', casters: [] })
  await dragTimelineLeft(60)
  expect(readClock()).toBe('02:30, Sun 31 Oct, UTC+1')
})

test('a screen reader steps the timeline by a quarter of an hour', async () => {
  await renderApp({ casters: [] })
  await adjust('Timeline', 'decrement')
  const timeline = screen.getByRole('adjustable', { name: 'Timeline' })
  expect(timeline).toHaveAccessibilityValue({ text: '11:45' })
})

test('a scrubbed time stands still', async () => {
  await renderApp({ casters: [] })
  await dragTimelineLeft(60)
  await waitOneMinute()
  expect(readClock()).toMatch(/^13:00/)
})

test('after Now the clock ticks again', async () => {
  await renderApp({ casters: [] })
  await dragTimelineLeft(60)
  await press('Now')
  await waitOneMinute()
  expect(readClock()).toMatch(/^12:01/)
})

test('a scrubbed time comes back on relaunch', async () => {
  const services = await renderApp({ casters: [] })
  await dragTimelineLeft(60)
  await relaunch(services)
  expect(readClock()).toMatch(/^13:00/)
})

test('an app that was left on Now opens on the new present', async () => {
  const services = await renderApp({ casters: [] })
  await dragTimelineLeft(60)
  await press('Now')
  screen.unmount()
  await renderApp({ now: '2027-06-21T18:00:00+02:00', casters: [], storage: services.storage })
  expect(readClock()).toMatch(/^18:00/)
})
