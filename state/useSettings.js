import { useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'
import { chooseLocale, createI18n } from '../localization/i18n'
import { useServices } from './useServices'
import { useStoredField, useStoredUpdate } from './useStored'

/** Gives the app the chosen language or, until there is one, the device's. */
export function LanguageProvider({ children }) {
  const { device } = useServices()
  const { languageTags } = device.usePreferences()
  const locale = chooseLocale(useStoredField('settings', 'language'), languageTags)
  const i18n = useMemo(() => createI18n(locale), [locale])
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
}

/** `{units, language, changeSettings(fields)}`. A `language` of null follows the device. */
export function useSettings() {
  const { device } = useServices()
  const preferences = device.usePreferences()
  const update = useStoredUpdate('settings')
  return {
    units: useStoredField('settings', 'units') ?? preferences.units,
    language: useStoredField('settings', 'language') ?? null,
    changeSettings: (fields) => update((settings) => ({ ...settings, ...fields })),
  }
}
