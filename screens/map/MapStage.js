import * as Haptics from 'expo-haptics'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import useLatestCallback from 'use-latest-callback'
import { createMoveGesture, createPressGesture } from '../../components/map/MapGestures'
import { useCameraActions, useCameraRig } from '../../state/useCamera'
import { resizeViewport } from '../../utils/camera/Lens'
import { createSteering } from '../../utils/camera/Steering'
import BaseMap from './BaseMap'

const ZOOM_LEVELS_BY_ACTION = { zoomIn: 1, zoomOut: -1 }

/**
 * The map, its gestures, and its children on top. `onTap` and `onLongPress` get the `{lat, lon}`
 * under the finger. A child keeps its own presses, but a drag that starts on it moves the map.
 */
export default function MapStage({ onTap, onLongPress, children }) {
  const { t } = useTranslation('map')
  const rig = useCameraRig()
  const { pointAt } = useCameraActions()

  const handleTap = useLatestCallback((position) => onTap(pointAt(position)))
  const handleLongPress = useLatestCallback((position) => {
    Haptics.impactAsync()
    onLongPress(pointAt(position))
  })
  const steering = useMemo(
    () => createSteering(rig, { onTap: handleTap, onLongPress: handleLongPress }),
    [rig, handleTap, handleLongPress]
  )
  const moveGesture = useMemo(() => createMoveGesture(steering), [steering])
  const pressGesture = useMemo(() => createPressGesture(steering), [steering])

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered may be laid out at no size.
    if (layout.width === 0 || layout.height === 0) return
    const size = { widthPt: layout.width, heightPt: layout.height }
    rig.setViewport(resizeViewport(rig.getView().viewport, size))
  }

  return (
    <GestureDetector gesture={moveGesture}>
      <View collapsable={false} className='absolute inset-0' onLayout={handleLayout}>
        <BaseMap />
        <GestureDetector gesture={pressGesture}>
          <View
            accessible
            role='img'
            aria-label={t('map')}
            accessibilityActions={Object.keys(ZOOM_LEVELS_BY_ACTION).map((name) => ({
              name,
              label: t(name),
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              steering.zoomStep(ZOOM_LEVELS_BY_ACTION[nativeEvent.actionName])
            }
            className='absolute inset-0'
          />
        </GestureDetector>
        {children}
      </View>
    </GestureDetector>
  )
}
