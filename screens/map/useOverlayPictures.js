import { useEffect, useLayoutEffect, useMemo } from 'react'
import { createBlockPainter } from '../../components/map/BlockPainter'
import { useRedrawablePicture } from '../../components/map/usePicture'
import { useCameraRig } from '../../state/useCamera'

/** The scene's casters standing up, as a picture that is drawn afresh for each tilted frame. */
export function useStandingBlocks(scene, sun) {
  const rig = useCameraRig()
  const { picture, redraw } = useRedrawablePicture()
  const painter = useMemo(() => createBlockPainter(scene), [scene])
  useEffect(() => painter.dispose, [painter])

  useLayoutEffect(() => {
    let wasFlat = false
    function show(view) {
      const isFlat = view.camera.tiltDeg === 0
      if (isFlat && wasFlat) return
      wasFlat = isFlat
      redraw((canvas) => painter.paint(canvas, view, sun))
    }
    show(rig.getView())
    return rig.subscribe(show)
  }, [rig, redraw, painter, sun])

  return picture
}
