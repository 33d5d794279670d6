import androidDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker'
import { fireEvent, screen } from '@testing-library/react-native'
import { Dimensions, Platform } from 'react-native'
import { readBadge } from './support/badge'
import { drag } from './support/gestures'
import { TROMSO } from './support/places'
import { EVEN_IF_COVERED, press, renderApp, settle } from './support/renderApp'
import { adjust, dragTimelineLeft, readClock } from './support/viewedTime'

const SYDNEY = { lat: -33.8688, lon: 151.2093 }
const QUITO = { lat: -0.1807, lon: -78.4678 }

const ARC_MIDDLE = { x: Dimensions.get('window').width / 2 - 13, y: 20 }

const renderAsPro = (options) => renderApp({ owns: 'lifetime', casters: [], ...options })

/** Opens the system's calendar: `shown` is the Date it starts on, and `pick` answers it with one. */
const openCalendar = Platform.select({
  async ios() {
    await press('Date')
    const calendar = screen.getByLabelText('Calendar')
    return {
      shown: new Date(calendar.props.date),
      async pick(date) {
        fireEvent(calendar, 'change', { nativeEvent: { timestamp: date.getTime() } })
        await press('Done')
      },
    }
  },
  async android() {
    let answer
    androidDialog.open.mockReturnValue(new Promise((resolve) => (answer = resolve)))
    await press('Date')
    await press('Open the calendar')
    const [{ value }] = androidDialog.open.mock.lastCall
    return {
      shown: new Date(value),
      async pick(date) {
        answer({ action: 'dateSetAction', timestamp: date.getTime() })
        await settle()
      },
    }
  },
})

async function openArc(options) {
  await renderAsPro(options)
  await press('Sun arc')
}

/** Where the arc has drawn its sun. */
function sunOnArc() {
  const dot = screen.getByTestId('arc-sun', EVEN_IF_COVERED)
  const [{ translateX }, { translateY }] = dot.props.jestAnimatedStyle.value.transform
  return { x: translateX, y: translateY }
}

describe('the date picker', () => {
  const FROM_LOS_ANGELES = { at: SYDNEY, now: '2027-12-20T18:00:00-08:00' }

  test('opens on the viewed place’s date', async () => {
    await renderAsPro(FROM_LOS_ANGELES)
    const { shown } = await openCalendar()
    expect(shown.toDateString()).toBe('Tue Dec 21 2027')
  })

  test('keeps the viewed place’s time of day', async () => {
    await renderAsPro(FROM_LOS_ANGELES)
    const { pick } = await openCalendar()
    await pick(new Date(2027, 11, 22, 23, 30))
    expect(readClock()).toBe('13:00, Wed 22 Dec, UTC+11')
  })

  test('leads to a date that shows its year when that is another one', async () => {
    await renderAsPro()
    const { pick } = await openCalendar()
    await pick(new Date(2031, 1, 3))
    expect(readClock()).toMatch(/3 Feb 2031/)
  })

  test('has a solstice shortcut that keeps the time across a clock change', async () => {
    await renderAsPro()
    await press('Date')
    await press(/^December solstice/)
    expect(readClock()).toBe('12:00, Wed 22 Dec, UTC+1')
  })

  test('goes back to today at the viewed time of day', async () => {
    await renderAsPro()
    await dragTimelineLeft(1500)
    await press('Date')
    await press('Today')
    expect(readClock()).toBe('13:00, Mon 21 Jun, UTC+2')
  })
})

describe('the sun arc', () => {
  // At solar noon the elevation is 90° less the angle between latitude and declination.
  test.each([
    ['Quito at the equinox', QUITO, '2027-03-20T08:00:00-05:00', 90],
    ['Sydney in summer', SYDNEY, '2027-12-21T08:00:00+11:00', 80],
    ['polar day', TROMSO, '2027-06-21T08:00:00+02:00', 43],
    ['polar night', TROMSO, '2027-12-21T08:00:00+01:00', -3],
  ])('has the midday sun in its middle: %s', async (_, at, now, elevationDeg) => {
    await openArc({ at, now })
    await drag('sun-arc', {}, { from: ARC_MIDDLE })
    expect(readBadge().elevationDeg).toBe(elevationDeg)
  })

  test('moves its sun with the finger that picks it up beside its centre', async () => {
    await openArc()
    const before = sunOnArc()
    await drag('sun-arc', { x: 100 }, { from: { x: before.x + 15, y: before.y } })
    expect(sunOnArc().x).toBeCloseTo(before.x + 100, 0)
  })

  test('keeps the date when its sun is dragged off the end', async () => {
    await openArc({ at: TROMSO })
    await drag('sun-arc', { x: 1000 }, { from: sunOnArc() })
    expect(readClock()).toBe('23:59, Mon 21 Jun, UTC+2')
  })

  test('follows the timeline to Berlin’s solar noon at 13:08', async () => {
    await openArc()
    await dragTimelineLeft(68)
    expect(sunOnArc().x).toBeCloseTo(ARC_MIDDLE.x, 0)
  })

  test('is stepped by a screen reader', async () => {
    await openArc()
    await adjust('Sun on its arc', 'increment')
    expect(readClock()).toMatch(/^12:15/)
  })
})
