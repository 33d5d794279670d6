import { isProAt, NO_ENTITLEMENT, proEndOf, standingAt, verdictFrom } from './Entitlement'

const VERIFIED = Date.parse('2027-03-01T12:00Z')
const A_WEEK_LATER = Date.parse('2027-03-08T12:00Z')
const LIFETIME = verdictFrom({ kind: 'lifetime', expiresAt: null }, VERIFIED)

const subscriptionUntil = (expiresAt) => verdictFrom({ kind: 'subscription', expiresAt }, VERIFIED)

test('a fresh install is free', () => {
  expect(standingAt(NO_ENTITLEMENT, VERIFIED)).toBe('free')
})

test('a verdict records the answer, its time and whether it made the user Pro', () => {
  expect(LIFETIME).toEqual({
    isPro: true,
    kind: 'lifetime',
    expiresAt: null,
    lastVerifiedAt: '2027-03-01T12:00:00.000Z',
  })
})

test('a subscription is Pro until the instant it expires', () => {
  const subscription = subscriptionUntil('2027-03-03T00:00Z')
  const expiry = Date.parse('2027-03-03T00:00Z')
  expect(standingAt(subscription, expiry - 1)).toBe('subscription')
  expect(standingAt(subscription, expiry)).toBe('expired')
})

test('a subscription with no expiry is not Pro', () => {
  expect(isProAt(subscriptionUntil(null), VERIFIED)).toBe(false)
})

test('a verdict is trusted for exactly 7 days', () => {
  expect(standingAt(LIFETIME, A_WEEK_LATER - 1)).toBe('lifetime')
  expect(standingAt(LIFETIME, A_WEEK_LATER)).toBe('unverified')
})

test('setting the clock back a year does not stretch the trust', () => {
  expect(standingAt(LIFETIME, Date.parse('2026-03-01T12:00Z'))).toBe('unverified')
})

test('a stored isPro grants nothing by itself', () => {
  expect(isProAt({ ...NO_ENTITLEMENT, isPro: true }, VERIFIED)).toBe(false)
})

test.each([
  ['a lifetime purchase', LIFETIME, A_WEEK_LATER],
  ['a long subscription', subscriptionUntil('2028-03-01T12:00Z'), A_WEEK_LATER],
  ['a short subscription', subscriptionUntil('2027-03-02T00:00Z'), Date.parse('2027-03-02T00:00Z')],
])('Pro by %s ends with the trust or the expiry, whichever is first', (name, entitlement, end) => {
  expect(proEndOf(entitlement)).toBe(end)
})
