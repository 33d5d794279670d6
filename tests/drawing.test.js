import { act, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import {
  drawOutline,
  IN_SHADOW,
  overlayAt,
  PAST_SHADOW,
  renderSite,
  SITE_CORNERS,
  storedStructure,
  tapCorners,
} from './support/drawing'
import { drag, panMap } from './support/gestures'
import { pressSystemBack } from './support/phone'
import { press, pressInTurn, settle, typeInto } from './support/renderApp'
import { readStored } from './support/stored'
import { readClock } from './support/viewedTime'

const savedIn = async ({ storage }) => (await readStored(storage, 'structures')) ?? []
const cornerCount = () => screen.queryAllByLabelText(/^Corner \d+$/).length

/** Taps the 44-point target around the first corner, which takes the touch in place of the map. */
async function tapFirstHandle(position) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...position, state }))
  act(() => fireGestureHandler(getByGestureTestId('Corner 1 tap'), events))
  await settle()
}

describe('the outline', () => {
  test('casts its shadow before Save', async () => {
    await renderSite()
    await drawOutline(SITE_CORNERS, '60')
    expect([overlayAt(IN_SHADOW), overlayAt(PAST_SHADOW)]).toEqual(['shadow', 'nothing'])
  })

  test('drawn at night gets its shadow from one tap on the way to daylight', async () => {
    await renderSite({ now: '2027-06-21T23:00:00+02:00' })
    await drawOutline(SITE_CORNERS, '60')
    await press(/daylight/)
    expect(overlayAt(IN_SHADOW)).toBe('shadow')
  })

  test('drawn on another day’s night is shown at that day’s noon', async () => {
    await renderSite({ now: '2027-06-21T20:00:00+02:00' })
    await pressInTurn('Date', /^December solstice/, 'Draw', /daylight/)
    expect(readClock()).toBe('12:05, Wed 22 Dec, UTC+1')
  })

  test('is stored with its height and its trimmed label', async () => {
    const services = await renderSite()
    await drawOutline(SITE_CORNERS, '2,5')
    await typeInto('Label (optional)', ' Shed ')
    await press('Save')
    const near = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) })
    expect(await savedIn(services)).toEqual([
      {
        id: expect.any(String),
        vertices: storedStructure({ corners: SITE_CORNERS }).vertices.map(near),
        heightM: 2.5,
        label: 'Shed',
        createdAt: expect.stringMatching(/^2027-06-21T11:08/),
        updatedAt: expect.stringMatching(/^2027-06-21T11:08/),
      },
    ])
  })

  test('shows the length of an edge', async () => {
    await renderSite()
    await drawOutline(SITE_CORNERS.slice(0, 2), '10')
    expect(screen.getByText('60 m')).toBeOnTheScreen()
  })

  test('follows a dragged corner', async () => {
    await renderSite()
    await drawOutline(SITE_CORNERS, '60')
    await drag('Corner 3 drag', { x: 60 })
    expect(overlayAt([50, 15])).toBe('shadow')
  })

  test('takes back a whole drag with one Undo', async () => {
    await renderSite()
    await drawOutline(SITE_CORNERS, '60')
    await drag('Corner 3 drag', { x: 60 })
    await press('Undo')
    expect([overlayAt([50, 15]), cornerCount()]).toEqual(['nothing', 4])
  })

  test('takes back the last corner with Undo', async () => {
    await renderSite()
    await drawOutline(SITE_CORNERS, '60')
    await press('Undo')
    expect(cornerCount()).toBe(3)
  })

  test('can be drawn at the crosshair, by moving the map', async () => {
    await renderSite()
    await press('Draw')
    for (const shift of [{ x: 80 }, { y: 80 }, { x: -80 }]) {
      await press('Corner')
      await panMap(shift)
    }
    expect(screen.getByText(/^Corners: 3/)).toBeOnTheScreen()
  })

  test.each([
    ['crosses itself', [0, 2, 1, 3], 'Outline crosses itself'],
    ['is crossed by its closing edge', [0, 1, 3, 2], 'Outline crosses itself'],
    ['has two corners', [0, 1], 'Tap at least 3 corners on the map'],
  ])('is refused if it %s', async (_, order, message) => {
    const services = await renderSite()
    await drawOutline(
      order.map((index) => SITE_CORNERS[index]),
      '10'
    )
    await press('Save')
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(await savedIn(services)).toEqual([])
  })

  test('is refused if it has no area', async () => {
    await renderSite()
    await drawOutline(
      [0, 30, 60].map((eastM) => [eastM, 0]),
      '10'
    )
    await press('Save')
    expect(screen.getByText('Outline has no area')).toBeOnTheScreen()
  })

  test('gets no second corner from a repeated tap', async () => {
    await renderSite()
    await drawOutline(SITE_CORNERS, '10')
    await tapFirstHandle({ x: 24, y: 19 })
    expect(screen.getByText(/^There is already a corner here/)).toBeOnTheScreen()
    expect(cornerCount()).toBe(4)
  })

  test('gets a corner from a tap close beside another', async () => {
    await renderSite()
    await drawOutline(SITE_CORNERS, '10')
    await tapFirstHandle({ x: 8, y: 22 })
    expect(cornerCount()).toBe(5)
  })

  test('gets no 51st corner', async () => {
    const corners = Array.from({ length: 50 }, (_, index) => [index, (index * index) / 50])
    await renderSite({
      stored: { structures: [storedStructure({ label: 'Arc', corners, heightM: 5 })] },
    })
    await press('Draw')
    await press('Structures')
    await press('Edit Arc')
    await tapCorners([[-100, 100]])
    expect(screen.getByText('An outline can have at most 50 corners')).toBeOnTheScreen()
    expect(cornerCount()).toBe(50)
  })
})

