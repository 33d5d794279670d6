import { createInstance } from 'i18next'
import en from './en'
import es from './es'
import fr from './fr'

const RESOURCES = { en, fr, es }
const FALLBACK_LANGUAGE = 'en'
const DEFAULT_LOCALES = { en: 'en-GB', fr: 'fr-FR', es: 'es-ES' }

/** Each language under its own name, so that its speakers find it from any other. */
export const LANGUAGE_NAMES = { en: 'English', fr: 'Français', es: 'Español' }

const languageOf = (tag) => tag.split('-')[0]

/**
 * The chosen language or, with none, the first of the device's that the app speaks. It comes as a
 * tag such as 'es-MX', whose region decides how dates and numbers are written.
 */
export function chooseLocale(chosenLanguage, deviceTags) {
  const wanted = [chosenLanguage, ...deviceTags.map(languageOf)]
  const language = wanted.find((code) => Object.hasOwn(RESOURCES, code)) ?? FALLBACK_LANGUAGE
  return deviceTags.find((tag) => languageOf(tag) === language) ?? DEFAULT_LOCALES[language]
}

/** An i18next instance that is ready at once. */
export function createI18n(locale) {
  const i18n = createInstance()
  i18n.init({
    resources: RESOURCES,
    lng: locale,
    fallbackLng: FALLBACK_LANGUAGE,
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    // Strings end up in Text, never in HTML.
    interpolation: { escapeValue: false },
  })
  return i18n
}
