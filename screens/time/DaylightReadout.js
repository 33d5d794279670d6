import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../../components/controls/Icon'
import Typography from '../../components/controls/Typography'
import { useFormat } from '../../state/useFormat'
import { useViewedDay } from '../../state/useViewedTime'
import { formatDayShift } from '../../utils/time/TimeText'

const ICONS = { sunrise: 'arrow-up', sunset: 'arrow-down' }

/** On the first or last day of the midnight sun, one of the two events is missing. */
function SunEvent({ name }) {
  const { t } = useTranslation('time')
  const format = useFormat()
  const { daylight, dayStart, timeZone } = useViewedDay()
  const instant = daylight[name]
  const isMissing = instant === null
  const time = isMissing
    ? '–'
    : format.time(instant, timeZone) + formatDayShift(dayStart, instant, timeZone)

  return (
    <View
      accessible
      aria-label={isMissing ? t(`${name}.none`) : t(`${name}.at`, { time })}
      className='flex-row items-center gap-1'
    >
      <Icon name={ICONS[name]} tone={name} sizePt={13} />
      <Typography isCompact variant='body' numberOfLines={1}>
        {time}
      </Typography>
    </View>
  )
}

export default function DaylightReadout() {
  const { t } = useTranslation('time')
  const { isUpAllDay, isDownAllDay } = useViewedDay().daylight

  if (isUpAllDay || isDownAllDay) {
    return (
      <Typography isCompact variant='body' className='w-[66px]' tone={isUpAllDay ? 'sun' : 'shade'}>
        {t(isUpAllDay ? 'upAllDay' : 'downAllDay')}
      </Typography>
    )
  }
  return (
    <View className='gap-0.5'>
      <SunEvent name='sunrise' />
      <SunEvent name='sunset' />
    </View>
  )
}
