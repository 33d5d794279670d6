import { location } from '../services/location'

/** The Lustgarten, in the bundled part of Berlin. */
export const BERLIN = { lat: 52.5188, lon: 13.3999 }

/** `whereabouts` is a `{lat, lon}` point, 'denied', 'unavailable', or 'device' for the real one. */
export function createFakeLocation(startingWhereabouts = BERLIN) {
  let whereabouts = startingWhereabouts

  return {
    async isDenied() {
      return whereabouts === 'device' ? location.isDenied() : whereabouts === 'denied'
    },
    async locate() {
      if (whereabouts === 'device') return location.locate()
      if (typeof whereabouts === 'string') return { status: whereabouts }
      return { status: 'ok', ...whereabouts }
    },
    set(newWhereabouts) {
      whereabouts = newWhereabouts
    },
  }
}
