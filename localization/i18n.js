import { createInstance } from 'i18next'
import en from './en'
import es from './es'
import fr from './fr'

const RESOURCES = { en, fr, es }
const FALLBACK_LANGUAGE = 'en'

/** Each language under its own name, so that its speakers find it from any other. */
export const LANGUAGE_NAMES = { en: 'English', fr: 'Français', es: 'Español' }

/** The first of the wanted language codes that the app speaks. */
export function chooseLanguage(wantedCodes) {
  return wantedCodes.find((code) => Object.hasOwn(RESOURCES, code)) ?? FALLBACK_LANGUAGE
}

/** An i18next instance that is ready at once. */
export function createI18n(language) {
  const i18n = createInstance()
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    // Strings end up in Text, never in HTML.
    interpolation: { escapeValue: false },
  })
  return i18n
}
