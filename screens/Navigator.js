import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { View } from 'react-native'
import { colors } from '../components/theme'
import { useSheetStack } from '../state/useSheet'
import { useStorageFaultNotice } from '../state/useStorageFaultNotice'
import AddAreaScreen from './AddAreaScreen'
import AreasScreen from './AreasScreen'
import CreditsScreen from './CreditsScreen'
import LegalScreen from './LegalScreen'
import MapScreen from './MapScreen'
import MethodScreen from './MethodScreen'
import PlacesScreen from './PlacesScreen'
import SearchScreen from './SearchScreen'
import SettingsScreen from './SettingsScreen'
import SheetHost from './sheets/SheetHost'
import StructuresScreen from './StructuresScreen'

const Stack = createNativeStackNavigator()

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } }

/** The screens, with the sheets above them. */
export default function Navigator() {
  const hasOpenSheet = useSheetStack().some((sheet) => !sheet.isClosing)
  useStorageFaultNotice()

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => SplashScreen.hide()}
    >
      <StatusBar style='light' />
      {/* A collapsed view that becomes hidden would detach and reattach its screens, map and all. */}
      <View collapsable={false} className='flex-1' aria-hidden={hasOpenSheet}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name='Map' component={MapScreen} />
          <Stack.Screen name='Search' component={SearchScreen} />
          <Stack.Screen name='Places' component={PlacesScreen} />
          <Stack.Screen name='Structures' component={StructuresScreen} />
          <Stack.Screen name='Areas' component={AreasScreen} />
          <Stack.Screen name='AddArea' component={AddAreaScreen} />
          <Stack.Screen name='Settings' component={SettingsScreen} />
          <Stack.Screen name='Method' component={MethodScreen} />
          <Stack.Screen name='Credits' component={CreditsScreen} />
          <Stack.Screen name='Legal' component={LegalScreen} />
        </Stack.Navigator>
      </View>
      <SheetHost />
    </NavigationContainer>
  )
}
