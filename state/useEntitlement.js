import pTimeout from 'p-timeout'
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react'
import {
  isProAt,
  NO_ENTITLEMENT,
  proEndOf,
  standingAt,
  verdictFrom,
} from '../utils/plan/Entitlement'
import { planAllows } from '../utils/plan/Plan'
import { useIsOnline } from './useIsOnline'
import { useServices } from './useServices'
import { useStore, useStoredUpdate, useStoredValue } from './useStored'

// How long Pro waits for the store before it ends, so that a renewal interrupts nothing.
const RENEWAL_WAIT_MS = 5000

const EntitlementContext = createContext(null)

/** Keeps the stored entitlement in step with the app store and the clock. */
function useVerification() {
  const { billing, clock } = useServices()
  const isOnline = useIsOnline()
  const records = useStore()
  const stored = useStoredValue('entitlement')
  const [now, setNow] = useState(clock.now)
  const verdictCount = useRef(0)

  const entitlement = { ...NO_ENTITLEMENT, ...stored }
  const isPro = isProAt(entitlement, now)
  const proEnd = proEndOf(entitlement)

  function acceptVerdict(owned) {
    const verdict = verdictFrom(owned, clock.now())
    verdictCount.current += 1
    setNow(clock.now())
    // A failed write needs no notice: the app store still has the purchase.
    records.update('entitlement', (current) => ({ ...NO_ENTITLEMENT, ...current, ...verdict }))
    return verdict
  }

  async function askStore() {
    const countWhenAsked = verdictCount.current
    const owned = await billing.currentEntitlement().catch(() => null)
    // An unreachable store is no verdict, and a slow answer must not undo a purchase made since.
    if (owned && verdictCount.current === countWhenAsked) acceptVerdict(owned)
  }

  const verify = useEffectEvent(() => {
    const answer = isOnline ? askStore() : Promise.resolve()
    const wait = pTimeout(answer, { milliseconds: RENEWAL_WAIT_MS, message: false })
    wait.then(() => setNow(clock.now()))
  })

  // On launch and on reconnecting.
  useEffect(() => verify(), [isOnline])
  // On each return to the foreground, which is when the clock reports a jump.
  useEffect(() => clock.subscribe(() => verify()), [clock])
  // When Pro is due to end while the app is open.
  useEffect(() => {
    if (!isPro) return
    const timer = setTimeout(() => verify(), proEnd - now)
    return () => clearTimeout(timer)
  }, [isPro, proEnd, now])

  return { ...entitlement, isPro, standing: standingAt(entitlement, now), acceptVerdict }
}

export function EntitlementProvider({ children }) {
  const { isPro, standing, expiresAt, hoursPreviewUsed, acceptVerdict } = useVerification()
  const update = useStoredUpdate('entitlement')

  const allows = useCallback(
    (feature, usage) => planAllows({ isPro, hoursPreviewUsed }, feature, usage),
    [isPro, hoursPreviewUsed]
  )
  const spendHoursPreview = useCallback(() => {
    if (!isPro) update((current) => ({ ...NO_ENTITLEMENT, ...current, hoursPreviewUsed: true }))
  }, [isPro, update])

  const hasHoursPreview = !isPro && !hoursPreviewUsed
  const value = {
    isPro,
    standing,
    expiresAt,
    allows,
    hasHoursPreview,
    spendHoursPreview,
    acceptVerdict,
  }
  return <EntitlementContext value={value}>{children}</EntitlementContext>
}

/**
 * The user's plan: `isPro`, `standing`, `expiresAt` and `allows(feature, usage)`, whose standings
 * and features are in utils/plan. A free user `hasHoursPreview` until `spendHoursPreview()`.
 * `acceptVerdict(owned)` takes the app store's answer to a purchase or a restore.
 */
export const useEntitlement = () => useContext(EntitlementContext)
