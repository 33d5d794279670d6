import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useDebounce } from 'use-debounce'
import { runInSlices } from '../utils/jobs/Slices'
import { createTurns } from '../utils/jobs/Turns'
import { applyStructures } from '../utils/shadow/Structures'
import { placeHoursInSteps } from '../utils/spot/PlaceHours'
import { localPartsOf } from '../utils/time/LocalDay'
import { useSceneQuery } from './useSceneQuery'
import { useAllowedFloor } from './useSpot'
import { useStructures } from './useStructures'
import { useViewedDay } from './useViewedTime'

// A row that a scrolling list reuses sooner than this starts no work.
const REST_MS = 200
// A scene stays this long, for the next rows in the same district.
const SCENE_KEPT_MS = 1000

// The rows of one screen would otherwise all have their scenes in memory at once.
const inTurn = createTurns()

/** A saved place's hours of sun on the viewed date, or null while unknown and if uncovered. */
export function usePlaceHours(place) {
  const { dayStart, timeZone } = useViewedDay()
  const { activeStructures } = useStructures()
  const [restingPlace] = useDebounce(place, REST_MS)
  const queryClient = useQueryClient()
  const sceneQuery = useSceneQuery()
  const floor = useAllowedFloor(place.floor)
  const date = localPartsOf(dayStart, timeZone)

  async function findHours(signal) {
    if (signal.aborted) return null
    const mapped = await queryClient.fetchQuery({ ...sceneQuery(place, 0), gcTime: SCENE_KEPT_MS })
    const scene = applyStructures(mapped, activeStructures)
    return runInSlices(placeHoursInSteps(scene, { ...place, floor }, date), { signal })
  }

  const structureVersions = activeStructures.map(({ id, updatedAt }) => id + updatedAt)
  const { data = null } = useQuery({
    queryKey: ['placeHours', place.lat, place.lon, place.timeZone, floor, date, structureVersions],
    queryFn: ({ signal }) => inTurn(() => findHours(signal)),
    enabled: restingPlace === place,
  })
  return data
}
