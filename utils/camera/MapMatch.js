// The map has the last word: where it corrected our camera, or has another lens than we thought,
// the overlays follow the map.

import { turnBetweenDeg } from '../geo/Angles'
import { canMeasureLens, focalLengthPtFrom, lensProbeIn } from './Lens'
import { MAP_EDGE_LAT_DEG, offsetOf } from './Mercator'

// The map answers in single precision, so smaller differences than these are only its rounding.
const SAME_CENTER_PT = 1
const SAME_ZOOM = 0.002
const SAME_ANGLE_DEG = 0.1
const SAME_LENS_SHARE = 0.001

function isSameCamera(ours, shown) {
  const { eastPt, northPt } = offsetOf(ours, shown)
  // The map can't reach a pole, but the sun's figures are still wanted for the point asked for.
  const isBeyondMap = Math.abs(ours.lat) > MAP_EDGE_LAT_DEG
  return (
    (isBeyondMap || Math.hypot(eastPt, northPt) <= SAME_CENTER_PT) &&
    Math.abs(shown.zoom - ours.zoom) <= SAME_ZOOM &&
    Math.abs(shown.tiltDeg - ours.tiltDeg) <= SAME_ANGLE_DEG &&
    Math.abs(turnBetweenDeg(ours.headingDeg, shown.headingDeg)) <= SAME_ANGLE_DEG
  )
}

/** Brings a resting rig in line with a MapView's ref. An answer that comes too late is dropped. */
export async function matchMap(rig, map) {
  const view = rig.getView()
  const probe = lensProbeIn(view.viewport)
  const shown = await map.getCamera()
  const probed = canMeasureLens(view.camera) ? await map.pointAt(probe) : null
  if (!shown || rig.isMovingByItself() || rig.getView() !== view) return

  if (!isSameCamera(view.camera, shown)) {
    rig.moveTo(shown)
    return
  }
  const focalLengthPt = probed && focalLengthPtFrom(view, probe, probed)
  if (!focalLengthPt) return
  const isSameLens = Math.abs(focalLengthPt / view.viewport.focalLengthPt - 1) <= SAME_LENS_SHARE
  if (!isSameLens) rig.setViewport({ ...view.viewport, focalLengthPt })
}
