import Constants from 'expo-constants'
import { useImperativeHandle, useRef, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import NativeMap, { PROVIDER_GOOGLE } from 'react-native-maps'
import { limitCamera, MAX_ZOOM, MIN_ZOOM } from '../utils/camera/Limits'

// "hybrid" is the imagery with street names on it.
const MAP_TYPES = { '2d': 'standard', '3d': 'standard', satellite: 'hybrid' }

// Coloured shop and sight pins would compete with the shadows and with the user's own places.
const QUIET_STYLE = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
]

/** Whether this build was given a Google Maps key for the platform that it runs on. */
export function hasGoogleMapsKey() {
  return Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS])
}

function toGoogleCamera(camera) {
  const { lat, lon, zoom, headingDeg, tiltDeg } = limitCamera(camera)
  return { center: { latitude: lat, longitude: lon }, zoom, heading: headingDeg, pitch: tiltDeg }
}

/** Padding moves the logo. As much of it at the top keeps the camera's centre in the middle. */
function paddingFor(coveredPt) {
  return { top: coveredPt, bottom: coveredPt, left: 0, right: 0 }
}

function fromGooglePoint({ latitude, longitude }) {
  return { lat: latitude, lon: longitude }
}

function fromGoogleCamera({ center, zoom, heading, pitch }) {
  return { ...fromGooglePoint(center), zoom, headingDeg: heading, tiltDeg: pitch }
}

/**
 * The app's MapView on Google Maps. It only shows a camera in a mode: the gestures are the app's.
 * Its logo stays above the `coveredPt` at its foot.
 * Its ref has `setCamera(camera)`, `getCamera()` and `pointAt({x, y})`. The last two resolve with
 * null while the map can't answer.
 */
export default function GoogleMapView({
  ref,
  initialCamera,
  mode,
  coveredPt,
  showsBuildings,
  onReady,
}) {
  const nativeMap = useRef(null)
  const isReady = useRef(false)
  // Android crashes when it is given padding between its layout and being ready.
  const [takesPadding, setTakesPadding] = useState(false)
  const wantedCamera = useRef(initialCamera)

  useImperativeHandle(ref, () => {
    // Android detaches the map under another screen, and then rejects every question.
    const ask = async (question) =>
      isReady.current ? question(nativeMap.current).catch(() => null) : null

    return {
      setCamera(camera) {
        wantedCamera.current = camera
        if (isReady.current) nativeMap.current.setCamera(toGoogleCamera(camera))
      },
      getCamera: () => ask((map) => map.getCamera().then(fromGoogleCamera)),
      pointAt: (position) => ask((map) => map.coordinateForPoint(position).then(fromGooglePoint)),
    }
  }, [])

  // This fires again when Android reattaches the map, which has missed any move made meanwhile.
  function handleMapReady() {
    isReady.current = true
    setTakesPadding(true)
    nativeMap.current.setCamera(toGoogleCamera(wantedCamera.current))
    onReady()
  }

  // Without a key, Google's view crashes on Android and stays dead on iOS.
  if (!hasGoogleMapsKey()) return null

  return (
    <NativeMap
      ref={nativeMap}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={MAP_TYPES[mode]}
      mapPadding={takesPadding ? paddingFor(coveredPt) : undefined}
      customMapStyle={QUIET_STYLE}
      // Shadows would vanish on a dark map.
      userInterfaceStyle='light'
      initialCamera={toGoogleCamera(initialCamera)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      showsBuildings={showsBuildings}
      showsIndoors={false}
      showsCompass={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={handleMapReady}
    />
  )
}
