// Drawing as a user does, in metres east and north of where the app opens.

import { BERLIN } from '../../dev/location.fake'
import { createLocalFrame } from '../../utils/geo/LocalFrame'
import { boxCorners } from './casters'
import { tapMap } from './gestures'
import { screenPositionOf } from './pinhole'
import { readOverlay } from './pixels'
import { press, renderApp, typeInto } from './renderApp'

// The sun is due south and 61° high, so a shadow points north and is 0.56 of the height long.
const SOLAR_NOON = '2027-06-21T13:08:00+02:00'
// Its north wall is 10 m south of the centre. At 60 m tall it shades up to 23 m north of it.
export const SITE = { northM: -25, widthM: 60, depthM: 30 }
export const SITE_CORNERS = boxCorners(SITE)
export const IN_SHADOW = [0, 21]
export const PAST_SHADOW = [0, 26]

/** Starts the app for a Pro user at solar noon, on empty ground. */
export const renderSite = (options) =>
  renderApp({ owns: 'lifetime', now: SOLAR_NOON, casters: [], ...options })

export const positionOf = ([eastM, northM]) => screenPositionOf({ eastM, northM }, BERLIN)

/** What the shadow overlay shows at `[eastM, northM]`. */
export const overlayAt = (spot) => readOverlay()(positionOf(spot))

/** Taps the map at each `[eastM, northM]`. */
export async function tapCorners(corners) {
  for (const corner of corners) await tapMap(positionOf(corner))
}

/** Opens the Draw tool, taps an outline and types its height, without saving. */
export async function drawOutline(corners, height) {
  await press('Draw')
  await tapCorners(corners)
  await typeInto('Height', height)
}

/** A stored Structure with these `[eastM, northM]` corners. */
export function storedStructure({ corners, ...fields }) {
  const vertices = corners.map(([x, y]) => createLocalFrame(BERLIN).toLatLon({ x, y }))
  const createdAt = '2027-01-01T00:00:00.000Z'
  return { id: fields.label, label: null, vertices, createdAt, updatedAt: createdAt, ...fields }
}

export const TOWER = storedStructure({ label: 'Tower', corners: SITE_CORNERS, heightM: 60 })
