// The stored Entitlement is the store's last verdict and when it was given. What it means
// depends on the time, so ask `standingAt` instead of reading its `isPro`.

import { DAY_MS } from '../time/Minutes'

export const OFFLINE_TRUST_DAYS = 7
const OFFLINE_TRUST_MS = OFFLINE_TRUST_DAYS * DAY_MS

/** A fresh install, which the store has never answered. */
export const NO_ENTITLEMENT = {
  isPro: false,
  kind: 'none',
  expiresAt: null,
  hoursPreviewUsed: false,
  lastVerifiedAt: new Date(0).toISOString(),
}

/**
 * Where the user stands: Pro by 'lifetime' or 'subscription', or else 'free', 'expired' (a
 * subscription has ended) or 'unverified' (the store has not answered for too long).
 */
export function standingAt({ kind, expiresAt, lastVerifiedAt }, now) {
  if (kind === 'none') return 'free'
  const isPaidFor = kind === 'lifetime' || Date.parse(expiresAt) > now
  if (!isPaidFor) return 'expired'
  // In either direction, so that setting the clock back doesn't stretch the trust for ever.
  const isTrusted = Math.abs(now - Date.parse(lastVerifiedAt)) < OFFLINE_TRUST_MS
  return isTrusted ? kind : 'unverified'
}

export function isProAt(entitlement, now) {
  return ['lifetime', 'subscription'].includes(standingAt(entitlement, now))
}

/** The instant at which Pro ends unless the store answers again. */
export function proEndOf({ kind, expiresAt, lastVerifiedAt }) {
  const trustEnd = Date.parse(lastVerifiedAt) + OFFLINE_TRUST_MS
  return kind === 'subscription' ? Math.min(trustEnd, Date.parse(expiresAt)) : trustEnd
}

/** The fields of an Entitlement that the store's answer `{kind, expiresAt}` settles. */
export function verdictFrom({ kind, expiresAt }, now) {
  const verdict = { kind, expiresAt, lastVerifiedAt: new Date(now).toISOString() }
  return { ...verdict, isPro: isProAt(verdict, now) }
}
