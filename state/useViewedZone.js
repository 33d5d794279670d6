import { useState } from 'react'
import { approximateZoneAt, isKnownZone } from '../utils/time/Zones'
import { useZoneAt } from './useGeocoder'
import { useViewState } from './useViewState'

/** The time zone at a point, or one from its longitude where the Geocoder gives none. */
export function useViewedZone(point) {
  const { initial } = useViewState()
  const lookup = useZoneAt(point)

  // The last answer stands while the next is on its way, so that a pan doesn't flicker the clock.
  const [answer, setAnswer] = useState(initial.timeZone ?? null)
  if (!lookup.isPending && lookup.timeZone !== answer) setAnswer(lookup.timeZone)

  if (isKnownZone(answer)) return { timeZone: answer, isZoneApproximate: false }
  return { timeZone: approximateZoneAt(point.lon), isZoneApproximate: true }
}
