import { createContext, useCallback, useContext, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDebouncedCallback } from 'use-debounce'
import { showError } from './Notices'
import { useOnLeave } from './useOnLeave'
import { useStore } from './useStored'

// Scrubbing changes the view sixty times a second, so it is written once it has come to rest.
const REST_MS = 500

const ViewStateContext = createContext(null)

export function ViewStateProvider({ children }) {
  const { t } = useTranslation('storage')
  const store = useStore()
  const [initial] = useState(() => store.get('viewState'))
  const latest = useRef(initial)
  const hasWarned = useRef(false)

  const writeAtRest = useDebouncedCallback(async (viewState) => {
    const status = await store.update('viewState', () => viewState)
    // Once is enough: every pan would fail again.
    if (status !== 'writeFailed' || hasWarned.current) return
    hasWarned.current = true
    showError(t('notSaved.viewState'), t('reason.writeFailed'))
  }, REST_MS)
  useOnLeave(writeAtRest.flush)

  const remember = useCallback(
    (fields) => {
      latest.current = { ...latest.current, ...fields }
      writeAtRest(latest.current)
    },
    [writeAtRest]
  )

  const value = useMemo(() => ({ initial, remember }), [initial, remember])
  return <ViewStateContext value={value}>{children}</ViewStateContext>
}

/**
 * `initial` is the ViewState that this launch found, in which any field may be missing.
 * `remember(fields)` keeps fields for the next launch, and renders nothing.
 */
export const useViewState = () => useContext(ViewStateContext)
