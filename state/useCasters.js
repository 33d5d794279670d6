import { useQuery, useQueryClient } from '@tanstack/react-query'
import { createCasterCache } from '../utils/area/CasterCache'
import { useGestureActivity } from './useGestureActivity'
import { useServices } from './useServices'

const CASTERS_KEY = 'casters'

// All who load casters share one cache, so that their writes take turns.
const cachesByStorage = new WeakMap()

function cacheIn(storage) {
  if (!cachesByStorage.has(storage)) cachesByStorage.set(storage, createCasterCache(storage))
  return cachesByStorage.get(storage)
}

/**
 * The buildings and trees in a box, as react-query's result. A null box loads nothing.
 * When the source fails, they come from the cache if it has them.
 */
export function useCasters(bbox) {
  const { casterSource, storage } = useServices()
  const { isActive } = useGestureActivity()

  async function load() {
    try {
      const casters = await casterSource.load(bbox)
      cacheIn(storage).remember(bbox, casters, { isPaused: isActive })
      return casters
    } catch (error) {
      const cached = await cacheIn(storage).recall(bbox)
      if (!cached) throw error
      return cached
    }
  }

  return useQuery({
    queryKey: [CASTERS_KEY, bbox],
    queryFn: load,
    enabled: bbox !== null,
    // Comparing thousands of footprints takes longer than loading them.
    structuralSharing: false,
    // The source keeps recent tiles in memory itself, within a bound.
    gcTime: 0,
  })
}

/** Gives a function that drops every loaded and cached caster, for when the areas change. */
export function useForgetCasters() {
  const { storage } = useServices()
  const queryClient = useQueryClient()
  return () => {
    cacheIn(storage).clear()
    queryClient.resetQueries({ queryKey: [CASTERS_KEY] })
  }
}
