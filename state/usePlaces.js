import { createContext, useContext, useEffect, useEffectEvent, useMemo } from 'react'
import { withChanges, withoutPlace, withPlace } from '../utils/places/PlaceList'
import { useDescribePoint } from './useGeocoder'
import { useIsOnline } from './useIsOnline'
import { useServices } from './useServices'
import { useStored } from './useStored'

// Each batch is saved in one write. A larger one would keep the app from answering touches.
const ADDRESSES_AT_A_TIME = 10

const PlacesContext = createContext(null)

/** Looks for missing addresses on launch, on reconnecting, and when a place is saved without. */
function useAddressRetry(places, update) {
  const isOnline = useIsOnline()
  const describePoint = useDescribePoint()
  const waiting = places.filter(({ address }) => address === null).slice(0, ADDRESSES_AT_A_TIME)

  const fillIn = useEffectEvent(async () => {
    const answers = await Promise.all(waiting.map(describePoint))
    const found = waiting
      .map(({ id, timeZone }, index) => ({
        id,
        address: answers[index].address,
        timeZone: timeZone ?? answers[index].timeZone,
      }))
      .filter(({ address }) => address !== null)
    if (found.length > 0) update((list) => withChanges(list, found))
  })

  // Saving one batch changes these ids, which starts the next batch.
  const waitingIds = waiting.map(({ id }) => id).join()
  useEffect(() => {
    if (isOnline && waitingIds) fillIn()
  }, [isOnline, waitingIds])
}

export function PlacesProvider({ children }) {
  const { clock } = useServices()
  const [places, update] = useStored('places')
  useAddressRetry(places, update)

  const value = useMemo(() => {
    const putBack = (place) => update((list) => withPlace(list, place))
    return {
      places,
      save: (fields) => putBack({ ...fields, createdAt: new Date(clock.now()).toISOString() }),
      rename: (id, name) => update((list) => withChanges(list, [{ id, name }])),
      keepFloor: (id, floor) => update((list) => withChanges(list, [{ id, floor }])),
      remove: (id) => update((list) => withoutPlace(list, id)),
      putBack,
    }
  }, [places, update, clock])
  return <PlacesContext value={value}>{children}</PlacesContext>
}

/**
 * The saved `places`, oldest first. `save(fields)`, `rename(id, name)`, `keepFloor(id, floor)`,
 * `remove(id)` and `putBack(place)` each resolve with whether the change was stored.
 */
export const usePlaces = () => useContext(PlacesContext)
