import { useQueryClient } from '@tanstack/react-query'
import { createCasterCache } from '../utils/area/CasterCache'
import { runInSlices } from '../utils/jobs/Slices'
import { buildSceneInSteps } from '../utils/shadow/Scene'
import { sceneExtentAround } from '../utils/shadow/SceneExtent'
import { useGestureActivity } from './useGestureActivity'
import { useServices } from './useServices'

const SCENE_KEY = 'scene'

// Every caller shares one cache, so that no two of them write to storage at once.
const cachesByStorage = new WeakMap()

function cacheIn(storage) {
  if (!cachesByStorage.has(storage)) cachesByStorage.set(storage, createCasterCache(storage))
  return cachesByStorage.get(storage)
}

/**
 * `sceneQuery(point, viewRadiusM)` gives react-query's options for the mapped buildings and trees
 * that can shade the ground that near the point. When the source fails, they come from the cache.
 */
export function useSceneQuery() {
  const { casterSource, storage } = useServices()
  const { isActive } = useGestureActivity()

  async function loadCasters(bbox) {
    try {
      return { casters: await casterSource.load(bbox), isCached: false }
    } catch (error) {
      const casters = await cacheIn(storage).recall(bbox)
      if (!casters) throw error
      return { casters, isCached: true }
    }
  }

  async function loadScene({ origin, bbox }, signal) {
    const { casters, isCached } = await loadCasters(bbox)
    const scene = await runInSlices(buildSceneInSteps(casters, origin), { signal })
    // Caching takes about as long as building, so it comes second and nobody waits for it.
    if (!isCached) cacheIn(storage).remember(bbox, casters, { isPaused: isActive })
    return scene
  }

  return function sceneQuery(point, viewRadiusM) {
    const extent = sceneExtentAround(point, viewRadiusM)
    return {
      queryKey: [SCENE_KEY, extent],
      queryFn: ({ signal }) => loadScene(extent, signal),
      // Comparing thousands of footprints takes longer than loading them.
      structuralSharing: false,
      // A scene can take tens of megabytes, so it goes as soon as nothing shows it.
      gcTime: 0,
    }
  }
}

/** Gives a function that drops every loaded and cached caster, for when the areas change. */
export function useForgetCasters() {
  const { storage } = useServices()
  const queryClient = useQueryClient()
  return () => {
    cacheIn(storage).clear()
    queryClient.resetQueries({ queryKey: [SCENE_KEY] })
  }
}
