import SwipeToDelete from '../../components/controls/SwipeToDelete'
import PlaceRow from '../../components/places/PlaceRow'
import { useEntitlement } from '../../state/useEntitlement'
import { useFormat } from '../../state/useFormat'
import { useSheet } from '../../state/useSheet'
import { useShowOnMap } from '../map/useShowOnMap'
import PlaceHours from './PlaceHours'

/** One place of the list. `olderCount` is how many places were saved before it. */
export default function PlaceItem({ place, olderCount, onDelete }) {
  const showOnMap = useShowOnMap()
  const { allows } = useEntitlement()
  const { openSheet } = useSheet()
  const format = useFormat()

  return (
    <SwipeToDelete itemId={place.id} onDelete={() => onDelete(place)}>
      {(isSwiping) => (
        <PlaceRow
          name={place.name}
          whereabouts={place.address ?? format.coordinates(place)}
          isReadOnly={!allows('morePlaces', { placeCount: olderCount })}
          onOpen={() => !isSwiping && showOnMap(place)}
          onEdit={() => openSheet('renamePlace', { place, olderCount })}
          onDelete={() => onDelete(place)}
        >
          <PlaceHours place={place} />
        </PlaceRow>
      )}
    </SwipeToDelete>
  )
}
