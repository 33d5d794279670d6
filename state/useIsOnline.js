import { createContext, useContext, useEffect, useState } from 'react'
import { useServices } from './useServices'

const OnlineContext = createContext(true)

/** Holds the app back for the network's first answer, so that nothing starts on a guess. */
export function NetworkProvider({ children }) {
  const { network } = useServices()
  const [isOnline, setIsOnline] = useState(null)
  useEffect(() => network.watch(setIsOnline), [network])
  return isOnline !== null && <OnlineContext value={isOnline}>{children}</OnlineContext>
}

export const useIsOnline = () => useContext(OnlineContext)
