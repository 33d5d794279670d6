import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

/** Calls back as the app leaves the foreground, after which the system may end it unannounced. */
export function useOnLeave(onLeave) {
  const reportLeaving = useEffectEvent(onLeave)
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') reportLeaving()
    })
    return () => subscription.remove()
  }, [])
}
