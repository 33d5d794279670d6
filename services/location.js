import * as Location from 'expo-location'
import pTimeout from 'p-timeout'

// Indoors a fix may never come, and expo-location would wait for it without end.
const FIX_LIMIT_MS = 12000
// A shadow is a few metres wide, so an old or vague position would show the wrong street.
const RECENT_FIX = { maxAge: 30000, requiredAccuracy: 30 }

async function findFix() {
  const recentFix = await Location.getLastKnownPositionAsync(RECENT_FIX)
  return recentFix ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
}

export const location = {
  /** Whether the user has refused the permission. It never prompts. */
  async isDenied() {
    const { status } = await Location.getForegroundPermissionsAsync()
    return status === Location.PermissionStatus.DENIED
  },

  /**
   * Prompts for the permission if it must, then finds the device.
   * @returns {Promise<{status: 'ok', lat, lon} | {status: 'denied' | 'unavailable'}>}
   */
  async locate() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync()
      if (!granted) return { status: 'denied' }
      const { coords } = await pTimeout(findFix(), { milliseconds: FIX_LIMIT_MS })
      return { status: 'ok', lat: coords.latitude, lon: coords.longitude }
    } catch {
      return { status: 'unavailable' }
    }
  },
}
