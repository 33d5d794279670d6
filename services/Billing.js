async function reportNoStore() {
  throw new Error('No store is connected')
}

/**
 * App Store and Google Play billing. No store is connected yet, so the release sells nothing and
 * never grants Pro: docs/publishing.md lists this file as the piece to connect.
 *
 * What the user owns is `{kind: 'none'|'subscription'|'lifetime', expiresAt: ISO|null}`.
 * Every method rejects when the store can't be reached, which the app never takes for a verdict.
 */
export const billing = {
  /** Gives `[{id, kind, period: 'month'|'year'|null, price}]`, the price worded by the store. */
  getProducts: reportNoStore,
  /**
   * Takes a product's id. Gives what the user then owns, with an `outcome` of 'success', 'cancel',
   * 'pending' or 'error'.
   */
  purchase: reportNoStore,
  /** Gives what the user owns after syncing with their store account, which may ask to sign in. */
  restore: reportNoStore,
  /** Gives what the user owns, without asking them anything. */
  currentEntitlement: reportNoStore,
}
