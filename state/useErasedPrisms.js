import { useMemo } from 'react'
import { findErasedPrisms } from '../utils/shadow/Structures'
import { useDrawing } from './useDrawing'
import { useScene } from './useScene'

/** What the drawing would erase, as `{prisms, origin}`, or null if it isn't an eraser. */
export function useErasedPrisms() {
  const { draft } = useDrawing()
  const { sceneToDraw: scene } = useScene()
  return useMemo(() => {
    if (draft?.heightM !== 0 || !scene) return null
    return { prisms: findErasedPrisms(scene, draft.vertices), origin: scene.origin }
  }, [draft, scene])
}
