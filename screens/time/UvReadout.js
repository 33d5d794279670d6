import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import UvChip from '../../components/time/UvChip'
import { showInfo } from '../../state/Notices'
import { useCenterSun } from '../../state/useCenterSun'
import { uvSampleOf } from '../../utils/sun/UvSample'

/** The UV chip, which has no room to say that it is a clear-sky value, so a tap does. */
export default function UvReadout() {
  const { t } = useTranslation('home')
  const { uvIndex, band } = uvSampleOf(useCenterSun())
  const explain = useCallback(() => showInfo(t('uvHelp.title'), t('uvHelp.detail')), [t])
  return <UvChip uvIndex={uvIndex} band={band} onPress={explain} />
}
