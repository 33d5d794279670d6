import { useCallback, useEffect, useLayoutEffect, useMemo } from 'react'
import { createBlockPainter } from '../../components/map/BlockPainter'
import { paintRoofShadows, paintShadows } from '../../components/map/FlatPainting'
import { createFootprintPainter } from '../../components/map/FootprintPainter'
import { usePicture, useRedrawablePicture } from '../../components/map/usePicture'
import { useCamera, useCameraRig } from '../../state/useCamera'
import { useDrawnRegion } from '../../state/useLiveView'
import { sceneryIn } from '../../utils/blocks/Scenery'
import { roofShadeAt } from '../../utils/shadow/RoofShade'

function useShadows({ shadowStripAt }, sun, surface) {
  return usePicture(
    useCallback(
      (canvas) => paintShadows(canvas, shadowStripAt(sun), surface),
      [shadowStripAt, sun, surface]
    )
  )
}

function useFootprints({ groups, edgeWidthM }, surface) {
  const painter = useMemo(() => createFootprintPainter(edgeWidthM), [edgeWidthM])
  useEffect(() => painter.dispose, [painter])
  return usePicture(
    useCallback((canvas) => painter.paint(canvas, groups, surface), [painter, groups, surface])
  )
}

function useRoofShadows(scene, sun, surface) {
  const { camera, isZoomedOut } = useCamera()
  const { picture, redraw } = useRedrawablePicture()
  const shade = useMemo(
    () => (isZoomedOut ? null : roofShadeAt(scene, camera)),
    [isZoomedOut, scene, camera]
  )

  useLayoutEffect(() => {
    redraw(shade && ((canvas) => paintRoofShadows(canvas, shade, shade.stripAt(sun), surface)))
  }, [redraw, shade, sun, surface])

  return picture
}

/** The 3D blocks, redrawn for each tilted frame. Satellite has none: they would hide the photo. */
function useBlocks(scene, { sun, surface, hasCrosshair }) {
  const rig = useCameraRig()
  const { picture, redraw } = useRedrawablePicture()
  const painter = useMemo(() => createBlockPainter(scene), [scene])
  useEffect(() => painter.dispose, [painter])

  useLayoutEffect(() => {
    function show(view) {
      const isStanding = surface === 'map' && view.camera.tiltDeg > 0
      redraw(isStanding ? (canvas) => painter.paint(canvas, view, { sun, hasCrosshair }) : null)
    }
    show(rig.getView())
    return rig.subscribe(show)
  }, [rig, redraw, painter, sun, surface, hasCrosshair])

  return picture
}

/** A scene under a sun as four pictures. Each is a shared value that stays the same object. */
export function useOverlayPictures(scene, { sun, surface, hasCrosshair }) {
  const region = useDrawnRegion(scene.frame)
  const scenery = useMemo(() => sceneryIn(scene, region), [scene, region])
  return {
    shadows: useShadows(scenery, sun, surface),
    footprints: useFootprints(scenery, surface),
    roofShadows: useRoofShadows(scene, sun, surface),
    blocks: useBlocks(scene, { sun, surface, hasCrosshair }),
  }
}
