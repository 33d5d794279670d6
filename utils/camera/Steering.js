// Decides what fingers on the map mean. Two fingers always drag, pinch and twist a little at once,
// so each must go some way before it counts, and a tilt shuts out the others.

import { toDegrees } from '../geo/Angles'
import { glideFrom, zoomStepAt } from './Motions'
import { panBetween, tiltBy, turnAbout, zoomAbout } from './Moves'
import { createTapSorter } from './Taps'

const PINCH_SLOP_ZOOM_LEVELS = 0.08
const TWIST_SLOP_DEG = 12
const TILT_SLOP_PT = 14
const TILT_DEG_PER_PT = 0.3
const ZOOM_LEVELS_PER_PT = 0.0125
const GLIDE_MIN_SPEED_PT_PER_S = 250

/**
 * The handlers for gesture-handler's events, which move a camera rig.
 * `onTap` and `onLongPress` get a screen position.
 */
export function createSteering(rig, { onTap, onLongPress }) {
  const taps = createTapSorter({ onTap, onDoubleTap: (position) => zoomStep(1, position) })
  // A tap and then a drag zooms, so that the map can be used with one hand.
  let followsTap = false
  let dragKind = null
  let isZooming = false
  let isTurning = false
  // Fingers that leave a pinch one after the other look like a fling.
  let mayGlide = false

  /** Null while two fingers have not yet shown what they mean. */
  function kindOfDrag({ numberOfPointers, translationX, translationY }) {
    if (numberOfPointers === 1) return followsTap ? 'zoom' : 'pan'
    if (isZooming || isTurning) return 'pan'
    if (Math.hypot(translationX, translationY) < TILT_SLOP_PT) return null
    return Math.abs(translationY) > Math.abs(translationX) ? 'tilt' : 'pan'
  }

  function center() {
    const { widthPt, heightPt } = rig.getView().viewport
    return { x: widthPt / 2, y: heightPt / 2 }
  }

  function zoomStep(zoomLevels, position = center()) {
    rig.play(zoomStepAt(rig.getView(), position, zoomLevels))
  }

  function cameraAfterDrag({ x, y, changeX, changeY }) {
    const view = rig.getView()
    if (dragKind === 'tilt') return tiltBy(view, -changeY * TILT_DEG_PER_PT)
    if (dragKind === 'zoom') return zoomAbout(view, center(), changeY * ZOOM_LEVELS_PER_PT)
    return panBetween(view, { x: x - changeX, y: y - changeY }, { x, y })
  }

  return {
    zoomStep,
    tap: ({ x, y }) => taps.add({ x, y }),
    longPress: ({ x, y }) => onLongPress({ x, y }),

    touch(event) {
      followsTap = taps.isWaitingAt(event)
      rig.stopGlide()
    },
    startDrag() {
      // A waiting tap either starts this zoom, or must be delivered before the ground moves.
      if (followsTap) taps.drop()
      else taps.deliver()
      mayGlide = true
      rig.hold()
    },
    drag(event) {
      dragKind ??= kindOfDrag(event)
      if (dragKind) rig.moveTo(cameraAfterDrag(event))
    },
    endDrag({ velocityX, velocityY }, wasLifted) {
      const isFast = Math.hypot(velocityX, velocityY) >= GLIDE_MIN_SPEED_PT_PER_S
      if (dragKind === 'pan' && mayGlide && wasLifted && isFast) {
        rig.play(glideFrom(rig.getView(), { x: velocityX, y: velocityY }))
      }
      dragKind = null
      rig.release()
    },

    startPinch: rig.hold,
    pinch({ scale, scaleChange, focalX, focalY }) {
      isZooming ||= Math.abs(Math.log2(scale)) > PINCH_SLOP_ZOOM_LEVELS
      if (!isZooming || dragKind === 'tilt') return
      mayGlide = false
      rig.moveTo(zoomAbout(rig.getView(), { x: focalX, y: focalY }, Math.log2(scaleChange)))
    },
    endPinch() {
      isZooming = false
      rig.release()
    },

    startTwist: rig.hold,
    twist({ rotation, rotationChange, anchorX, anchorY }) {
      isTurning ||= Math.abs(toDegrees(rotation)) > TWIST_SLOP_DEG
      if (!isTurning || dragKind === 'tilt') return
      mayGlide = false
      rig.moveTo(turnAbout(rig.getView(), { x: anchorX, y: anchorY }, toDegrees(rotationChange)))
    },
    endTwist() {
      isTurning = false
      rig.release()
    },
  }
}
