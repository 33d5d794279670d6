import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

// react-query's own defaults are for a server. Our answers come from the device: they need no
// network, don't go stale with time, and would only fail again if retried.
const DEFAULT_OPTIONS = {
  queries: { networkMode: 'always', staleTime: Infinity, retry: false },
  mutations: { networkMode: 'always' },
}

export function QueryProvider({ children }) {
  const [client] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }))
  useEffect(() => () => client.clear(), [client])
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>
}
