import '../global.css'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import { registerRootComponent } from 'expo'
import { Asset } from 'expo-asset'

const canvasKitUrl = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri

// Skia binds CanvasKit when it is first imported, so the app loads second.
LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() => {
  registerRootComponent(require('./BrowserApp').default)
})
