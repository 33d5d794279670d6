import * as SplashScreen from 'expo-splash-screen'
import { SystemBars } from 'react-native-edge-to-edge'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import NoticeHost from './components/controls/NoticeHost'
import CrashGuard from './screens/CrashGuard'
import Navigator from './screens/Navigator'
import { QueryProvider } from './state/QueryProvider'
import { CameraProvider } from './state/useCamera'
import { DrawingProvider } from './state/useDrawing'
import { EntitlementProvider } from './state/useEntitlement'
import { GestureActivityProvider } from './state/useGestureActivity'
import { HeatMapProvider } from './state/useHeatMap'
import { NetworkProvider } from './state/useIsOnline'
import { LocationProvider } from './state/useLocation'
import { PlacesProvider } from './state/usePlaces'
import { SceneProvider } from './state/useScene'
import { ServicesContext } from './state/useServices'
import { SettingsProvider } from './state/useSettings'
import { SheetProvider } from './state/useSheet'
import { SpotProvider } from './state/useSpot'
import { StorageProvider } from './state/useStored'
import { StructuresProvider } from './state/useStructures'
import { ViewedTimeProvider } from './state/useViewedTime'
import { ViewStateProvider } from './state/useViewState'

// The splash stays until storage has been read and the first screen is ready.
SplashScreen.preventAutoHideAsync()

/** Outermost first: each may use the ones above it. */
const SUBJECT_PROVIDERS = [
  QueryProvider,
  NetworkProvider,
  SheetProvider,
  GestureActivityProvider,
  ViewStateProvider,
  EntitlementProvider,
  CameraProvider,
  LocationProvider,
  ViewedTimeProvider,
  PlacesProvider,
  StructuresProvider,
  DrawingProvider,
  SceneProvider,
  HeatMapProvider,
  SpotProvider,
]

function Subjects({ children }) {
  return SUBJECT_PROVIDERS.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, children)
}

/** The whole app. An entry hands in `services`, which is all that differs between builds. */
export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {/* Only the navigation bar: the status bar belongs to expo-status-bar. */}
          <SystemBars style={{ navigationBar: 'light' }} />
          <StorageProvider>
            <SettingsProvider>
              <NoticeHost />
              <CrashGuard>
                <Subjects>
                  <Navigator />
                </Subjects>
              </CrashGuard>
            </SettingsProvider>
          </StorageProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  )
}
