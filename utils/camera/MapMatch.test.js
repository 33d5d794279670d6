import { createTestRig } from '../../tests/support/cameraRig'
import { VIEWPORT, viewWith } from '../../tests/support/cameras'
import { matchMap } from './MapMatch'
import { toGround } from './Projection'

/** A MapView's ref that shows this camera through this lens. */
function mapShowing(fields, focalLengthPt = VIEWPORT.focalLengthPt) {
  const { camera } = viewWith(fields)
  return {
    getCamera: async () => camera,
    pointAt: async (position) => toGround(camera, { ...VIEWPORT, focalLengthPt }, position),
  }
}

test('the lens is measured from a tilted map', async () => {
  const { rig } = createTestRig({ tiltDeg: 45, headingDeg: 200 })
  await matchMap(rig, mapShowing({ tiltDeg: 45, headingDeg: 200 }, 1400))
  expect(rig.getView().viewport.focalLengthPt).toBeCloseTo(1400, 1)
})

test('an answer that no real lens could give is ignored', async () => {
  const { rig } = createTestRig({ tiltDeg: 45 })
  await matchMap(rig, { ...mapShowing({ tiltDeg: 45 }), pointAt: mapShowing({}).pointAt })
  expect(rig.getView().viewport).toEqual(VIEWPORT)
})

test('a camera that the map corrected is adopted', async () => {
  const { rig } = createTestRig({ zoom: 2 })
  await matchMap(rig, mapShowing({ zoom: 3 }))
  expect(rig.getView().camera.zoom).toBe(3)
})

test('the map’s rounding does not move the camera', async () => {
  const { rig, onSettle } = createTestRig({ zoom: 16.3 })
  await matchMap(rig, mapShowing({ zoom: Math.fround(16.3), headingDeg: 359.999 }))
  expect(onSettle).not.toHaveBeenCalled()
})

test('an answer that comes after the camera has moved on is dropped', async () => {
  const { rig } = createTestRig()
  const matching = matchMap(rig, mapShowing({ zoom: 16 }))
  rig.moveTo(viewWith({ zoom: 19 }).camera)
  await matching
  expect(rig.getView().camera.zoom).toBe(19)
})

test('a map that cannot answer changes nothing', async () => {
  const { rig, onSettle } = createTestRig({ tiltDeg: 45 })
  await matchMap(rig, { getCamera: async () => null, pointAt: async () => null })
  expect(onSettle).not.toHaveBeenCalled()
})

test('the camera stays on a pole though the map stops short of it', async () => {
  const { rig } = createTestRig({ lat: -90 })
  await matchMap(rig, mapShowing({ lat: -85.04 }))
  expect(rig.getView().camera.lat).toBe(-90)
})
