import { useQuery } from '@tanstack/react-query'
import { useDebounce } from 'use-debounce'
import { runInSlices } from '../utils/jobs/Slices'
import { createTurns } from '../utils/jobs/Turns'
import { surfaceHoursInSteps } from '../utils/spot/SurfaceHours'
import { localPartsOf } from '../utils/time/LocalDay'
import { useSceneAround } from './useScene'
import { useStructures } from './useStructures'
import { useViewedDay } from './useViewedTime'

// A row that a scrolling list reuses sooner than this starts no work.
const REST_MS = 200

// The rows of one screen would otherwise all be traced in the same frame.
const inTurn = createTurns()

/** A saved place's `{hours, level}` on the viewed date, or null while unknown and if uncovered. */
export function usePlaceHours(place) {
  const { dayStart, timeZone } = useViewedDay()
  const { activeStructures } = useStructures()
  const [restingPlace] = useDebounce(place, REST_MS)
  const { scene } = useSceneAround(restingPlace)

  const date = localPartsOf(dayStart, timeZone)
  const structureVersions = activeStructures.map(({ id, updatedAt }) => id + updatedAt)
  const { data = null } = useQuery({
    queryKey: ['placeHours', place.lat, place.lon, place.timeZone, date, structureVersions],
    queryFn: ({ signal }) =>
      inTurn(() => runInSlices(surfaceHoursInSteps(scene, place, date), { signal })),
    enabled: scene !== null && restingPlace === place,
  })
  return data
}
