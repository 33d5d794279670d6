// What the phone itself does to an app.

import { act } from '@testing-library/react-native'
import { AppState, BackHandler } from 'react-native'

const appStateListeners = new Set()
const backListeners = new Set()

const collectInto = (listeners) => (eventName, listener) => {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

/** Takes the place of the native side of AppState and BackHandler. */
export function listenLikeAPhone() {
  jest.spyOn(AppState, 'addEventListener').mockImplementation(collectInto(appStateListeners))
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(collectInto(backListeners))
}

/** Moves the app to the 'background', or makes it 'active' again. */
export function setAppState(appState) {
  return act(async () => [...appStateListeners].forEach((listener) => listener(appState)))
}

/** Presses Android's Back button: the newest listener is asked first, until one takes it. */
export function pressSystemBack() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()))
}
