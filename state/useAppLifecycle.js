import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

function useOnAppState(onAppState) {
  const onChange = useEffectEvent(onAppState)
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => onChange(appState))
    return () => subscription.remove()
  }, [])
}

/** Calls back each time the app returns to the foreground. */
export function useOnForeground(onForeground) {
  useOnAppState((appState) => {
    if (appState === 'active') onForeground()
  })
}

/** Calls back as the app leaves the foreground, after which the system may end it unannounced. */
export function useOnLeave(onLeave) {
  useOnAppState((appState) => {
    if (appState !== 'active') onLeave()
  })
}
