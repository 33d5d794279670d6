import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { createFormat } from '../localization/Format'
import { useServices } from './useServices'
import { useSettings } from './useSettings'

/** Formats figures in the user's language, units and clock style. See localization/Format.js. */
export function useFormat() {
  const { t, i18n } = useTranslation()
  const { device } = useServices()
  const { uses24HourClock } = device.usePreferences()
  const { units } = useSettings()
  const locale = i18n.language
  return useMemo(
    () => createFormat({ t, locale, units, uses24HourClock }),
    [t, locale, units, uses24HourClock]
  )
}
