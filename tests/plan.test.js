import { screen } from '@testing-library/react-native'
import { BERLIN } from '../dev/location.fake'
import { DAY_MS, HOUR_MS } from '../utils/time/Minutes'
import { boxCaster } from './support/casters'
import {
  drawOutline,
  IN_SHADOW,
  overlayAt,
  renderSite,
  SITE,
  SITE_CORNERS,
  TOWER,
} from './support/drawing'
import { buyPro, endSubscription, queryUpgradeSheet, returnToApp } from './support/plan'
import { press, setOnline, settle } from './support/renderApp'
import { readStored } from './support/stored'

const renderSubscribed = (options) => renderSite({ owns: 'subscription', ...options })

const isPro = () =>
  screen.getByRole('button', { name: 'Draw' }).props.accessibilityHint !== 'Needs Shadehour Pro'

async function returnAfter(durationMs) {
  jest.setSystemTime(Date.now() + durationMs)
  await returnToApp()
}

describe('verifying', () => {
  test('a refund ends Pro on the return to the foreground', async () => {
    const { billing } = await renderSubscribed()
    await billing.setOwned('none')
    expect(isPro()).toBe(true)
    await returnToApp()
    expect(isPro()).toBe(false)
  })

  test.each([
    ['in airplane mode', (services) => setOnline(services, false)],
    ['while the store is unreachable', ({ billing }) => billing.setBehaviour('unavailable')],
  ])('Pro holds for 7 days %s, and no longer', async (_, cutOff) => {
    await cutOff(await renderSite({ owns: 'lifetime' }))
    await returnAfter(7 * DAY_MS - HOUR_MS)
    expect(isPro()).toBe(true)
    await returnAfter(HOUR_MS)
    expect(isPro()).toBe(false)
  })

  test('a store that never answers does not stretch the 7 days', async () => {
    const { billing } = await renderSubscribed()
    jest.spyOn(billing, 'currentEntitlement').mockReturnValue(new Promise(() => {}))
    await returnAfter(8 * DAY_MS)
    await settle(5000)
    expect(isPro()).toBe(false)
  })

  test('a gate says why Pro is paused', async () => {
    await setOnline(await renderSubscribed(), false)
    await returnAfter(8 * DAY_MS)
    await press('Draw')
    expect(screen.getByText(/has not confirmed your purchase for 7 days/)).toBeOnTheScreen()
  })

  test('reconnecting brings paused Pro back', async () => {
    const services = await renderSubscribed()
    await setOnline(services, false)
    await returnAfter(8 * DAY_MS)
    await setOnline(services, true)
    expect(isPro()).toBe(true)
  })

  test('a subscription ends on time while the app is open', async () => {
    await renderSubscribed()
    await returnAfter(365 * DAY_MS - 4000)
    expect(isPro()).toBe(true)
    await settle(3000)
    expect(isPro()).toBe(false)
  })

  test('a subscription that renews while the app is open goes on', async () => {
    const { billing } = await renderSubscribed()
    await returnAfter(365 * DAY_MS - 4000)
    await billing.setOwned('subscription')
    await settle(3000)
    expect(isPro()).toBe(true)
  })

  test('a spent preview stays spent', async () => {
    const { storage } = await renderSubscribed({
      stored: { entitlement: { hoursPreviewUsed: true } },
    })
    expect(await readStored(storage, 'entitlement')).toMatchObject({
      isPro: true,
      hoursPreviewUsed: true,
    })
  })
})

describe('after a downgrade', () => {
  async function openListDowngraded() {
    const services = await renderSubscribed({ stored: { structures: [TOWER] } })
    await endSubscription(services)
    await press('Settings')
    await press('Structures')
    return services
  }

  test('a drawing casts no shadow', async () => {
    const services = await renderSubscribed({ stored: { structures: [TOWER] } })
    expect(overlayAt(IN_SHADOW)).toBe('shadow')
    await endSubscription(services)
    expect(overlayAt(IN_SHADOW)).toBe('nothing')
  })

  test('an eraser erases nothing', async () => {
    const casters = [boxCaster({ center: BERLIN, ...SITE, heightM: 60 })]
    const services = await renderSubscribed({
      casters,
      stored: { structures: [{ ...TOWER, heightM: 0 }] },
    })
    expect(overlayAt(IN_SHADOW)).toBe('nothing')
    await endSubscription(services)
    expect(overlayAt(IN_SHADOW)).toBe('shadow')
  })

  test('structures are kept and listed as inactive', async () => {
    const { storage } = await openListDowngraded()
    expect(screen.getByText('Inactive · 60 m tall')).toBeOnTheScreen()
    expect(await readStored(storage, 'structures')).toEqual([TOWER])
  })

  test.each([
    ['Edit Tower', 'button'],
    ['Apply Tower', 'switch'],
    ['Draw a structure', 'button'],
  ])('"%s" opens the Upgrade sheet', async (name, role) => {
    await openListDowngraded()
    await press(name, role)
    expect(queryUpgradeSheet()).toBeOnTheScreen()
  })

  test('a structure can still be deleted', async () => {
    const { storage } = await openListDowngraded()
    await press('Delete Tower')
    expect(await readStored(storage, 'structures')).toEqual([])
  })

  test('upgrading again brings the shadows back', async () => {
    await openListDowngraded()
    await press('Upgrade to Pro')
    await press(/^Subscribe/)
    expect(overlayAt(IN_SHADOW)).toBe('shadow')
  })

  test('a drawing under way is saved only by buying again', async () => {
    const services = await renderSubscribed()
    await drawOutline(SITE_CORNERS, '60')
    await endSubscription(services)
    await press('Save')
    expect(await readStored(services.storage, 'structures')).toBeUndefined()
    await buyPro()
    expect(await readStored(services.storage, 'structures')).toMatchObject([{ heightM: 60 }])
  })
})

describe('Settings', () => {
  test.each([
    ['none', 'Free'],
    ['lifetime', 'Pro, lifetime'],
    ['subscription', /^Paid until .*20 Jun 2028/],
  ])('shows the plan of a user who owns %s', async (owns, text) => {
    await renderSite({ owns })
    await press('Settings')
    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  test('says when a subscription ended', async () => {
    await endSubscription(await renderSubscribed())
    await press('Settings')
    expect(screen.getByText(/^Your subscription ended on .*21 Jun 2027/)).toBeOnTheScreen()
  })

  test('restores a purchase', async () => {
    const { billing } = await renderSite({ owns: 'none' })
    await billing.setOwned('lifetime')
    await press('Settings')
    await press('Restore purchases')
    expect(screen.getByText('Pro, lifetime')).toBeOnTheScreen()
  })

  test('keeps Pro when a restore can’t reach the store', async () => {
    const { billing } = await renderSite({ owns: 'lifetime' })
    billing.setBehaviour('unavailable')
    await press('Settings')
    await press('Restore purchases')
    expect(screen.getByText('Store unavailable')).toBeOnTheScreen()
    expect(screen.getByText('Pro, lifetime')).toBeOnTheScreen()
  })
})
