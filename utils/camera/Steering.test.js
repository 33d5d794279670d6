import { createTestRig } from '../../tests/support/cameraRig'
import { BERLIN } from '../../tests/support/cameras'
import { createSteering } from './Steering'

const MIDDLE = { x: 195, y: 333 }
const UPWARD = { velocityX: 0, velocityY: -900 }
const UP_100_PT = { ...MIDDLE, translationX: 0, translationY: -100, changeX: 0, changeY: -100 }

const pinchTo = (scale) => ({ scale, scaleChange: scale, focalX: 195, focalY: 333 })
const twistTo = (rotation) => ({ rotation, rotationChange: rotation, anchorX: 195, anchorY: 333 })

function dragUp(steering, fingers) {
  steering.startDrag()
  steering.drag({ ...UP_100_PT, ...fingers })
}

function movesOn(rig) {
  const { lat } = rig.getView().camera
  jest.runAllTimers()
  return rig.getView().camera.lat < lat
}

function setUp() {
  const { rig } = createTestRig()
  const onTap = jest.fn()
  function cameraAtRest() {
    jest.runAllTimers()
    return rig.getView().camera
  }
  return { steering: createSteering(rig, { onTap }), rig, onTap, cameraAtRest }
}

describe('two fingers', () => {
  test('that move up together tilt the map and do not pan it', () => {
    const { steering, cameraAtRest } = setUp()
    dragUp(steering, { numberOfPointers: 2 })
    expect(cameraAtRest()).toMatchObject({ ...BERLIN, tiltDeg: 30 })
  })

  test('that drift apart during a tilt do not zoom', () => {
    const { steering, cameraAtRest } = setUp()
    dragUp(steering, { numberOfPointers: 2 })
    steering.pinch(pinchTo(1.3))
    expect(cameraAtRest().zoom).toBe(17)
  })

  test('that drift up during a pinch do not tilt', () => {
    const { steering, cameraAtRest } = setUp()
    steering.pinch(pinchTo(2))
    dragUp(steering, { numberOfPointers: 2 })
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
    const { steering, rig } = setUp()
    dragUp(steering, { numberOfPointers: 1 })
    steering.endDrag(UPWARD, true)
    expect(movesOn(rig)).toBe(true)
  })

  test('stops gliding at a touch', () => {
    const { steering, rig } = setUp()
    dragUp(steering, { numberOfPointers: 1 })
    steering.endDrag(UPWARD, true)
    steering.touch(MIDDLE)
    expect(movesOn(rig)).toBe(false)
  })

  test('does not glide when the system cancels it', () => {
    const { steering, rig } = setUp()
    dragUp(steering, { numberOfPointers: 1 })
    steering.endDrag(UPWARD, false)
    expect(movesOn(rig)).toBe(false)
  })

  test('does not glide out of a pinch', () => {
    const { steering, rig } = setUp()
    dragUp(steering, { numberOfPointers: 1 })
    steering.pinch(pinchTo(2))
    steering.endDrag(UPWARD, true)
    expect(movesOn(rig)).toBe(false)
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
    dragUp(steering, { numberOfPointers: 1 })
    expect(cameraAtRest().zoom).toBeLessThan(16)
  })
})
