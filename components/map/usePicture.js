// Large drawings reach a Canvas as Skia pictures in a shared value: a new one renders nothing, and
// its memory is given back at once, not when a garbage collector gets round to it.

import { Skia } from '@shopify/react-native-skia'
import { useCallback, useLayoutEffect, useRef } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'

// Skia skips what lies outside a picture's bounds, and its default ones leave out x and y below 0.
const BOUNDS = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 }

function record(draw) {
  const recorder = Skia.PictureRecorder()
  draw(recorder.beginRecording(BOUNDS))
  const picture = recorder.finishRecordingAsPicture()
  recorder.dispose()
  return picture
}

const BLANK = record(() => {})

function dispose(picture) {
  picture.dispose()
}

/** Going by way of the UI thread makes sure that it has taken the next picture first. */
function handBack(picture) {
  'worklet'
  scheduleOnRN(dispose, picture)
}

/** A `picture` for Skia's Picture. `redraw(draw)` replaces it, and `redraw(null)` clears it. */
export function useRedrawablePicture() {
  const picture = useSharedValue(BLANK)
  const shown = useRef(BLANK)

  const redraw = useCallback(
    (draw) => {
      const next = draw ? record(draw) : BLANK
      if (next === shown.current) return
      picture.set(next)
      if (shown.current !== BLANK) scheduleOnUI(handBack, shown.current)
      shown.current = next
    },
    [picture]
  )
  useLayoutEffect(() => () => redraw(null), [redraw])

  return { picture, redraw }
}

/** What `draw(canvas)` draws, for Skia's Picture. It is recorded again when `draw` changes. */
export function usePicture(draw) {
  const { picture, redraw } = useRedrawablePicture()
  useLayoutEffect(() => redraw(draw), [redraw, draw])
  return picture
}
