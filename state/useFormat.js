import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { createFormat } from '../localization/Format'
import { useSettings } from './useSettings'

/** Formats figures in the user's language, units and clock style. See localization/Format.js. */
export function useFormat() {
  const { t, i18n } = useTranslation()
  const { units, uses24HourClock } = useSettings()
  const locale = i18n.language
  return useMemo(
    () => createFormat({ t, locale, units, uses24HourClock }),
    [t, locale, units, uses24HourClock]
  )
}
