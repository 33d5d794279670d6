// Skia has no depth buffer, so triangles must be drawn far to near. A frame has no time to sort
// thousands of them: they are dealt into thin slices of the view, each slice a linked list.

const SLICE_COUNT = 2048
const END = -1

/**
 * @param sight from `sightOf`
 * @param capacity the most triangles that will be added
 */
export function createDepthSorter({ eye, gaze, deepestM }, capacity) {
  const slicesPerM = SLICE_COUNT / deepestM
  const perX = gaze.x * slicesPerM
  const perY = gaze.y * slicesPerM
  const perUp = gaze.up * slicesPerM
  // A whole number, or a pan would change which triangles share a slice and make them flicker.
  const atOrigin = Math.round(eye.heightM * slicesPerM - eye.x * perX - eye.y * perY)

  const firstInSlice = new Int32Array(SLICE_COUNT).fill(END)
  // Four numbers to a triangle: its three vertices, and where the next of its slice starts.
  const triangles = new Int32Array(capacity * 4)
  let used = 0

  /** The slice that holds a point in space. */
  function sliceAt(x, y, upM) {
    const slice = Math.floor(atOrigin + x * perX + y * perY + upM * perUp)
    if (slice < 0) return 0
    return slice < SLICE_COUNT ? slice : SLICE_COUNT - 1
  }

  function add(slice, a, b, c) {
    triangles[used] = a
    triangles[used + 1] = b
    triangles[used + 2] = c
    triangles[used + 3] = firstInSlice[slice]
    firstInSlice[slice] = used
    used += 4
  }

  /** Every triangle's three vertices. */
  function listFarToNear() {
    const indices = new Array((used / 4) * 3)
    let count = 0
    for (let slice = SLICE_COUNT - 1; slice >= 0; slice--) {
      for (let at = firstInSlice[slice]; at !== END; at = triangles[at + 3]) {
        indices[count++] = triangles[at]
        indices[count++] = triangles[at + 1]
        indices[count++] = triangles[at + 2]
      }
    }
    return indices
  }

  return { sliceAt, add, listFarToNear }
}
