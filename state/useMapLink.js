import { useCallback, useEffect, useRef } from 'react'
import { useDebouncedCallback } from 'use-debounce'
import { matchMap } from '../utils/camera/MapMatch'
import { useCameraRig } from './useCamera'

// Google moves on its own clock: asked any sooner, it may answer for an earlier camera.
const MAP_REST_MS = 200

/**
 * Keeps a MapView on the app's camera, and at rest asks it what it really shows.
 * @returns the `mapRef` and `onReady` to give to the MapView
 */
export function useMapLink(coveredPt) {
  const rig = useCameraRig()
  const mapRef = useRef(null)
  const matchAtRest = useDebouncedCallback(() => matchMap(rig, mapRef.current), MAP_REST_MS)

  const showView = useCallback(() => {
    mapRef.current.setCamera(rig.getView().camera)
    matchAtRest()
  }, [rig, matchAtRest])
  useEffect(() => rig.subscribe(showView), [rig, showView])
  // Google may change its lens when a part of the map is covered.
  useEffect(() => {
    matchAtRest()
  }, [coveredPt, matchAtRest])

  return { mapRef, onReady: showView }
}
