import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useForgetCasters } from './useSceneQuery'
import { useServices } from './useServices'

const NONE_YET = { areas: [], hasUnreadable: false }

/** `{areas, hasUnreadable}`: the covered areas, and whether an added one is missing from them. */
export function useAreas() {
  const { areas: library } = useServices()
  const { data = NONE_YET } = useQuery({
    queryKey: ['areas'],
    queryFn: async () => ({
      areas: await library.list(),
      hasUnreadable: await library.hasUnreadable(),
    }),
  })
  return data
}

/** The AreaLibrary's changes, each followed by a refresh of what it affects. */
export function useAreaActions() {
  const { areas: library } = useServices()
  const queryClient = useQueryClient()
  const forgetCasters = useForgetCasters()

  // The list, search results and addresses all come from the areas.
  function refresh() {
    forgetCasters()
    queryClient.invalidateQueries()
  }

  return {
    add: (content, options) => library.add(content, options).finally(refresh),
    rename: (areaId, name) => library.rename(areaId, name).finally(refresh),
    removeUnreadable: () => library.removeUnreadable().finally(refresh),
    remove: (areaId) => library.remove(areaId).finally(refresh),
  }
}
