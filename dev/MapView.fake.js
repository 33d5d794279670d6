// Takes Google's place where there is no key, no network or no phone. It draws the sample areas'
// streets and a world outline, and like Google it answers only once it has been laid out.

import { Canvas, Fill, Group, Picture } from '@shopify/react-native-skia'
import { useImperativeHandle, useRef } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { fontSizesPt } from '../components/theme'
import { limitCamera } from '../utils/camera/Limits'
import { toGround } from '../utils/camera/Projection'
import { BARE_LAND, basemapViewOf } from './basemap/Basemap'
import { basemapColors } from './basemap/style'

/** Unlike the app's first guess on purpose: overlays line up only if the app measures the lens. */
const FOCAL_LENGTH_PER_HEIGHT = 1.3

export default function FakeMapView({ ref, initialCamera, mode, coveredPt, onReady }) {
  const camera = useRef(limitCamera(initialCamera))
  const viewport = useRef(null)
  const background = useSharedValue(BARE_LAND.background)
  const picture = useSharedValue(BARE_LAND.picture)
  const matrix = useSharedValue(BARE_LAND.matrix)

  function draw() {
    const view = basemapViewOf(camera.current, viewport.current)
    background.set(view.background)
    picture.set(view.picture)
    matrix.set(view.matrix)
  }

  useImperativeHandle(ref, () => ({
    setCamera(wanted) {
      camera.current = limitCamera(wanted)
      if (viewport.current) draw()
    },
    getCamera: async () => viewport.current && camera.current,
    pointAt: async (position) =>
      viewport.current && toGround(camera.current, viewport.current, position),
  }))

  function handleLayout({ nativeEvent: { layout } }) {
    const isFirstLayout = viewport.current === null
    // A browser lays a covered screen out at no size.
    if (layout.height === 0) return
    viewport.current = {
      widthPt: layout.width,
      heightPt: layout.height,
      focalLengthPt: layout.height * FOCAL_LENGTH_PER_HEIGHT,
    }
    draw()
    if (isFirstLayout) onReady()
  }

  return (
    <View testID='stand-in-map' style={styles.map} onLayout={handleLayout}>
      <Canvas testID='stand-in-canvas' style={styles.map}>
        <Fill color={background} />
        <Group matrix={matrix}>
          <Picture picture={picture} />
        </Group>
      </Canvas>
      <Text style={[styles.logo, { marginBottom: coveredPt }]} allowFontScaling={false}>
        {mode === 'satellite' ? 'Stand-in map\nNo imagery' : 'Stand-in map'}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // Where Google's logo would be.
  logo: {
    position: 'absolute',
    left: 4,
    bottom: 4,
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: basemapColors.square,
    color: basemapColors.name,
    fontSize: fontSizesPt.caption,
    fontWeight: '600',
  },
})
