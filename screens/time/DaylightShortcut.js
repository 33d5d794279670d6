import { useTranslation } from 'react-i18next'
import Button from '../../components/controls/Button'
import { useCamera } from '../../state/useCamera'
import { useHeatMap } from '../../state/useHeatMap'
import { useTimeActions, useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { isSunUp } from '../../utils/shadow/ShadowRule'
import { sunSampleAt } from '../../utils/sun/SunSample'

/** For whoever opens the app at night: one tap to the middle of today. */
export default function DaylightShortcut() {
  const { t } = useTranslation('home')
  const { camera } = useCamera()
  const { instant, isLive } = useViewedTime()
  const { daylight } = useViewedDay()
  const { setInstant } = useTimeActions()
  const heatMap = useHeatMap()

  const isLightAt = (when) => isSunUp(sunSampleAt(when, camera))
  if (!isLive || heatMap.isShowing || isLightAt(instant) || !isLightAt(daylight.solarNoon))
    return null

  return (
    <Button
      icon='sunny'
      label={t('showDaylight')}
      isCompact
      className='max-w-full self-start'
      onPress={() => setInstant(daylight.solarNoon)}
    />
  )
}
