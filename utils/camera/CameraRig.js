// The camera while it moves, outside React. It runs on the JS thread because that is the only place
// from which the map can be moved, and the map and its overlays must get each camera together.

/**
 * A view is `{camera, viewport}`.
 * @param options.onSettle gets the view once it rests. A motion with a destination reports that at
 *   its start, so that the place can load while the camera is on its way.
 * @param options.onBusyChange gets true when a finger or a motion takes over, and false after
 */
export function createCameraRig(firstView, { onSettle, onBusyChange }) {
  const listeners = new Set()
  let view = firstView
  let settled = view
  let motion = null
  let holdCount = 0
  let frameId = null

  const isGliding = () => motion !== null && !motion.destination

  function getGoal() {
    return motion?.destination ? { ...view, camera: motion.destination } : view
  }

  function report() {
    onBusyChange(holdCount > 0 || motion !== null)
    if (holdCount > 0 || isGliding()) return
    const goal = getGoal()
    if (goal.camera === settled.camera && goal.viewport === settled.viewport) return
    settled = goal
    onSettle(settled)
  }

  function advanceMotion(frameTimeMs) {
    motion.startMs ??= frameTimeMs
    const progress = (frameTimeMs - motion.startMs) / motion.durationMs
    if (progress < 1) {
      change({ camera: motion.cameraAt(progress) })
      return
    }
    view = { ...view, camera: motion.destination ?? motion.cameraAt(1) }
    motion = null
    report()
  }

  function showFrame(frameTimeMs) {
    frameId = null
    if (motion) advanceMotion(frameTimeMs)
    listeners.forEach((listener) => listener(view))
  }

  function change(fields) {
    view = { ...view, ...fields }
    frameId ??= requestAnimationFrame(showFrame)
    report()
  }

  return {
    getView: () => view,
    /** The view that the camera is on its way to, or else the one that it has. */
    getGoal,
    isMovingByItself: () => motion !== null,

    /** Calls `listener(view)` once a frame while the view changes. Returns how to stop. */
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    setViewport: (viewport) => change({ viewport }),
    moveTo(camera) {
      motion = null
      change({ camera })
    },
    play(nextMotion) {
      motion = { ...nextMotion, startMs: null }
      change({})
    },

    stopGlide() {
      if (isGliding()) motion = null
      report()
    },

    /** A gesture ends any motion, and the camera doesn't settle until each has called `release`. */
    hold() {
      motion = null
      holdCount += 1
      report()
    },
    release() {
      holdCount -= 1
      report()
    },

    stop() {
      cancelAnimationFrame(frameId)
      frameId = null
      motion = null
    },
  }
}
