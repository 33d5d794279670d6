import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { createContext, useContext, useMemo } from 'react'
import { runInSlices } from '../utils/jobs/Slices'
import { coverageAt } from '../utils/shadow/Coverage'
import { buildSceneInSteps } from '../utils/shadow/Scene'
import { sceneExtentAround } from '../utils/shadow/SceneExtent'
import { applyStructures } from '../utils/shadow/Structures'
import { useCamera } from './useCamera'
import { useCasters } from './useCasters'
import { useDrawing } from './useDrawing'
import { useStructures } from './useStructures'

const SceneContext = createContext(null)

function statusOf(casters, built) {
  if (casters.isError || built.isError) return 'failed'
  return built.isSuccess && !built.isPlaceholderData ? 'ready' : 'loading'
}

/** An extent's mapped casters. Until `status` is 'ready', `latest` is still the scene before. */
function useMappedScene({ origin, bbox }) {
  const casters = useCasters(bbox)
  const built = useQuery({
    queryKey: ['scene', origin, bbox, casters.dataUpdatedAt],
    queryFn: ({ signal }) => runInSlices(buildSceneInSteps(casters.data, origin), { signal }),
    enabled: casters.isSuccess,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    // A scene can take tens of megabytes, so it goes as soon as nothing shows it.
    gcTime: 0,
  })
  return { latest: built.data ?? null, status: statusOf(casters, built), retry: casters.refetch }
}

/** The structures that change shadows, with the one being drawn in place of its saved version. */
function useCastingStructures() {
  const { activeStructures } = useStructures()
  const { draft } = useDrawing()
  return useMemo(() => {
    if (!draft) return activeStructures
    return [...activeStructures.filter(({ id }) => id !== draft.id), draft]
  }, [activeStructures, draft])
}

/**
 * The casters that can shade a point, or the ground within `viewRadiusM` of it, with the user's
 * structures applied.
 * @returns `{scene, sceneToDraw, status, centerCoverage, retry}`. `status` is 'loading', 'ready' or
 *   'failed', and `scene` and `centerCoverage` are null until it is 'ready'. `sceneToDraw` keeps the
 *   last scene on the map meanwhile, and may be of another place: take no answer from it.
 */
export function useSceneAround({ lat, lon }, viewRadiusM = 0) {
  const { latest, status, retry } = useMappedScene(sceneExtentAround({ lat, lon }, viewRadiusM))
  const structures = useCastingStructures()
  const sceneToDraw = useMemo(
    () => latest && applyStructures(latest, structures),
    [latest, structures]
  )

  return useMemo(() => {
    const scene = status === 'ready' ? sceneToDraw : null
    const centerCoverage = scene && coverageAt(scene, { lat, lon })
    return { scene, sceneToDraw, status, centerCoverage, retry }
  }, [sceneToDraw, status, lat, lon, retry])
}

export function SceneProvider({ children }) {
  const { camera, isZoomedOut, viewRadiusM } = useCamera()
  // Zoomed out nothing is drawn, but the badge still answers for the centre.
  const value = useSceneAround(camera, isZoomedOut ? 0 : viewRadiusM)
  return <SceneContext value={value}>{children}</SceneContext>
}

/** `useSceneAround` for the view where the camera rests. */
export const useScene = () => useContext(SceneContext)
