import { fireEvent, screen, within } from '@testing-library/react-native'
import { panMap } from './support/gestures'
import {
  chooseLayers,
  PRO,
  queryHeatMap,
  renderTown,
  ROOF,
  runPreview,
  tapGround,
} from './support/heat'
import { buyPro, endSubscription, queryUpgradeSheet } from './support/plan'
import { press, relaunch, settle } from './support/renderApp'
import { readStored } from './support/stored'

async function isPreviewSpent({ storage }) {
  return (await readStored(storage, 'entitlement')).hoursPreviewUsed
}

test('acceptance check 8: a free user sees one hours-of-sun run, and the second opens Upgrade', async () => {
  await renderTown()
  await runPreview()
  expect(queryHeatMap()).not.toBeNull()
  expect(queryUpgradeSheet()).toBeNull()

  await press('Hide the heat map')
  await press('Layers')
  await press('Hours of sun', 'radio')
  expect(queryUpgradeSheet()).toBeOnTheScreen()
  expect(queryHeatMap()).toBeNull()
})

describe('the free preview', () => {
  test('is spent by a finished run', async () => {
    const services = await renderTown()
    await runPreview()
    expect(await isPreviewSpent(services)).toBe(true)
  })

  test('is not spent by looking through the ranges', async () => {
    const services = await renderTown()
    await chooseLayers('Hours of sun', 'Whole day', 'Between two times')
    expect(queryHeatMap()).toBeNull()
    expect(await isPreviewSpent(services)).toBe(false)
  })

  test('is not spent by a cancelled run', async () => {
    const services = await renderTown()
    await chooseLayers('Hours of sun')
    fireEvent.press(screen.getByRole('button', { name: 'Use my free preview' }))
    await press('Cancel')
    expect(queryHeatMap()).toBeNull()
    expect(await isPreviewSpent(services)).toBe(false)
  })

  test('is not spent by a run over uncovered ground', async () => {
    const services = await renderTown({ casters: [] })
    await runPreview()
    expect(screen.getByText('Hatched: no building data')).toBeOnTheScreen()
    expect(await isPreviewSpent(services)).toBe(false)
  })

  test('can still be tapped after the map has moved', async () => {
    await renderTown()
    await runPreview()
    await panMap({ x: 30 })
    await tapGround(ROOF)
    expect(screen.getByText('The map has moved')).toBeOnTheScreen()
    expect(screen.getByText('On the roof')).toBeOnTheScreen()
    expect(queryUpgradeSheet()).toBeNull()
  })

  test('does not hide that a heat map left over from Pro is out of date', async () => {
    const services = await renderTown({ owns: 'subscription' })
    await press('Date')
    await press(/^December solstice/)
    await chooseLayers('Hours of sun')
    await endSubscription(services)
    expect(screen.getByText('Out of date')).toBeOnTheScreen()
  })

  test('opens Upgrade when asked to update', async () => {
    await renderTown()
    await runPreview()
    await panMap({ x: 30 })
    await press(/Update/)
    expect(queryUpgradeSheet()).toBeOnTheScreen()
  })

  test('opens Upgrade when asked for another range', async () => {
    await renderTown()
    await runPreview()
    await press('Layers')
    await press('Between two times', 'radio')
    expect(queryUpgradeSheet()).toBeOnTheScreen()
  })
})

describe('annual sunlight', () => {
  test('opens Upgrade for a free user, preview or not', async () => {
    await renderTown()
    await press('Layers')
    await press('Annual', 'radio')
    expect(queryUpgradeSheet()).toBeOnTheScreen()
    expect(queryHeatMap()).toBeNull()
  })

  test('goes on after the purchase', async () => {
    await renderTown()
    await press('Layers')
    await press('Annual', 'radio')
    await buyPro()
    await press('See the map')
    expect(screen.getByText('2027 · daily average')).toBeOnTheScreen()
  })

  test('stops following the map when Pro ends', async () => {
    const services = await renderTown({ owns: 'subscription' })
    await chooseLayers('Annual')
    await endSubscription(services)
    await panMap({ x: 30 })
    expect(screen.getByText('The map has moved')).toBeOnTheScreen()
  })

  test('can be cancelled beside its progress bar in the Layers sheet', async () => {
    await renderTown(PRO)
    await press('Layers')
    fireEvent.press(screen.getByRole('radio', { name: 'Annual' }))
    const sheet = within(screen.getAllByLabelText('Layers').at(-1))
    expect(sheet.getByRole('progressbar')).toBeOnTheScreen()

    fireEvent.press(sheet.getByRole('button', { name: 'Cancel' }))
    await settle()
    expect(sheet.getByRole('radio', { name: 'Shadows' })).toBeChecked()
    expect(queryHeatMap()).toBeNull()
  })
})

describe('a launch', () => {
  test('brings the chosen overlay back', async () => {
    const services = await renderTown(PRO)
    await chooseLayers('Hours of sun', 'Whole day')
    await relaunch(services)
    expect(screen.getByText('Mon 21 Jun · whole day')).toBeOnTheScreen()
  })

  test('waits to be asked for a run', async () => {
    await renderTown({ ...PRO, stored: { viewState: { overlay: 'hours' } } })
    expect(queryHeatMap()).toBeNull()

    await press('Calculate')
    expect(queryHeatMap()).not.toBeNull()
  })

  test('never spends the preview', async () => {
    const services = await renderTown({ stored: { viewState: { overlay: 'hours' } } })
    expect(screen.getByRole('button', { name: 'Use my free preview' })).toBeOnTheScreen()
    expect(await isPreviewSpent(services)).toBe(false)
  })

  test('shows shadows once the preview is spent', async () => {
    const services = await renderTown()
    await runPreview()
    await relaunch(services)
    await press('Layers')
    expect(screen.getByRole('radio', { name: 'Shadows' })).toBeChecked()
  })
})
