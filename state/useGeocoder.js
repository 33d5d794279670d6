// Every call to the Geocoder, cached by react-query. Whichever Geocoder is handed in, one that
// takes over 5 s counts as refusing, and search and addresses are not asked for while offline.

import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query'
import pTimeout from 'p-timeout'
import { useTranslation } from 'react-i18next'
import { closenessOf } from '../utils/search/Addresses'
import { useIsOnline } from './useIsOnline'
import { useServices } from './useServices'

const ANSWER_LIMIT_MS = 5000

/** react-query's options for each kind of question. */
function useQuestions() {
  const { geocoder } = useServices()
  const { t, i18n } = useTranslation('places')
  const isOnline = useIsOnline()
  const language = i18n.resolvedLanguage

  const question = (key, ask) => ({
    // Reconnecting changes the key, so what failed before is asked again.
    queryKey: ['geocoder', ...key, isOnline],
    queryFn: () => pTimeout(ask(), { milliseconds: ANSWER_LIMIT_MS }),
  })
  const onlineQuestion = (key, ask) =>
    question([...key, language], isOnline ? ask : () => Promise.reject(new Error('Offline')))

  async function findAddress({ lat, lon }) {
    const nearest = await geocoder.reverse(lat, lon, { language })
    return t(`closeness.${closenessOf(nearest)}`, { name: nearest.name })
  }

  return {
    zone: ({ lat, lon }) => question(['zone', lat, lon], () => geocoder.zoneAt(lat, lon)),
    address: (point) => onlineQuestion(['address', point.lat, point.lon], () => findAddress(point)),
    search: (text, near) =>
      onlineQuestion(['search', text, near], () => geocoder.search(text, { near, language })),
  }
}

/** `{timeZone, isPending}` for a point, offline too. The zone is null when none is known. */
export function useZoneAt(point) {
  const { data, isPending } = useQuery({
    ...useQuestions().zone(point ?? {}),
    enabled: Boolean(point),
  })
  return { timeZone: data ?? null, isPending }
}

/** `{address, isOffline}` for a point. The address is null until it is known. */
export function useAddressAt(point) {
  const { data, isError } = useQuery(useQuestions().address(point))
  return { address: data ?? null, isOffline: isError }
}

/**
 * `{suggestions, isSearching, isOffline}` for text. Answers are filed under their text, so a late
 * one never replaces a newer one. The last suggestions stay until the next arrive.
 */
export function useSuggestions(text, { lat, lon }) {
  const { data, isFetching, isError } = useQuery({
    ...useQuestions().search(text, { lat, lon }),
    enabled: text !== '',
    placeholderData: text === '' ? undefined : keepPreviousData,
    // A cached answer would briefly show the streets of an area that has since been deleted.
    gcTime: 0,
  })
  return { suggestions: data ?? [], isSearching: isFetching, isOffline: isError }
}

/** `(point) → Promise<{address, timeZone}>`, each null if it can't be had now. */
export function useDescribePoint() {
  const queryClient = useQueryClient()
  const questions = useQuestions()
  const answerTo = (question) => queryClient.fetchQuery(question).catch(() => null)

  return async function describePoint(point) {
    const asked = [questions.address(point), questions.zone(point)]
    const [address, timeZone] = await Promise.all(asked.map(answerTo))
    return { address, timeZone }
  }
}
