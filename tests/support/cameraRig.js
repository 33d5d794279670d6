import { createCameraRig } from '../../utils/camera/CameraRig'
import { viewWith } from './cameras'

const FRAME_MS = 16

/** A rig at `viewWith(fields)` whose frames come from Jest's fake timers, since Node has none. */
export function createTestRig(fields) {
  jest.useFakeTimers()
  global.requestAnimationFrame = (onFrame) => setTimeout(() => onFrame(jest.now()), FRAME_MS)
  global.cancelAnimationFrame = clearTimeout
  const callbacks = { onSettle: jest.fn(), onBusyChange: jest.fn() }
  return { rig: createCameraRig(viewWith(fields), callbacks), ...callbacks }
}
