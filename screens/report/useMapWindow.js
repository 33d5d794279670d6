import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { LOW_SHEET_SHARE } from '../../components/sheets/SheetFrame'
import { useCamera, useCameraActions } from '../../state/useCamera'

const UNCOVERED_SHARE = 1 - LOW_SHEET_SHARE
const BADGE_ROW_PT = 52
// Closer than this, a building fills the window and its street is lost.
const MIN_SHOWN_RADIUS_M = 45
// Shows a good part of a thing, not only its nearest corner.
const ROOM_FACTOR = 1.6

/**
 * The strip of map between the badge and the open report.
 * @returns `{liftPt, belowPt, zoomToShow(distanceM)}`: how far the map must slide up for its centre
 *   to be in the middle of the strip, how much of it is below the strip until it does, and a way to
 *   fit in what lies at a distance from that centre.
 */
export function useMapWindow() {
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const { camera, viewport, metresPerPoint } = useCamera()
  const { flyTo } = useCameraActions()

  const radiusPt = ((frame.height - insets.top) * UNCOVERED_SHARE - BADGE_ROW_PT) / 2
  const middlePt = insets.top + BADGE_ROW_PT + radiusPt

  function zoomToShow(distanceM) {
    const radiusM = Math.max(MIN_SHOWN_RADIUS_M, distanceM * ROOM_FACTOR)
    flyTo({ ...camera, zoom: camera.zoom + Math.log2((radiusPt * metresPerPoint) / radiusM) })
  }

  return {
    liftPt: viewport.heightPt / 2 - middlePt,
    belowPt: viewport.heightPt - middlePt - radiusPt,
    zoomToShow,
  }
}
