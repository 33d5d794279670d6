import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Typography from '../../components/controls/Typography'
import { useFormat } from '../../state/useFormat'
import { useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { localPartsOf } from '../../utils/time/LocalDay'
import { formatZone } from '../../utils/time/TimeText'

/** The viewed time over its date and zone. "≈" marks a zone that is guessed from the longitude. */
export default function ClockReadout() {
  const { t } = useTranslation('time')
  const format = useFormat()
  const { instant, now } = useViewedTime()
  const { dayStart, timeZone, isZoneApproximate, isToday } = useViewedDay()

  const date = useMemo(() => {
    const withYear = localPartsOf(dayStart, timeZone).year !== localPartsOf(now, timeZone).year
    return format.date(dayStart, timeZone, { withYear })
  }, [dayStart, now, timeZone, format])
  const time = format.time(instant, timeZone)
  const zone = formatZone(instant, timeZone)

  return (
    <View
      accessible
      aria-label={t(isZoneApproximate ? 'clock.approximate' : 'clock.exact', { time, date, zone })}
      className='flex-1 items-center'
    >
      <Typography isCompact variant='clock' className='leading-6'>
        {isZoneApproximate ? `≈ ${time}` : time}
      </Typography>
      <Typography
        isCompact
        variant='caption'
        className='text-center'
        tone={isToday ? 'muted' : 'sun'}
      >
        {`${date} · ${zone}`}
      </Typography>
    </View>
  )
}
