import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** The app's edges, as its entry handed them in. docs/architecture.md lists them. */
export const useServices = () => useContext(ServicesContext)
