import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application'
import { randomUUID } from 'expo-crypto'
import { useCalendars, useLocales } from 'expo-localization'

/** The device's languages, units and clock style. Android can change them while the app runs. */
function usePreferences() {
  const locales = useLocales()
  const [calendar] = useCalendars()
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    // Britain's 'uk' system has miles on its roads, but metres for its buildings.
    units: locales[0].measurementSystem === 'us' ? 'imperial' : 'metric',
    uses24HourClock: calendar.uses24hourClock ?? true,
  }
}

export const device = {
  version: `${nativeApplicationVersion} (${nativeBuildVersion})`,
  newId: randomUUID,
  usePreferences,
}
