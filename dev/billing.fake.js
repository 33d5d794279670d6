// A store that takes no money. Like a real one, it remembers a purchase across launches.

import { DAY_MS } from '../utils/time/Minutes'

const PURCHASE_KEY = 'SHADEHOUR_DEV::PURCHASE'
const YEAR_MS = 365 * DAY_MS
const PRODUCTS = [
  { id: 'pro.yearly', kind: 'subscription', period: 'year', price: '€14.99' },
  { id: 'pro.lifetime', kind: 'lifetime', period: null, price: '€39.99' },
]

/** `owns` starts the account with a 'lifetime' purchase or a 'subscription' of one year. */
export function createFakeBilling({ clock, storage, owns }) {
  let behaviour = 'success'
  let owned = owns ? purchaseOf(owns) : null

  function purchaseOf(kind, remainingMs = YEAR_MS) {
    const expiresAt = new Date(clock.now() + remainingMs).toISOString()
    return { kind, expiresAt: kind === 'subscription' ? expiresAt : null }
  }

  function keep(purchase) {
    owned = purchase
    return storage.setItem(PURCHASE_KEY, JSON.stringify(purchase))
  }

  function reachStore() {
    if (behaviour === 'unavailable') throw new Error('The store is unavailable')
  }

  async function currentEntitlement() {
    reachStore()
    return owned ?? JSON.parse(await storage.getItem(PURCHASE_KEY)) ?? purchaseOf('none')
  }

  async function getProducts() {
    reachStore()
    return PRODUCTS
  }

  async function purchase(id) {
    const { kind } = PRODUCTS.find((product) => product.id === id)
    if (behaviour === 'success') await keep(purchaseOf(kind))
    return { outcome: behaviour, ...(await currentEntitlement()) }
  }

  return {
    getProducts,
    purchase,
    restore: currentEntitlement,
    currentEntitlement,

    getBehaviour: () => behaviour,
    /** How a purchase ends ('success', 'cancel', 'pending' or 'error'), or 'unavailable'. */
    setBehaviour(next) {
      behaviour = next
    },
    /** Changes the account behind the app's back: an approval, another phone, or 'none' to refund. */
    setOwned: (kind) => keep(purchaseOf(kind)),
    expireSubscription: () => keep(purchaseOf('subscription', 0)),
  }
}
