import { createContext, useContext, useMemo } from 'react'
import { withoutStructure, withSavedStructure, withStructure } from '../utils/draw/StructureList'
import { useEntitlement } from './useEntitlement'
import { useServices } from './useServices'
import { useStored } from './useStored'

const StructuresContext = createContext(null)

export function StructuresProvider({ children }) {
  const { clock, device } = useServices()
  const isAllowed = useEntitlement().allows('structures')
  const [structures, update] = useStored('structures')

  const value = useMemo(
    () => ({
      structures,
      activeStructures: structures.filter(({ isOff }) => isAllowed && !isOff),
      save: ({ id = device.newId(), ...fields }) =>
        update((list) => withSavedStructure(list, { id, ...fields }, clock.now())),
      setOff: (id, isOff) =>
        update((list) => list.map((listed) => (listed.id === id ? { ...listed, isOff } : listed))),
      remove: (id) => update((list) => withoutStructure(list, id)),
      putBack: (structure) => update((list) => withStructure(list, structure)),
    }),
    [structures, isAllowed, update, clock, device]
  )
  return <StructuresContext value={value}>{children}</StructuresContext>
}

/**
 * The user's `structures`, and the `activeStructures` that change shadows: none without Pro.
 * `save(fields)`, `setOff(id, isOff)`, `remove(id)` and `putBack(structure)` each resolve with
 * whether the change was stored.
 */
export const useStructures = () => useContext(StructuresContext)
