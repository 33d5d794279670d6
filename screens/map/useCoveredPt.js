import { createContext, useContext } from 'react'

export const CoveredPtContext = createContext(0)

/** How much of the map's foot the report hides. Google's logo and our credit stay above it. */
export const useCoveredPt = () => useContext(CoveredPtContext)
