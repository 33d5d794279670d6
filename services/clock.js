import { AppState } from 'react-native'

export const clock = {
  now: () => Date.now(),

  /** Calls back when the time may have jumped: timers stand still in the background. */
  subscribe(onJump) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') onJump()
    })
    return () => subscription.remove()
  },
}
