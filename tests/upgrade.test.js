import { act, fireEvent, screen } from '@testing-library/react-native'
import { billing as releaseBilling } from '../services/Billing'
import { setAppState } from './support/phone'
import { returnToApp } from './support/plan'
import { press, relaunch, renderApp, setOnline, settle } from './support/renderApp'
import { readStored } from './support/stored'

const SUBSCRIBE = 'Subscribe for €14.99 a year'

/** Opens the Upgrade sheet as a free user who wants to draw. */
async function openOffer({ behaviour = 'success', ...options } = {}) {
  const services = await renderApp({ casters: [], ...options })
  services.billing.setBehaviour(behaviour)
  await press('Draw')
  return services
}

const isStoredAsPro = async ({ storage }) =>
  Boolean((await readStored(storage, 'entitlement'))?.isPro)

describe('the offer', () => {
  test('leads with the feature that was asked for', async () => {
    await openOffer()
    expect(screen.getByText(/^Draw a building or erase one/)).toBeOnTheScreen()
  })

  test('lists the other features too', async () => {
    await openOffer()
    expect(screen.getByText('Unlimited places')).toBeOnTheScreen()
  })

  test('says where building data exists', async () => {
    await openOffer()
    expect(screen.getByText(/Berlin Mitte.*Helsinki.*Elsewhere/)).toBeOnTheScreen()
  })

  test('says that a subscription renews, how to cancel, and that paying is optional', async () => {
    await openOffer()
    expect(screen.getByText(/renews automatically.*cancel.*without paying/)).toBeOnTheScreen()
  })

  test.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy policy'],
  ])('opens %s, and is still there afterwards', async (link, title) => {
    await openOffer()
    await press(link)
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen()
    await press('Close')
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeOnTheScreen()
  })

  test('does not run the gated action when it is closed unbought', async () => {
    await openOffer()
    await press('Close')
    expect(screen.queryByLabelText('Height')).toBeNull()
  })
})

describe('buying', () => {
  test('a subscription unlocks Pro until its expiry', async () => {
    const { storage } = await openOffer()
    await press(SUBSCRIBE)
    expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen()
    expect(await readStored(storage, 'entitlement')).toEqual({
      isPro: true,
      kind: 'subscription',
      expiresAt: expect.stringMatching(/^2028-06-20/),
      hoursPreviewUsed: false,
      lastVerifiedAt: expect.stringMatching(/^2027-06-21T10:00/),
    })
  })

  test('the lifetime purchase unlocks Pro with no expiry', async () => {
    const { storage } = await openOffer()
    await press(/^Lifetime/, 'radio')
    await press('Buy for €39.99')
    expect(await readStored(storage, 'entitlement')).toMatchObject({
      isPro: true,
      kind: 'lifetime',
      expiresAt: null,
    })
  })

  test.each(['Continue', 'Close'])('goes on with the gated action after %s', async (button) => {
    await openOffer()
    await press(SUBSCRIBE)
    await press(button)
    expect(screen.getByLabelText('Height')).toBeOnTheScreen()
  })

  test.each([
    ['cancel', 'Purchase cancelled'],
    ['pending', 'Waiting for approval'],
    ['error', 'The purchase failed'],
    ['unavailable', 'Store unavailable'],
  ])('that ends in %s says "%s" and leaves the user free', async (behaviour, title) => {
    const services = await openOffer()
    services.billing.setBehaviour(behaviour)
    await press(SUBSCRIBE)
    expect(screen.getByText(title)).toBeOnTheScreen()
    expect(await isStoredAsPro(services)).toBe(false)
  })

  test('can be tried again after a failure', async () => {
    const services = await openOffer({ behaviour: 'error' })
    await press(SUBSCRIBE)
    services.billing.setBehaviour('success')
    await press('Back to the offer')
    await press(SUBSCRIBE)
    expect(await isStoredAsPro(services)).toBe(true)
  })

  test('that was pending unlocks Pro on the return after its approval', async () => {
    const { billing } = await openOffer({ behaviour: 'pending' })
    await press(SUBSCRIBE)
    await billing.setOwned('subscription')
    await returnToApp()
    expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen()
  })

  test('with a double tap buys once', async () => {
    const { billing } = await openOffer()
    const purchase = jest.spyOn(billing, 'purchase')
    const button = screen.getByRole('button', { name: SUBSCRIBE })
    act(() => {
      fireEvent.press(button)
      fireEvent.press(button)
    })
    await settle()
    expect(purchase).toHaveBeenCalledTimes(1)
  })

  test('is not offered again while the store is still busy with it', async () => {
    const { billing } = await openOffer()
    jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}))
    await press(SUBSCRIBE)
    await press('Close')
    await press('Draw')
    expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: SUBSCRIBE })).toBeNull()
  })

  test('is not undone by a slow answer from before it', async () => {
    const services = await openOffer()
    const slowAnswer = new Promise((answer) =>
      setTimeout(answer, 3000, { kind: 'none', expiresAt: null })
    )
    jest.spyOn(services.billing, 'currentEntitlement').mockReturnValueOnce(slowAnswer)
    await setAppState('active')
    await press(SUBSCRIBE)
    await settle(3000)
    expect(await isStoredAsPro(services)).toBe(true)
  })

  test('unlocks Pro even when storage is full', async () => {
    const { storage } = await openOffer()
    storage.setBehaviour('failWrites')
    await press(SUBSCRIBE)
    expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen()
  })

  test('holds after a relaunch in airplane mode', async () => {
    const services = await openOffer()
    await press(SUBSCRIBE)
    await setOnline(services, false)
    await relaunch(services)
    await press('Draw')
    expect(screen.getByLabelText('Height')).toBeOnTheScreen()
  })
})

describe('restoring', () => {
  test('brings back a purchase made on another phone', async () => {
    const services = await openOffer()
    await services.billing.setOwned('lifetime')
    await press('Restore purchases')
    expect(screen.getByText('Purchase restored')).toBeOnTheScreen()
    expect(await isStoredAsPro(services)).toBe(true)
  })

  test('says when there is nothing to restore', async () => {
    await openOffer()
    await press('Restore purchases')
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen()
  })

  test('does not bring back an expired subscription', async () => {
    const { billing } = await openOffer()
    await billing.expireSubscription()
    await press('Restore purchases')
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen()
  })
})

describe('an unavailable store', () => {
  test('shows its products once it is back and asked again', async () => {
    const { billing } = await openOffer({ behaviour: 'unavailable' })
    expect(screen.getByText('Store unavailable')).toBeOnTheScreen()
    billing.setBehaviour('success')
    await press('Try again')
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeOnTheScreen()
  })

  test('is what airplane mode shows', async () => {
    await openOffer({ isOnline: false })
    expect(screen.getByText('Store unavailable')).toBeOnTheScreen()
  })

  test('takes the price of a chosen product off the button', async () => {
    const services = await openOffer()
    await press(/^Lifetime/, 'radio')
    await setOnline(services, false)
    expect(screen.queryByText(/€/)).toBeNull()
  })

  test('is all that the release’s Billing reports', async () => {
    const services = await renderApp({ casters: [], billing: releaseBilling })
    await press('Draw')
    expect(screen.queryByRole('radio')).toBeNull()
    await press('Restore purchases')
    expect(screen.getByText('Store unavailable')).toBeOnTheScreen()
    expect(await isStoredAsPro(services)).toBe(false)
  })
})