describe('the height', () => {
  test.each([
    ['', 'Enter a height'],
    ['501', 'Enter a height from 0 to 500 m'],
  ])('"%s" is refused with "%s"', async (height, message) => {
    const services = await renderSite()
    await drawOutline(SITE_CORNERS, height)
    await press('Save')
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(await savedIn(services)).toEqual([])
  })

  test('is typed in feet and stored in metres', async () => {
    const services = await renderSite({ preferences: { units: 'imperial' } })
    await drawOutline(SITE_CORNERS, '100')
    await press('Save')
    expect(await savedIn(services)).toMatchObject([{ heightM: expect.closeTo(30.48) }])
  })

  test('is still checked after the question about discarding', async () => {
    const services = await renderSite()
    await drawOutline(SITE_CORNERS, '')
    await press('Cancel')
    await press('Keep editing')
    await press('Save')
    expect(await savedIn(services)).toEqual([])
  })

  test('is still checked in a drawing that replaced another', async () => {
    const services = await renderSite()
    await press('Draw')
    await press('Structures')
    await press('Draw a structure')
    await tapCorners(SITE_CORNERS)
    await typeInto('Height', '')
    await press('Save')
    expect(await savedIn(services)).toEqual([])
  })
})

describe('leaving', () => {
  test('by Android’s Back asks first', async () => {
    await renderSite()
    await drawOutline(SITE_CORNERS, '60')
    await pressSystemBack()
    expect(screen.getByText('Discard this drawing?')).toBeOnTheScreen()
  })

  test('is called off by Keep editing, with nothing lost', async () => {
    await renderSite()
    await drawOutline(SITE_CORNERS, '60')
    await pressInTurn('Cancel', 'Keep editing')
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('60')
    expect(cornerCount()).toBe(4)
  })

  test('with Discard takes the shadow away', async () => {
    await renderSite()
    await drawOutline(SITE_CORNERS, '60')
    await press('Cancel')
    await press('Discard')
    expect(overlayAt(IN_SHADOW)).toBe('nothing')
  })

  test('asks nothing before anything is drawn', async () => {
    await renderSite()
    await press('Draw')
    await pressSystemBack()
    await settle()
    expect(screen.getByRole('button', { name: 'Now' })).toBeOnTheScreen()
  })

  test('does not happen when the save fails, so that it can be tried again', async () => {
    const services = await renderSite()
    await drawOutline(SITE_CORNERS, '60')
    services.storage.setBehaviour('failWrites')
    await press('Save')
    services.storage.setBehaviour('work')
    await press('Save')
    expect(await savedIn(services)).toMatchObject([{ heightM: 60 }])
  })
})
