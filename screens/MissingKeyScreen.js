import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { Platform, View } from 'react-native'
import EmptyState from '../components/controls/EmptyState'

const KEY_NAME = Platform.select({ ios: 'GOOGLE_MAPS_IOS_KEY', android: 'GOOGLE_MAPS_ANDROID_KEY' })

/** Shown by a release that was built without a map key. Only a developer sees it: no translation. */
export default function MissingKeyScreen() {
  useEffect(() => {
    SplashScreen.hide()
  }, [])
  return (
    <View className='flex-1 bg-dock'>
      <EmptyState
        icon='key-outline'
        message='This build has no Google Maps key'
        detail={`Set ${KEY_NAME} and build Shadehour again.`}
      />
    </View>
  )
}
