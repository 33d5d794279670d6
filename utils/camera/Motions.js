// The ways in which the camera moves by itself. A motion is `{durationMs, cameraAt(progress)}`,
// with progress from 0 to 1. One that was asked to go somewhere also names its `destination`.

import { interpolateNumber, interpolateZoom } from 'd3-interpolate'
import { turnBetweenDeg } from '../geo/Angles'
import { clamp } from '../math/Clamp'
import { limitCamera } from './Limits'
import { offsetOf, pointAtOffset } from './Mercator'
import { slideBy, zoomAbout } from './Moves'

const SHORTEST_FLIGHT_MS = 450
const LONGEST_FLIGHT_MS = 1600
const ZOOM_STEP_MS = 280
const GLIDE_MS = 800
// An ease-out cubic starts at three times its mean speed.
const GLIDE_START_SPEED = 3

const easeOut = (progress) => 1 - (1 - progress) ** 3
const easeInOut = (progress) => progress * progress * (3 - 2 * progress)

/** Rises, crosses and comes down again, so that the way stays in sight. */
export function flightTo({ camera, viewport }, destination) {
  const { eastPt, northPt } = offsetOf(camera, destination)
  const endWidthPt = viewport.widthPt * 2 ** (camera.zoom - destination.zoom)
  const route = interpolateZoom([0, 0, viewport.widthPt], [eastPt, northPt, endWidthPt])
  const turnDeg = turnBetweenDeg(camera.headingDeg, destination.headingDeg)
  const tiltDegAt = interpolateNumber(camera.tiltDeg, destination.tiltDeg)

  function cameraAt(progress) {
    const eased = easeInOut(progress)
    const [x, y, widthPt] = route(eased)
    return limitCamera({
      ...pointAtOffset(camera, { eastPt: x, northPt: y }),
      zoom: camera.zoom + Math.log2(viewport.widthPt / widthPt),
      headingDeg: camera.headingDeg + turnDeg * eased,
      tiltDeg: tiltDegAt(eased),
    })
  }

  const durationMs = clamp(Math.abs(route.duration), SHORTEST_FLIGHT_MS, LONGEST_FLIGHT_MS)
  return { durationMs, cameraAt, destination }
}

/** Zooms in about a screen position, or out when `zoomLevels` is negative. */
export function zoomStepAt(view, position, zoomLevels) {
  const cameraAt = (progress) => zoomAbout(view, position, zoomLevels * easeOut(progress))
  return { durationMs: ZOOM_STEP_MS, cameraAt, destination: cameraAt(1) }
}

/** Carries on a pan that was let go at `velocity`, `{x, y}` in points a second. */
export function glideFrom(view, velocity) {
  function cameraAt(progress) {
    const travelS = (easeOut(progress) * GLIDE_MS) / 1000 / GLIDE_START_SPEED
    return slideBy(view, { x: velocity.x * travelS, y: velocity.y * travelS })
  }
  return { durationMs: GLIDE_MS, cameraAt }
}
