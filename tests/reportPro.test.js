import { fireEvent, screen } from '@testing-library/react-native'
import { readBadge } from './support/badge'
import { panMap } from './support/gestures'
import { blockToTheSouth, houseOverTheSpot } from './support/parisBalcony'
import { endSubscription } from './support/plan'
import { press, pressInTurn, settle, typeInto } from './support/renderApp'
import {
  climbToFloor,
  getTotal,
  markAt,
  openReport,
  readSunnyStrip,
  renderParis,
} from './support/report'
import { readStored } from './support/stored'

const ESTIMATED_BLOCK = blockToTheSouth({ heightFrom: 'neighbours' })

async function reportOnFloor(floor, options) {
  const services = await renderParis({ owns: 'subscription', ...options })
  await openReport()
  await climbToFloor(floor)
  return services
}

async function correctHeightTo(text) {
  await press('Correct its height')
  await typeInto('Height', text)
  await press('Save')
}

describe('a floor', () => {
  test('10 m up gets 4.3 h behind a block that leaves the ground none', async () => {
    await reportOnFloor(3)
    expect(getTotal()).toHaveTextContent('4.3 h')
    await press('Ground', 'radio')
    expect(getTotal()).toHaveTextContent('0.0 h')
  })

  test('has the same spell in the report, on the badge and on the strip', async () => {
    await reportOnFloor(3)
    expect(screen.getByRole('button', { name: '10:39–14:58' })).toBeOnTheScreen()
    await press('Close')
    expect(readBadge()).toMatchObject({ light: 'In sun · 10 m', next: 'until 14:58' })
    expect(readSunnyStrip()).toEqual([[10 * 60 + 39, 14 * 60 + 59]])
  })

  test('shows its height in the user’s units', async () => {
    await reportOnFloor(2, { preferences: { units: 'imperial' } })
    expect(screen.getByText('Floor 2 · 23 ft')).toBeOnTheScreen()
  })

  test('is left behind when the map moves on', async () => {
    await reportOnFloor(3)
    await press('Close')
    await panMap({ x: 40 })
    expect(readBadge().light).toBe('In shade')
  })

  test('is given up when Pro ends', async () => {
    const services = await reportOnFloor(3)
    await endSubscription(services)
    expect(getTotal()).toHaveTextContent('0.0 h')
  })
})

describe('a place saved on a floor', () => {
  const ON_FLOOR_3 = '4.3 h at 10 m: report for Flat'
  let services

  beforeEach(async () => {
    services = await reportOnFloor(3)
    await press('Save this spot')
    await typeInto('Name', 'Flat')
    await pressInTurn('Save', 'Close')
    await panMap({ x: 40 })
    await press('Places')
  })

  test('lists the hours of that floor', () => {
    expect(screen.getByRole('button', { name: ON_FLOOR_3 })).toBeOnTheScreen()
  })

  test('opens its report on that floor', async () => {
    await press(ON_FLOOR_3)
    expect(getTotal()).toHaveTextContent('4.3 h')
  })

  test('can be given another height in its report', async () => {
    await press(ON_FLOOR_3)
    await press('Ground', 'radio')
    await press('Keep this height for this place')
    expect(await readStored(services.storage, 'places')).toMatchObject([{ floor: 0 }])
  })

  test('lists the ground’s hours once Pro has ended', async () => {
    await endSubscription(services)
    expect(screen.getByRole('button', { name: '0.0 h of sun: report for Flat' })).toBeOnTheScreen()
  })
})

describe('a floor inside a building', () => {
  const casters = [houseOverTheSpot({ eastM: 20, northM: 0, widthM: 70, depthM: 60 })]

  test('says which way its wall faces', async () => {
    await reportOnFloor(1, { casters })
    expect(screen.getByText(/nearest outside wall, which faces west\./)).toBeOnTheScreen()
  })

  test('is marked on that wall, not at the map’s centre', async () => {
    await reportOnFloor(1, { casters })
    expect([markAt({ eastM: -15 }), markAt({ eastM: 0 })]).toEqual(['dot', 'highlight'])
  })

  test('climbs while the button is held, and stops at the top', async () => {
    await reportOnFloor(1, { casters })
    fireEvent(screen.getByRole('button', { name: 'One floor up' }), 'longPress')
    await settle()
    expect(screen.getByText('Floor 5 · 17 m')).toBeOnTheScreen()
  })
})

describe('the year', () => {
  test('gives each month’s hours a day at the chosen floor', async () => {
    await reportOnFloor(3)
    expect(screen.getByLabelText(/^June, 16\.1 h/)).toBeOnTheScreen()
    expect(screen.getByLabelText(/^December, 4\.4 h/)).toBeOnTheScreen()
  })

  test('names the lowest floor that gets sun on the shortest day', async () => {
    await reportOnFloor(1)
    expect(screen.getByText('Floor 3 · 10 m')).toBeOnTheScreen()
    expect(screen.getByText(/22 Dec: 4 h \d+ min of sun$/)).toBeOnTheScreen()
  })
})

describe('an estimated height', () => {
  const casters = [ESTIMATED_BLOCK]

  test('comes with the totals for a storey less and a storey more', async () => {
    await reportOnFloor(3, { casters })
    expect(screen.getByTestId('total-if-lower')).toHaveTextContent('7.1 h')
    expect(screen.getByTestId('total-if-higher')).toHaveTextContent('0.0 h')
  })

  test('once corrected gives a new total', async () => {
    await reportOnFloor(3, { casters })
    await correctHeightTo('12')
    expect(getTotal()).toHaveTextContent('7.1 h')
  })

  test('once corrected brings no more warning', async () => {
    await reportOnFloor(3, { casters })
    await correctHeightTo('12')
    expect(screen.queryByText(/estimated/)).toBeNull()
  })

  test('corrected twice is stored once', async () => {
    const { storage } = await reportOnFloor(1, { casters })
    await correctHeightTo('12')
    await correctHeightTo('18,5')
    expect(await readStored(storage, 'structures')).toMatchObject([
      { correctsCasterId: 'block', heightM: 18.5 },
    ])
  })

  test('is not corrected by a blank', async () => {
    const { storage } = await reportOnFloor(1, { casters })
    await correctHeightTo('')
    expect(await readStored(storage, 'structures')).toBeUndefined()
  })

  test('keeps what was typed when its correction can’t be saved', async () => {
    const { storage } = await reportOnFloor(1, { casters })
    storage.setBehaviour('failWrites')
    await correctHeightTo('12')
    expect(screen.getByDisplayValue('12')).toBeOnTheScreen()
  })

  test('comes back when its correction is deleted from the structures', async () => {
    await reportOnFloor(3, { casters })
    await correctHeightTo('18')
    await pressInTurn(
      'Close',
      'Settings',
      'Structures',
      /^Delete Height correction/,
      'Back',
      'Back'
    )
    expect(readBadge().light).toBe('In sun · 10 m')
  })
})
