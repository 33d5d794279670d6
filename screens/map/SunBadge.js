import { useTranslation } from 'react-i18next'
import LightBadge from '../../components/spot/LightBadge'
import { useCamera } from '../../state/useCamera'
import { useFormat } from '../../state/useFormat'
import { useSheet } from '../../state/useSheet'
import { useSpot } from '../../state/useSpot'
import { useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { wrapBearing } from '../../utils/geo/Angles'
import { lightWithoutData } from '../../utils/spot/Spot'
import { nextChangeAfter } from '../../utils/spot/SpotDay'
import { sunSampleAt } from '../../utils/sun/SunSample'

function wordElevation(elevationDeg) {
  const wholeDeg = Math.round(elevationDeg)
  return `${wholeDeg < 0 ? '−' : ''}${Math.abs(wholeDeg)}°`
}

/** The light on the map's centre at the viewed time. A tap opens that spot's report. */
export default function SunBadge() {
  const { t } = useTranslation('spot')
  const format = useFormat()
  const { openSheet } = useSheet()
  const { lat, lon } = useCamera().camera
  const { instant } = useViewedTime()
  const { timeZone } = useViewedDay()
  const { spot, day } = useSpot()

  const sun = sunSampleAt(instant, { lat, lon })
  const { state } = spot ? spot.lightUnder(sun) : lightWithoutData(sun)
  const stateText = t(`light.${state}`)
  const isOnRoof = state !== 'down' && Boolean(spot?.surface.roof)
  const next = day && nextChangeAfter(instant, day)
  const nextTime = next?.instant && format.time(next.instant, timeZone)

  return (
    <LightBadge
      state={state}
      title={isOnRoof ? t('onRoof', { light: stateText }) : stateText}
      next={next && t(`next.${next.kind}`, { time: nextTime })}
      bearing={`${wrapBearing(Math.round(sun.azimuthDeg))}° ${format.compass(sun.azimuthDeg)}`}
      elevation={wordElevation(sun.elevationDeg)}
      onPress={() => openSheet('report', { point: { lat, lon } })}
    />
  )
}
