import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import Typography from '../../components/controls/Typography'
import HourAxis from '../../components/spot/HourAxis'
import SpellBar from '../../components/spot/SpellBar'
import { useFormat } from '../../state/useFormat'
import { useGatedButton } from '../../state/useGate'
import { useSheet } from '../../state/useSheet'
import { useSpot } from '../../state/useSpot'
import { useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { clockSpellsOf, hourAxisFor } from '../../utils/spot/ClockChart'
import { localPartsOf } from '../../utils/time/LocalDay'
import { MINUTES_PER_HOUR } from '../../utils/time/Minutes'
import { useSpotWords } from './useSpotWords'

/** The viewed day's total, over a bar of its sun and shade with the viewed time marked. */
export default function DaySummary() {
  const { t } = useTranslation('spot')
  const format = useFormat()
  const words = useSpotWords()
  const { openSheet } = useSheet()
  const { instant } = useViewedTime()
  const { timeZone } = useViewedDay()
  const { day } = useSpot()
  const dateButton = useGatedButton('otherDays', () => openSheet('date'))

  const spells = clockSpellsOf(day, timeZone)
  const axis = hourAxisFor(spells)
  const viewedHour = localPartsOf(instant, timeZone).minuteOfDay / MINUTES_PER_HOUR

  return (
    <View className='gap-3 rounded-2xl bg-page px-3 pb-2 pt-3'>
      <View className='flex-row flex-wrap items-start justify-between gap-2'>
        <View accessible className='max-w-full'>
          <Typography variant='caption' tone='muted'>
            {t('day.sun')}
          </Typography>
          <Typography variant='title' tone='sun' testID='day-total'>
            {words.sunHours(day)}
          </Typography>
          <Typography variant='body' tone='soft'>
            {t('day.daylight', { hours: format.hours(day.daylightMinutes / MINUTES_PER_HOUR) })}
          </Typography>
        </View>
        <Button kind='secondary' label={format.date(instant, timeZone)} {...dateButton} />
      </View>
      <View className='gap-1'>
        <SpellBar spells={spells} axis={axis} markedHour={viewedHour} className='h-7 rounded-lg' />
        <HourAxis axis={axis} formatHour={format.hour} />
      </View>
    </View>
  )
}
