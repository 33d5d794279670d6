// A small town and the steps that the heat map tests share.

import { screen } from '@testing-library/react-native'
import { BERLIN } from '../../dev/location.fake'
import { boxCaster, treeCaster } from './casters'
import { tapMap } from './gestures'
import { screenPositionOf } from './pinhole'
import { EVEN_IF_COVERED, press, renderApp } from './renderApp'

export const ROOF = { northM: -50 }
export const TREE = { eastM: 60, northM: 80 }
export const UNCOVERED = { eastM: -120, northM: 225 }

/** A long block 40 m tall, whose north wall is 30 m south of the map's centre, and one tree. */
const TOWN = [
  boxCaster({ center: BERLIN, ...ROOF, widthM: 200, depthM: 40, heightM: 40 }),
  treeCaster({ center: BERLIN, ...TREE }),
]

export const PRO = { owns: 'lifetime' }
// The block then shades the 160 m to its north all day.
export const MIDWINTER = { now: '2027-12-21T12:00:00+01:00' }

export const renderTown = (options) => renderApp({ casters: TOWN, ...options })

/** Opens the Layers sheet, presses these choices in turn, and closes it. */
export async function chooseLayers(...names) {
  await press('Layers')
  for (const name of names) await press(name, 'radio')
  await press('Close')
}

export async function runPreview(range = 'Sunrise to sunset') {
  await chooseLayers('Hours of sun', range)
  await press('Use my free preview')
}

export const tapGround = (place) => tapMap(screenPositionOf(place, BERLIN))

export const queryHeatMap = () => screen.queryByTestId('heat-canvas', EVEN_IF_COVERED)
