import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { parseHeight, toTypedHeight } from '../utils/units/TypedHeight'

/** A structure being changed: its outline with each earlier one, and its height and label form. */
export function useWorkingCopy(units) {
  const { i18n } = useTranslation()
  const [original, setOriginal] = useState(null)
  const [outlines, setOutlines] = useState([[]])
  const form = useForm({ defaultValues: { height: '', label: '' }, mode: 'onChange' })
  const typedHeight = useWatch({ control: form.control, name: 'height' })
  const { isDirty } = form.formState
  const canUndo = outlines.length > 1
  const heightTextOf = ({ heightM }) => toTypedHeight(heightM, units, i18n.language)
  // Feet are shown rounded, so reading an untouched field back would change the height.
  const isHeightUntouched = original && typedHeight === heightTextOf(original)

  function open(structure) {
    setOriginal(structure)
    setOutlines([structure?.vertices ?? []])
    const height = structure ? heightTextOf(structure) : ''
    form.reset({ height, label: structure?.label ?? '' })
  }

  return {
    id: original?.id ?? null,
    vertices: outlines.at(-1),
    heightM: isHeightUntouched
      ? original.heightM
      : (parseHeight(typedHeight, units).heightM ?? null),
    form,
    canUndo,
    hasChanges: canUndo || isDirty,
    open,
    reshape: (vertices) => setOutlines((earlier) => [...earlier, vertices]),
    undo: () => setOutlines((earlier) => (earlier.length > 1 ? earlier.slice(0, -1) : earlier)),
  }
}
