// Tells a tap from a double tap. Gesture-handler's own double tap swallows a quick second tap
// somewhere else, and that is just how the corners of a drawing are placed.

const DOUBLE_TAP_MS = 280
const SAME_SPOT_PT = 32

/** Each tap ends in `onTap(position)`, or is one of the two that end in `onDoubleTap(position)`. */
export function createTapSorter({ onTap, onDoubleTap }) {
  let waiting = null
  let timer = null

  function drop() {
    clearTimeout(timer)
    waiting = null
  }

  function deliver() {
    const position = waiting
    drop()
    if (position) onTap(position)
  }

  function isWaitingAt({ x, y }) {
    return waiting !== null && Math.hypot(x - waiting.x, y - waiting.y) <= SAME_SPOT_PT
  }

  function add(position) {
    if (isWaitingAt(position)) {
      drop()
      onDoubleTap(position)
      return
    }
    deliver()
    waiting = position
    timer = setTimeout(deliver, DOUBLE_TAP_MS)
  }

  return { add, isWaitingAt, deliver, drop }
}
