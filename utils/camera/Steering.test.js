import { createTestRig } from '../../tests/support/cameraRig'
import { BERLIN } from '../../tests/support/cameras'
import { createSteering } from './Steering'

const MIDDLE = { x: 195, y: 333 }
const STILL = { velocityX: 0, velocityY: 0 }
const UPWARD = { velocityX: 0, velocityY: -900 }
const UP_100_PT = { ...MIDDLE, changeX: 0, changeY: -100 }

const pinchTo = (scale) => ({ scale, scaleChange: scale, focalX: 195, focalY: 333 })
const twistTo = (rotation) => ({ rotation, rotationChange: rotation, anchorX: 195, anchorY: 333 })

function setUp() {
  const { rig } = createTestRig()
  const onTap = jest.fn()
  function cameraAtRest() {
    jest.runAllTimers()
    return rig.getView().camera
  }
  return { steering: createSteering(rig, { onTap }), onTap, cameraAtRest }
}

describe('two fingers', () => {
  test('that move up together tilt the map and do not pan it', () => {
    const { steering, cameraAtRest } = setUp()
    steering.startDrag({ numberOfPointers: 2, ...UPWARD })
    steering.drag(UP_100_PT)
    expect(cameraAtRest()).toMatchObject({ ...BERLIN, tiltDeg: 30 })
  })

  test('that drift apart during a tilt do not zoom', () => {
    const { steering, cameraAtRest } = setUp()
    steering.startDrag({ numberOfPointers: 2, ...UPWARD })
    steering.pinch(pinchTo(1.3))
    expect(cameraAtRest().zoom).toBe(17)
  })

  test('that drift up during a pinch do not tilt', () => {
    const { steering, cameraAtRest } = setUp()
    steering.pinch(pinchTo(2))
    steering.startDrag({ numberOfPointers: 2, ...UPWARD })
    steering.drag(UP_100_PT)
    expect(cameraAtRest()).toMatchObject({ zoom: 18, tiltDeg: 0 })
  })

  test('that twist only a little leave north up', () => {
    const { steering, cameraAtRest } = setUp()
    steering.twist(twistTo(0.1))
    expect(cameraAtRest().headingDeg).toBe(0)
  })

  test('that twist a quarter turn clockwise bring west to the top', () => {
    const { steering, cameraAtRest } = setUp()
    steering.twist(twistTo(Math.PI / 2))
    expect(cameraAtRest().headingDeg).toBe(270)
  })
})

describe('a fast drag', () => {
  test('glides on after the finger lifts', () => {
    const { steering, cameraAtRest } = setUp()
    steering.startDrag({ numberOfPointers: 1, ...UPWARD })
    steering.endDrag(UPWARD, true)
    expect(cameraAtRest().lat).toBeLessThan(BERLIN.lat)
  })

  test('stops gliding at a touch', () => {
    const { steering, cameraAtRest } = setUp()
    steering.startDrag({ numberOfPointers: 1, ...UPWARD })
    steering.endDrag(UPWARD, true)
    steering.touch(MIDDLE)
    expect(cameraAtRest().lat).toBe(BERLIN.lat)
  })

  test('does not glide when the system cancels it', () => {
    const { steering, cameraAtRest } = setUp()
    steering.startDrag({ numberOfPointers: 1, ...UPWARD })
    steering.endDrag(UPWARD, false)
    expect(cameraAtRest().lat).toBe(BERLIN.lat)
  })

  test('does not glide out of a pinch', () => {
    const { steering, cameraAtRest } = setUp()
    steering.startDrag({ numberOfPointers: 1, ...UPWARD })
    steering.pinch(pinchTo(2))
    steering.endDrag(UPWARD, true)
    expect(cameraAtRest().lat).toBeCloseTo(BERLIN.lat, 9)
  })
})

describe('taps', () => {
  test('a double tap zooms in one level and is no tap', () => {
    const { steering, onTap, cameraAtRest } = setUp()
    steering.tap(MIDDLE)
    steering.tap(MIDDLE)
    expect(cameraAtRest().zoom).toBe(18)
    expect(onTap).not.toHaveBeenCalled()
  })

  test('two quick taps at different spots are two taps, in order', () => {
    const { steering, onTap } = setUp()
    steering.tap(MIDDLE)
    steering.tap({ x: 100, y: 100 })
    jest.runAllTimers()
    expect(onTap.mock.calls).toEqual([[MIDDLE], [{ x: 100, y: 100 }]])
  })

  test('a tap and then a drag up zooms out with one finger', () => {
    const { steering, cameraAtRest } = setUp()
    steering.tap(MIDDLE)
    steering.touch(MIDDLE)
    steering.startDrag({ numberOfPointers: 1, ...STILL })
    steering.drag(UP_100_PT)
    expect(cameraAtRest().zoom).toBeLessThan(16)
  })
})
