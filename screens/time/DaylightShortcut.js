import { useTranslation } from 'react-i18next'
import Button from '../../components/controls/Button'
import { useCamera } from '../../state/useCamera'
import { useHeatMap } from '../../state/useHeatMap'
import { useIsLive, useTimeActions, useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { isSunUp } from '../../utils/shadow/ShadowRule'
import { sunSampleAt } from '../../utils/sun/SunSample'

/** While the sun is down, one tap to the middle of the viewed day. */
export function DaylightButton({ label }) {
  const { camera } = useCamera()
  const { instant } = useViewedTime()
  const { daylight } = useViewedDay()
  const { setInstant } = useTimeActions()

  const isLightAt = (when) => isSunUp(sunSampleAt(when, camera))
  if (isLightAt(instant) || !isLightAt(daylight.solarNoon)) return null

  return (
    <Button
      icon='sunny'
      label={label}
      isCompact
      className='max-w-full self-start'
      onPress={() => setInstant(daylight.solarNoon)}
    />
  )
}

/** For whoever opens the app at night. Someone who scrubs into the night knows the way back. */
export default function DaylightShortcut() {
  const { t } = useTranslation('home')
  const isLive = useIsLive()
  const heatMap = useHeatMap()
  return isLive && !heatMap.isShowing ? <DaylightButton label={t('showDaylight')} /> : null
}
