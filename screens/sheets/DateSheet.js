import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import DateShortcut from '../../components/time/DateShortcut'
import { useFormat } from '../../state/useFormat'
import { useServices } from '../../state/useServices'
import { useSheet } from '../../state/useSheet'
import { useTimeActions, useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { seasonStartsOf } from '../../utils/sun/Seasons'
import { isWithinDay, localPartsOf, moveToDate } from '../../utils/time/LocalDay'
import Sheet from './Sheet'

/** Picks the viewed date, on the viewed place's calendar, and keeps the time of day. */
export default function DateSheet() {
  const { t } = useTranslation('time')
  const format = useFormat()
  const { DatePicker } = useServices()
  const { closeSheet } = useSheet()
  const { instant, now } = useViewedTime()
  const viewedDay = useViewedDay()
  const { setInstant } = useTimeActions()
  const { timeZone } = viewedDay
  const { year, month, day } = localPartsOf(instant, timeZone)

  const pickDate = (date) => setInstant(moveToDate(instant, date, timeZone))

  function jumpToDateOf(otherInstant) {
    pickDate(localPartsOf(otherInstant, timeZone))
    closeSheet()
  }

  const footer = (
    <View className='flex-row gap-2'>
      <Button
        kind='secondary'
        label={t('date.today')}
        isCompact
        className='flex-1'
        onPress={() => jumpToDateOf(now)}
      />
      <Button label={t('common:done')} isCompact className='flex-1' onPress={closeSheet} />
    </View>
  )

  return (
    <Sheet icon='calendar-outline' title={t('date.title')} footer={footer}>
      <DatePicker date={{ year, month, day }} onChange={pickDate} onDone={closeSheet} />
      <View className='flex-row flex-wrap gap-2'>
        {seasonStartsOf(year).map((start) => (
          <DateShortcut
            key={start.name}
            name={t(`date.${start.name}`)}
            date={format.date(start.instant, timeZone, { withYear: true })}
            isChosen={isWithinDay(start.instant, viewedDay)}
            onPress={() => jumpToDateOf(start.instant)}
          />
        ))}
      </View>
    </Sheet>
  )
}
