// A spot in Paris with a long block 20 m to its south. On 21 December the noon sun stands 17.7° high,
// so it clears a 15 m block from 8.6 m up.

import { boxCaster } from './casters'

export const BALCONY = { lat: 48.8566, lon: 2.3522 }

export function blockToTheSouth(fields) {
  const box = { northM: -25, widthM: 400, depthM: 10, heightM: 15 }
  return boxCaster({ center: BALCONY, id: 'block', ...box, ...fields })
}

/** A six-storey house over the spot, whose south wall is 2 m away and its others 10 m or more. */
export function houseOverTheSpot(fields) {
  const box = { northM: 4, widthM: 30, depthM: 12, heightM: 20 }
  return boxCaster({ center: BALCONY, id: 'house', ...box, ...fields })
}

/** Hides from the ground what the 15 m block does from 10 m up: all but 10:39–14:58. */
export const LOW_BLOCK = blockToTheSouth({ heightM: 5 })
