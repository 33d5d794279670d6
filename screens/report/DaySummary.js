import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import Figure from '../../components/controls/Figure'
import HourAxis from '../../components/spot/HourAxis'
import SpellBar from '../../components/spot/SpellBar'
import { useEntitlement } from '../../state/useEntitlement'
import { useFormat } from '../../state/useFormat'
import { useGate } from '../../state/useGate'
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
  const { allows } = useEntitlement()
  const gate = useGate()
  const { openSheet } = useSheet()
  const { instant } = useViewedTime()
  const { timeZone } = useViewedDay()
  const { day } = useSpot()

  const spells = clockSpellsOf(day, timeZone)
  const axis = hourAxisFor(spells)
  const viewedHour = localPartsOf(instant, timeZone).minuteOfDay / MINUTES_PER_HOUR

  return (
    <View className='gap-3 rounded-2xl bg-page px-3 pb-2 pt-3'>
      <View className='flex-row flex-wrap items-center justify-between gap-2'>
        <View className='flex-row gap-5'>
          <Figure label={t('day.sun')} value={words.sunHours(day)} tone='sun' />
          <Figure
            label={t('day.daylight')}
            value={format.hours(day.daylightMinutes / MINUTES_PER_HOUR)}
          />
        </View>
        <Button
          kind='secondary'
          label={format.date(instant, timeZone)}
          isLocked={!allows('otherDays')}
          onPress={() => gate('otherDays', () => openSheet('date'))}
        />
      </View>
      <View className='gap-1'>
        <SpellBar spells={spells} axis={axis} markedHour={viewedHour} className='h-7 rounded-lg' />
        <HourAxis axis={axis} formatHour={format.hour} />
      </View>
    </View>
  )
}
