import { createContext, useContext, useEffect, useMemo, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { createCameraRig } from '../utils/camera/CameraRig'
import { metresPerPointAt, viewRadiusMOf, visibleBoundsOf } from '../utils/camera/Ground'
import { FIRST_VIEWPORT } from '../utils/camera/Lens'
import { limitCamera, STREET_ZOOM } from '../utils/camera/Limits'
import { flightTo } from '../utils/camera/Motions'
import { toGround, toScreen } from '../utils/camera/Projection'
import {
  cameraFromViewState,
  isTooFarForShadows,
  modeOf,
  tiltDegFor,
  toViewState,
} from '../utils/camera/Views'
import { useGestureActivity } from './useGestureActivity'
import { useViewState } from './useViewState'

const CameraContext = createContext(null)
const CameraActionsContext = createContext(null)
const CameraRigContext = createContext(null)

function createActions(rig, { isMotionReduced, setIsSatellite }) {
  const goalWith = (change) => limitCamera({ ...rig.getGoal().camera, ...change })

  function travel(change) {
    if (isMotionReduced) rig.moveTo(goalWith(change))
    else rig.play(flightTo(rig.getView(), goalWith(change)))
  }

  return {
    flyTo: ({ lat, lon, zoom = STREET_ZOOM }) => travel({ lat, lon, zoom }),
    jumpTo: ({ lat, lon, zoom = STREET_ZOOM }) => rig.moveTo(goalWith({ lat, lon, zoom })),
    faceNorth: () => travel({ headingDeg: 0 }),
    setMode(mode) {
      setIsSatellite(mode === 'satellite')
      travel({ tiltDeg: tiltDegFor(mode) })
    },
    pointAt: (position) => toGround(rig.getView().camera, rig.getView().viewport, position),
    positionOf: (point) => toScreen(rig.getView().camera, rig.getView().viewport, point),
  }
}

export function CameraProvider({ children }) {
  const { initial, remember } = useViewState()
  const activity = useGestureActivity()
  const isMotionReduced = useReducedMotion()
  const [isSatellite, setIsSatellite] = useState(initial.mode === 'satellite')
  const [firstCamera] = useState(() => cameraFromViewState(initial))
  const [view, setView] = useState({ camera: firstCamera, viewport: FIRST_VIEWPORT })
  const [rig] = useState(() =>
    createCameraRig(view, {
      onSettle: setView,
      onBusyChange: (isBusy) => (isBusy ? activity.begin() : activity.end()),
    })
  )
  useEffect(() => rig.stop, [rig])

  const { camera, viewport } = view
  const mode = modeOf(camera, isSatellite)
  useEffect(() => {
    if (camera !== firstCamera) remember(toViewState(camera, mode))
  }, [camera, firstCamera, mode, remember])

  const settled = useMemo(
    () => ({
      camera,
      viewport,
      mode,
      isZoomedOut: isTooFarForShadows(camera),
      metresPerPoint: metresPerPointAt(camera),
      viewRadiusM: viewRadiusMOf(camera, viewport),
      visibleBoundsIn: (frame) => visibleBoundsOf(camera, viewport, frame),
    }),
    [camera, viewport, mode]
  )
  const actions = useMemo(
    () => createActions(rig, { isMotionReduced, setIsSatellite }),
    [rig, isMotionReduced]
  )

  return (
    <CameraRigContext value={rig}>
      <CameraActionsContext value={actions}>
        <CameraContext value={settled}>{children}</CameraContext>
      </CameraActionsContext>
    </CameraRigContext>
  )
}

/** Where the camera rests, or is flying to. Nothing here changes while a finger moves the map. */
export const useCamera = () => useContext(CameraContext)

/** Functions that move the camera, or convert between screen and ground. They never change. */
export const useCameraActions = () => useContext(CameraActionsContext)

/** The moving camera, for the few parts that follow it frame by frame. */
export const useCameraRig = () => useContext(CameraRigContext)
