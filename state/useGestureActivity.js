import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react'

const ActiveGesturesContext = createContext(null)

export function GestureActivityProvider({ children }) {
  const [activeIds] = useState(() => new Set())
  return <ActiveGesturesContext value={activeIds}>{children}</ActiveGesturesContext>
}

/**
 * Lets long jobs pause during a gesture. A gesture calls `begin()` and `end()`, and a job asks
 * `isActive()`. None of them causes a render.
 */
export function useGestureActivity() {
  const activeIds = useContext(ActiveGesturesContext)
  const id = useId()
  const activity = useMemo(
    () => ({
      begin() {
        activeIds.add(id)
      },
      end() {
        activeIds.delete(id)
      },
      isActive: () => activeIds.size > 0,
    }),
    [activeIds, id]
  )
  // A control that unmounts under the finger never gets to end its gesture.
  useEffect(() => activity.end, [activity])
  return activity
}
