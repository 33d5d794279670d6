// What fingers do to the camera. Each move takes a view, `{camera, viewport}`, and gives the next
// camera, with the ground that was under the fingers still under them.

import { toRadians } from '../geo/Angles'
import { clamp } from '../math/Clamp'
import { limitCamera } from './Limits'
import { fromWorld, pointAtOffset, worldSizePtAt } from './Mercator'
import { offsetFacing, screenToOffset } from './Projection'

/** Stops the world's top and bottom edges at the screen's, as Google does. */
function keepWorldInView(camera, { heightPt }) {
  const halfViewInWorlds = heightPt / 2 / worldSizePtAt(camera.zoom)
  const lastLatDeg = fromWorld({ x: 0, y: Math.max(0, 0.5 - halfViewInWorlds) }).lat
  return { ...camera, lat: clamp(camera.lat, -lastLatDeg, lastLatDeg) }
}

/** Changes the camera, and shifts it so that the ground at position `from` shows at `to`. */
function changeAndCarry({ camera, viewport }, change, from, to) {
  const changed = limitCamera({ ...camera, ...change })
  const growth = 2 ** (changed.zoom - camera.zoom)
  const held = screenToOffset(camera, viewport, from)
  const wanted = screenToOffset(changed, viewport, to)
  const center = pointAtOffset(changed, {
    eastPt: held.eastPt * growth - wanted.eastPt,
    northPt: held.northPt * growth - wanted.northPt,
  })
  return keepWorldInView({ ...changed, ...center }, viewport)
}

export function panBetween(view, from, to) {
  return changeAndCarry(view, {}, from, to)
}

/** Moves the map any distance, by `{x, y}` screen points as they measure at the centre. */
export function slideBy({ camera, viewport }, { x, y }) {
  const aheadPt = y / Math.cos(toRadians(camera.tiltDeg))
  const center = pointAtOffset(camera, offsetFacing(camera, { rightPt: -x, aheadPt }))
  return keepWorldInView({ ...camera, ...center }, viewport)
}

export function zoomAbout(view, position, zoomLevels) {
  return changeAndCarry(view, { zoom: view.camera.zoom + zoomLevels }, position, position)
}

/** Turns the map clockwise, which turns the camera the other way. */
export function turnAbout(view, position, clockwiseDeg) {
  const headingDeg = view.camera.headingDeg - clockwiseDeg
  return changeAndCarry(view, { headingDeg }, position, position)
}

export function tiltBy({ camera }, changeDeg) {
  return limitCamera({ ...camera, tiltDeg: camera.tiltDeg + changeDeg })
}
