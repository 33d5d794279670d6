import { createContext, useCallback, useContext, useMemo, useRef, useState } from 'react'
import { Keyboard } from 'react-native'

const StackContext = createContext([])
const ActionsContext = createContext(null)

/** Tells the parts of a sheet which one they are in: `{id, isClosing, isInFront}`. */
export const OwnSheetContext = createContext(null)

/** Sheets stack, and those underneath stay mounted, so that what was typed in them survives. */
export function SheetProvider({ children }) {
  const [stack, setStack] = useState([])
  const lastId = useRef(0)

  const actions = useMemo(() => {
    function open(name, props = {}) {
      Keyboard.dismiss()
      lastId.current += 1
      const opened = { id: lastId.current, name, props, isClosing: false }
      const isSameKind = (sheet) => sheet.name === name && !sheet.isClosing
      setStack((sheets) => (sheets.some(isSameKind) ? sheets : [...sheets, opened]))
    }
    function close(id) {
      Keyboard.dismiss()
      setStack((sheets) =>
        sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet))
      )
    }
    function remove(id) {
      setStack((sheets) => sheets.filter((sheet) => sheet.id !== id))
    }
    return { open, close, remove }
  }, [])

  return (
    <ActionsContext value={actions}>
      <StackContext value={stack}>{children}</StackContext>
    </ActionsContext>
  )
}

/** The open sheets, lowest first: `{id, name, props, isClosing}`. */
export const useSheetStack = () => useContext(StackContext)

/**
 * `openSheet(name, props)` works anywhere, and a double tap opens one. Inside a sheet,
 * `closeSheet()` slides that sheet away and `removeSheet()` unmounts it.
 */
export function useSheet() {
  const { open, close, remove } = useContext(ActionsContext)
  const ownId = useContext(OwnSheetContext)?.id
  const closeSheet = useCallback(() => close(ownId), [close, ownId])
  const removeSheet = useCallback(() => remove(ownId), [remove, ownId])
  return { openSheet: open, closeSheet, removeSheet }
}
