import { act, screen } from '@testing-library/react-native'
import { createFakeGeocoder } from '../dev/geocoder.fake'
import { DAY_MS, MINUTE_MS } from '../utils/time/Minutes'
import { setAppState } from './support/phone'
import { TROMSO } from './support/places'
import { buyPro, endSubscription, queryUpgradeSheet } from './support/plan'
import { press, renderApp, settle } from './support/renderApp'
import { adjust, dragTimelineLeft, readClock } from './support/viewedTime'

const TOKYO = { lat: 35.6812, lon: 139.7671 }
const REYKJAVIK = { lat: 64.1466, lon: -21.9426 }
const LATE_EVENING = '2027-06-21T23:00:00+02:00'

const renderEmptyMap = (options) => renderApp({ casters: [], ...options })

describe('the dock', () => {
  test('shows the time, date and zone of the viewed place', async () => {
    await renderEmptyMap({ at: TOKYO, now: LATE_EVENING })
    expect(readClock()).toBe('06:00, Tue 22 Jun, UTC+9')
  })

  test('follows the device’s 12-hour clock', async () => {
    await renderEmptyMap({ preferences: { uses24HourClock: false } })
    expect(screen.getByLabelText('Sunset 9:33 PM')).toBeOnTheScreen()
  })

  test('marks a time from the longitude with "≈" when no zone is known', async () => {
    const geocoder = createFakeGeocoder()
    geocoder.setBehaviour('refuse')
    await renderEmptyMap({ geocoder })
    expect(screen.getByText('≈ 11:00')).toBeOnTheScreen()
  })

  test.each([
    ['2027-06-21T12:00:00+02:00', 'Sun up all day'],
    ['2027-12-21T12:00:00+01:00', 'Sun down all day'],
  ])('in Tromsø at %s reads "%s"', async (now, text) => {
    await renderEmptyMap({ at: TROMSO, now })
    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  test('marks a sunset after midnight with "+1"', async () => {
    await renderEmptyMap({ at: REYKJAVIK })
    expect(screen.getByLabelText('Sunset 00:04 +1')).toBeOnTheScreen()
  })
})

describe('a free user', () => {
  test('acceptance check 3: a drag past midnight stops at the edge and opens Upgrade', async () => {
    await renderEmptyMap({ now: LATE_EVENING })
    await dragTimelineLeft(90)
    expect(readClock()).toBe('23:59, Mon 21 Jun, UTC+2')
    expect(queryUpgradeSheet()).toBeOnTheScreen()
  })

  test('is stopped at the day’s first minute too', async () => {
    await renderEmptyMap({ now: '2027-06-21T01:00:00+02:00' })
    await dragTimelineLeft(-90)
    expect(readClock()).toBe('00:00, Mon 21 Jun, UTC+2')
    expect(queryUpgradeSheet()).toBeOnTheScreen()
  })

  test('sees momentum stop at the edge without an offer', async () => {
    await renderEmptyMap({ now: '2027-06-21T21:00:00+02:00' })
    await dragTimelineLeft(120, { velocityX: -2000 })
    expect(readClock()).toBe('23:59, Mon 21 Jun, UTC+2')
    expect(queryUpgradeSheet()).toBeNull()
  })

  test('gets the offer when a screen reader steps past midnight', async () => {
    await renderEmptyMap({ now: '2027-06-21T23:50:00+02:00' })
    await adjust('Timeline', 'increment')
    expect(readClock()).toBe('23:50, Mon 21 Jun, UTC+2')
    expect(queryUpgradeSheet()).toBeOnTheScreen()
  })

  test('goes on into tomorrow after buying at the edge', async () => {
    await renderEmptyMap({ now: LATE_EVENING })
    await dragTimelineLeft(90)
    await buyPro()
    expect(readClock()).toBe('00:30, Tue 22 Jun, UTC+2')
  })

  test('opens on the present when the stored view is of another day', async () => {
    await renderEmptyMap({ stored: { viewState: { viewedInstant: '2027-12-21T14:00:00.000Z' } } })
    expect(readClock()).toBe('12:00, Mon 21 Jun, UTC+2')
  })

  test('is moved silently into the new day when midnight passes', async () => {
    await renderEmptyMap({ now: '2027-06-21T23:59:00+02:00' })
    await dragTimelineLeft(-299)
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS))
    expect(readClock()).toBe('19:00, Tue 22 Jun, UTC+2')
    expect(queryUpgradeSheet()).toBeNull()
  })

  test('returns from the background to the day it now is', async () => {
    await renderEmptyMap()
    await dragTimelineLeft(60)
    await setAppState('background')
    jest.setSystemTime(Date.now() + 2 * DAY_MS)
    await setAppState('active')
    expect(readClock()).toBe('13:00, Wed 23 Jun, UTC+2')
  })

  test('stays in the viewed place’s today after moving to another zone', async () => {
    const { location } = await renderEmptyMap()
    await dragTimelineLeft(480)
    location.set(TOKYO)
    await press(/location/i)
    await settle()
    expect(readClock()).toBe('03:00, Mon 21 Jun, UTC+9')
  })
})

describe('a Pro user', () => {
  test('drags past midnight', async () => {
    await renderEmptyMap({ owns: 'lifetime', now: LATE_EVENING })
    await dragTimelineLeft(90)
    expect(readClock()).toBe('00:30, Tue 22 Jun, UTC+2')
  })

  test('keeps the instant after moving to another zone', async () => {
    const { location } = await renderEmptyMap({ owns: 'lifetime' })
    await dragTimelineLeft(480)
    location.set(TOKYO)
    await press(/location/i)
    await settle()
    expect(readClock()).toBe('03:00, Tue 22 Jun, UTC+9')
  })

  test('is brought back to today when the subscription ends', async () => {
    const services = await renderEmptyMap({ owns: 'subscription', now: LATE_EVENING })
    await dragTimelineLeft(90)
    await endSubscription(services)
    expect(readClock()).toBe('00:30, Mon 21 Jun, UTC+2')
  })
})
