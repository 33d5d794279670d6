import { createContext, useContext, useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'
import { chooseLocale, createI18n } from '../localization/i18n'
import { useServices } from './useServices'
import { useStoredUpdate, useStoredValue } from './useStored'

const SettingsContext = createContext(null)

/**
 * Gives the app the chosen language and units or, until there are any, the device's. It alone asks
 * the device, since each asking is a blocking native call.
 */
export function SettingsProvider({ children }) {
  const { device } = useServices()
  const { languageTags, units: deviceUnits, uses24HourClock } = device.usePreferences()
  const stored = useStoredValue('settings')
  const units = stored.units ?? deviceUnits
  const language = stored.language ?? null

  const settings = useMemo(
    () => ({ units, language, uses24HourClock }),
    [units, language, uses24HourClock]
  )
  const locale = chooseLocale(language, languageTags)
  const i18n = useMemo(() => createI18n(locale), [locale])
  return (
    <SettingsContext value={settings}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </SettingsContext>
  )
}

/**
 * `{units, language, uses24HourClock, changeSettings(fields)}`. A `language` of null follows the
 * device.
 */
export function useSettings() {
  const update = useStoredUpdate('settings')
  return {
    ...useContext(SettingsContext),
    changeSettings: (fields) => update((settings) => ({ ...settings, ...fields })),
  }
}
