import { cameraFromViewState } from './Views'

const STORED_CENTER = { centerLat: 48.86, centerLon: 2.35 }

test('half a stored centre gives the world view', () => {
  expect(cameraFromViewState({ centerLat: 48.86, zoom: 17 }).zoom).toBe(3)
})

test('a stored 3D view with no tilt is tilted all the same', () => {
  expect(cameraFromViewState({ ...STORED_CENTER, mode: '3d' }).tiltDeg).toBeGreaterThan(30)
})

test('a stored 2D view is flat whatever its tilt says', () => {
  expect(cameraFromViewState({ ...STORED_CENTER, mode: '2d', tilt: 40 }).tiltDeg).toBe(0)
})

test('a stored zoom past the limit is brought within it', () => {
  expect(cameraFromViewState({ ...STORED_CENTER, zoom: 400 }).zoom).toBe(20)
})
