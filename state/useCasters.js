import { useQuery } from '@tanstack/react-query'
import { useServices } from './useServices'

/** The buildings and trees in a box, as react-query's result. A null box loads nothing. */
export function useCasters(bbox) {
  const { casterSource } = useServices()
  return useQuery({
    queryKey: ['casters', bbox],
    queryFn: () => casterSource.load(bbox),
    enabled: bbox !== null,
    networkMode: 'always',
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  })
}
