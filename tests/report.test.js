import { act, screen } from '@testing-library/react-native'
import { createFakeCasterSource } from '../dev/casterSource.fake'
import { readBadge } from './support/badge'
import { TOWER } from './support/drawing'
import { queryHeatMap, renderTown, ROOF, runPreview, tapGround } from './support/heat'
import { blockToTheSouth, houseOverTheSpot, LOW_BLOCK } from './support/parisBalcony'
import { buyPro } from './support/plan'
import { press, renderApp, settle } from './support/renderApp'
import { getTotal, markAt, openReport, renderParis } from './support/report'
import { readClock } from './support/viewedTime'

const ON_THE_BLOCK = { eastM: -40, northM: -25 }

async function reportOn(options) {
  await renderParis(options)
  await openReport()
}

describe('today’s report, which is free', () => {
  test('gives the day’s total', async () => {
    await reportOn({ casters: [LOW_BLOCK] })
    expect(getTotal()).toHaveTextContent('4.3 h')
  })

  test('sets the time from a sunny spell', async () => {
    await reportOn({ casters: [LOW_BLOCK] })
    await press('10:39–14:58')
    expect(readClock()).toMatch(/^10:39,/)
  })

  test('lists the golden hours, which start as the sun clears the horizon', async () => {
    await reportOn()
    expect(screen.getByRole('button', { name: /^08:4\d–09:3\d$/ })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^16:0\d–16:5\d$/ })).toBeOnTheScreen()
  })

  test('says so when the spot gets no sun', async () => {
    await reportOn()
    expect(screen.getByText('In shade from sunrise to sunset')).toBeOnTheScreen()
  })

  test('goes from a roof down to the ground at the foot of its wall', async () => {
    await reportOn({ casters: [blockToTheSouth(), houseOverTheSpot()] })
    expect(getTotal()).toHaveTextContent('8.2 h')
    await press('Ground', 'radio')
    expect(getTotal()).toHaveTextContent('0.0 h')
  })

  test('leads to saving the spot', async () => {
    await reportOn()
    await press('Save this spot')
    expect(screen.getByText('48.85660, 2.35220')).toBeOnTheScreen()
  })

  test('saves the spot that it shows, also after the map has moved under it', async () => {
    const { location } = await renderParis()
    let giveFix
    jest.spyOn(location, 'locate').mockReturnValue(new Promise((resolve) => (giveFix = resolve)))
    await press('Go to my location')
    await openReport()
    await act(async () => giveFix({ status: 'ok', lat: 48.857, lon: 2.352 }))
    await settle()
    await press('Save this spot')
    expect(screen.getByText('48.85700, 2.35200')).toBeOnTheScreen()
  })
})

describe('what takes the sun', () => {
  test('is named with its height, its direction and the time that it takes', async () => {
    await reportOn()
    expect(screen.getByText(/^Building, about 15 m, to the south: 8 h \d+ min$/)).toBeOnTheScreen()
  })

  test('is highlighted on the map for as long as the report is open', async () => {
    await reportOn()
    expect(markAt(ON_THE_BLOCK)).toBe('highlight')
    await press('Close')
    expect(markAt(ON_THE_BLOCK)).toBe('nothing')
  })

  test('can be picked from several', async () => {
    await reportOn({
      casters: [LOW_BLOCK, blockToTheSouth({ id: 'spire', widthM: 4, heightM: 40 })],
    })
    await press(/^Building, about 40 m/)
    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(/about 40 m/)
  })

  test('brings no warning when its height was measured', async () => {
    await reportOn({ casters: [LOW_BLOCK] })
    expect(screen.queryByText(/estimated/)).toBeNull()
  })
})

describe('a free user meets the Upgrade sheet', () => {
  test.each([
    ['Floor', 'radio', /^Check a window or a balcony/],
    ['See the whole year', 'button', /^See when one spot gets sun/],
    ['Correct its height', 'button', /^Draw a building/],
    ['Tue 21 Dec', 'button', /^The free plan shows today/],
  ])('on pressing "%s"', async (name, role, offer) => {
    await reportOn()
    await press(name, role)
    expect(screen.getByText(offer)).toBeOnTheScreen()
  })

  test('and after buying is on the first floor', async () => {
    await reportOn()
    await press('Floor', 'radio')
    await buyPro()
    expect(screen.getByText('Floor 1 · 3 m')).toBeOnTheScreen()
  })
})

describe('without building data', () => {
  test('the report gives no figure, and says why', async () => {
    await reportOn({ casters: [] })
    expect(screen.getByText('No building data here')).toBeOnTheScreen()
    expect(screen.queryByText(/\d h/)).toBeNull()
  })

  test('the golden hours are still listed', async () => {
    await reportOn({ casters: [] })
    expect(screen.getByRole('button', { name: /^16:0\d–16:5\d$/ })).toBeOnTheScreen()
  })

  test('the spot can still be saved', async () => {
    await reportOn({ casters: [] })
    await press('Save this spot')
    expect(screen.getByText('48.85660, 2.35220')).toBeOnTheScreen()
  })

  test('a failed load can be tried again', async () => {
    const casterSource = createFakeCasterSource([LOW_BLOCK])
    casterSource.setBehaviour('refuse')
    await reportOn({ casterSource })
    casterSource.setBehaviour('answer')
    await press('Try again')
    expect(getTotal()).toHaveTextContent('4.3 h')
  })

  test('a report from drawings alone says so', async () => {
    await renderApp({ owns: 'lifetime', casters: [], stored: { structures: [TOWER] } })
    await openReport()
    expect(screen.getByText('Using your drawings only')).toBeOnTheScreen()
  })
})

test('a tapped heat figure opens the report of its own point', async () => {
  await renderTown()
  await runPreview()
  await tapGround(ROOF)
  await press(/Report/)
  expect(screen.getByRole('radio', { name: 'Roof' })).toBeChecked()
  await press('Close')
  expect(readBadge().light).toBe('In sun · roof')
})

test('the heat map gives way to the report, and comes back after it', async () => {
  await renderTown()
  await runPreview()
  await openReport()
  expect(queryHeatMap()).toBeNull()
  await press('Close')
  expect(queryHeatMap()).not.toBeNull()
})
