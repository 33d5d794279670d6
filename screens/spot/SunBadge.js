import { useTranslation } from 'react-i18next'
import LightBadge from '../../components/spot/LightBadge'
import { useCenterSun } from '../../state/useCenterSun'
import { useFormat } from '../../state/useFormat'
import { useSheet } from '../../state/useSheet'
import { useSpot } from '../../state/useSpot'
import { useViewedDay } from '../../state/useViewedTime'
import { wrapBearing } from '../../utils/geo/Angles'
import { levelOf } from '../../utils/spot/Floors'
import { lightWithoutData } from '../../utils/spot/Spot'
import { nextChangeAfter } from '../../utils/spot/SpotDay'

/** The light on the map's centre at the viewed time. A tap opens that spot's report. */
export default function SunBadge() {
  const { t } = useTranslation('spot')
  const format = useFormat()
  const { openSheet } = useSheet()
  const sun = useCenterSun()
  const { point, timeZone } = useViewedDay()
  const { spot, day } = useSpot()

  const { state } = spot ? spot.lightUnder(sun) : lightWithoutData(sun)
  const level = spot && state !== 'down' ? levelOf(spot) : 'ground'
  const height = level === 'floor' && format.length(spot.point.aboveGroundM)
  const next = day && nextChangeAfter(sun.instant, day)
  const nextTime = next?.instant && format.time(next.instant, timeZone)

  return (
    <LightBadge
      state={state}
      title={t(`lightOn.${level}`, { light: t(`light.${state}`), height })}
      next={next && t(`next.${next.kind}`, { time: nextTime })}
      bearing={`${wrapBearing(Math.round(sun.azimuthDeg))}° ${format.compass(sun.azimuthDeg)}`}
      elevation={format.elevation(sun.elevationDeg)}
      onPress={() => openSheet('report', { point })}
    />
  )
}
