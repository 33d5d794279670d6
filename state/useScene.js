import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { createContext, useContext, useMemo } from 'react'
import { coverageAt } from '../utils/shadow/Coverage'
import { applyStructures } from '../utils/shadow/Structures'
import { useCamera } from './useCamera'
import { useDrawing } from './useDrawing'
import { useSceneQuery } from './useSceneQuery'
import { useStructures } from './useStructures'

const SceneContext = createContext(null)

function statusOf({ isError, isSuccess, isPlaceholderData }) {
  if (isError) return 'failed'
  return isSuccess && !isPlaceholderData ? 'ready' : 'loading'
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

export function SceneProvider({ children }) {
  const { camera, isZoomedOut, viewRadiusM } = useCamera()
  const sceneQuery = useSceneQuery()
  const query = useQuery({
    // Zoomed out nothing is drawn, but the badge still answers for the centre.
    ...sceneQuery(camera, isZoomedOut ? 0 : viewRadiusM),
    placeholderData: keepPreviousData,
  })
  const { data: mapped = null, refetch: retry } = query
  const status = statusOf(query)

  const structures = useCastingStructures()
  const sceneToDraw = useMemo(
    () => mapped && applyStructures(mapped, structures),
    [mapped, structures]
  )

  const { lat, lon } = camera
  const value = useMemo(() => {
    const scene = status === 'ready' ? sceneToDraw : null
    const centerCoverage = scene && coverageAt(scene, { lat, lon })
    return { scene, sceneToDraw, status, centerCoverage, retry }
  }, [sceneToDraw, status, lat, lon, retry])
  return <SceneContext value={value}>{children}</SceneContext>
}

/**
 * The casters that can shade the view where the camera rests, with the user's structures applied.
 * @returns `{scene, sceneToDraw, status, centerCoverage, retry}`. `status` is 'loading', 'ready' or
 *   'failed', and `scene` and `centerCoverage` are null until it is 'ready'. `sceneToDraw` keeps the
 *   last scene on the map meanwhile, and may be of another place: take no answer from it.
 */
export const useScene = () => useContext(SceneContext)
