import { useTranslation } from 'react-i18next'
import Button from '../../components/controls/Button'
import { useCamera } from '../../state/useCamera'
import { useHeatMap } from '../../state/useHeatMap'
import { useIsLive, useTimeActions, useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { isSunUp } from '../../utils/shadow/ShadowRule'
import { sunSampleAt } from '../../utils/sun/SunSample'

function ShortcutAtNight() {
  const { t } = useTranslation('home')
  const { camera } = useCamera()
  const { instant } = useViewedTime()
  const { daylight } = useViewedDay()
  const { setInstant } = useTimeActions()
  const heatMap = useHeatMap()

  const isLightAt = (when) => isSunUp(sunSampleAt(when, camera))
  if (heatMap.isShowing || isLightAt(instant) || !isLightAt(daylight.solarNoon)) return null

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

/** For whoever opens the app at night: one tap to the middle of today. */
export default function DaylightShortcut() {
  return useIsLive() ? <ShortcutAtNight /> : null
}
