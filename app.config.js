const { version } = require('./package.json')

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY

// The theme's dock colour. Expo reads this file with plain Node, which can't import the theme.
const BACKGROUND = '#09090b'

module.exports = {
  name: 'Shadehour',
  slug: 'shadehour',
  description: 'Sun and shadow map',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  icon: './assets/icon.png',
  locales: {
    fr: {
      ios: {
        NSLocationWhenInUseUsageDescription:
          'Shadehour montre le soleil et les ombres là où vous êtes.',
      },
    },
    es: {
      ios: {
        NSLocationWhenInUseUsageDescription: 'Shadehour muestra el sol y las sombras donde estás.',
      },
    },
  },
  ios: {
    bundleIdentifier: 'app.shadehour',
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.shadehour',
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND,
    },
    // Libraries ask for these by default. The document picker needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND },
    ],
    // A phone set to Arabic or Hebrew would otherwise mirror the timeline and the map's pins.
    ['expo-localization', { supportedLocales: ['en', 'fr', 'es'], supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Shadehour shows the sun and shadows where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-edge-to-edge', { android: { enforceNavigationBarContrast: false } }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey },
    ],
  ],
  extra: { hasGoogleMapsKey: { android: Boolean(androidMapsKey), ios: Boolean(iosMapsKey) } },
}
