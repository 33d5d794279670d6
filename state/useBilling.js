import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import pTimeout from 'p-timeout'
import { useEntitlement } from './useEntitlement'
import { useIsOnline } from './useIsOnline'
import { useServices } from './useServices'

const PRODUCTS_LIMIT_MS = 15000
const TRANSACTION = { mutationKey: ['billing'] }

/** What the store sells: `{products, status: 'loading'|'ready'|'unavailable', retry}`. */
export function useProducts() {
  const { billing } = useServices()
  const isOnline = useIsOnline()
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['products', isOnline],
    queryFn: () =>
      isOnline ? pTimeout(billing.getProducts(), { milliseconds: PRODUCTS_LIMIT_MS }) : [],
    // Prices can change, so they are fetched each time that they are shown.
    gcTime: 0,
  })

  if (data?.length > 0) return { status: 'ready', products: data }
  return { status: isFetching ? 'loading' : 'unavailable', products: [], retry: () => refetch() }
}

/**
 * `{buy(productId), restore(), isWaiting, result, clearResult()}`. `result` is how the last one
 * ended: 'success', 'cancel', 'pending', 'error', 'restored', 'nothingToRestore' or 'unavailable'.
 * Neither has a time limit, because the user may be typing a password.
 */
export function usePurchase() {
  const { billing } = useServices()
  const isOnline = useIsOnline()
  const { acceptVerdict } = useEntitlement()
  const queryClient = useQueryClient()
  const isWaiting = useIsMutating(TRANSACTION) > 0
  const { data, mutate, reset } = useMutation({
    ...TRANSACTION,
    mutationFn: (transact) => (isOnline ? transact().catch(() => 'unavailable') : 'unavailable'),
  })

  /** Asks react-query directly, because a second tap can come before `isWaiting` has changed. */
  function startOnce(transact) {
    if (queryClient.isMutating(TRANSACTION) === 0) mutate(transact)
  }

  async function buy(productId) {
    const { outcome, ...owned } = await billing.purchase(productId)
    if (outcome !== 'success') return outcome
    return acceptVerdict(owned).isPro ? 'success' : 'error'
  }

  async function restore() {
    const owned = await billing.restore()
    return acceptVerdict(owned).isPro ? 'restored' : 'nothingToRestore'
  }

  return {
    buy: (productId) => startOnce(() => buy(productId)),
    restore: () => startOnce(restore),
    isWaiting,
    result: data,
    clearResult: reset,
  }
}
