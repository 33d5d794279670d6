// Hooks that follow the camera while it moves. Those that cause the fewest renders come first.

import { useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { createRegionTracker } from '../utils/camera/Region'
import { useCameraRig } from './useCamera'

/** A shared value that holds `valueAt({camera, viewport})` in every frame. It renders nothing. */
export function useLiveValue(valueAt) {
  const rig = useCameraRig()
  const [firstValue] = useState(() => valueAt(rig.getView()))
  const value = useSharedValue(firstValue)
  useLayoutEffect(() => {
    value.set(valueAt(rig.getView()))
    return rig.subscribe((view) => value.set(valueAt(view)))
  }, [rig, value, valueAt])
  return value
}

/** The ground to draw an overlay for, or null when zoomed out. Renders as the view leaves it. */
export function useDrawnRegion(frame) {
  const rig = useCameraRig()
  const regionFor = useMemo(() => createRegionTracker(frame), [frame])
  return useSyncExternalStore(rig.subscribe, () => regionFor(rig.getGoal()))
}

/** The camera's `headingDeg` or `tiltDeg`. It renders during a turn or a tilt, but not a pan. */
export function useLiveAngleDeg(name) {
  const rig = useCameraRig()
  return useSyncExternalStore(rig.subscribe, () => rig.getView().camera[name])
}
