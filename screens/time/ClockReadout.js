import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Typography from '../../components/controls/Typography'
import { useFormat } from '../../state/useFormat'
import { useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { localPartsOf } from '../../utils/time/LocalDay'
import { formatZone } from '../../utils/time/TimeText'

/** The viewed moment in words. "≈" marks a zone that is guessed from the longitude. */
function useClockWords() {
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

  return {
    label: t(isZoneApproximate ? 'clock.approximate' : 'clock.exact', { time, date, zone }),
    time: isZoneApproximate ? `≈ ${time}` : time,
    day: `${date} · ${zone}`,
    isToday,
  }
}

/** The clock in one line, for while the dock is away. */
export function ClockLine() {
  const { label, time, day, isToday } = useClockWords()
  return (
    <Typography
      isCompact
      variant='caption'
      tone={isToday ? 'soft' : 'sun'}
      aria-label={label}
      className='text-center'
    >
      {`${time} · ${day}`}
    </Typography>
  )
}

/** The viewed time over its date and zone. */
export default function ClockReadout() {
  const { label, time, day, isToday } = useClockWords()
  return (
    <View accessible aria-label={label} className='flex-1 items-center'>
      <Typography isCompact variant='clock' className='leading-6'>
        {time}
      </Typography>
      <Typography
        isCompact
        variant='caption'
        className='text-center'
        tone={isToday ? 'muted' : 'sun'}
      >
        {day}
      </Typography>
    </View>
  )
}
