import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react'
import { useTranslation } from 'react-i18next'
import { openStore } from '../utils/storage/Store'
import { showError } from './Notices'
import { useServices } from './useServices'

const StoreContext = createContext(null)

/** Holds the app back until storage has been read. */
export function StorageProvider({ children }) {
  const { storage, clock } = useServices()
  const [store, setStore] = useState(null)
  useEffect(() => {
    openStore(storage, clock.now()).then(setStore)
  }, [storage, clock])
  return store && <StoreContext value={store}>{children}</StoreContext>
}

export const useStore = () => useContext(StoreContext)

/** A record's value: a list, or an object that has only the fields stored so far. */
export function useStoredValue(name) {
  const store = useStore()
  return useSyncExternalStore(store.subscribe, () => store.get(name))
}

/** `update(current => next)` resolves with whether it was saved, and tells the user why not. */
export function useStoredUpdate(name) {
  const { t } = useTranslation('storage')
  const store = useStore()
  return useCallback(
    async (change) => {
      const status = await store.update(name, change)
      if (status !== 'ok') showError(t(`notSaved.${name}`), t(`reason.${status}`))
      return status === 'ok'
    },
    [store, name, t]
  )
}

/** `[value, update]` for a record. */
export function useStored(name) {
  return [useStoredValue(name), useStoredUpdate(name)]
}
