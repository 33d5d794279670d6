import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import AdjustableTime from '../../components/time/AdjustableTime'
import Timeline from '../../components/time/Timeline'
import { useFormat } from '../../state/useFormat'
import { useGate } from '../../state/useGate'
import { useTimeActions, useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { isWithinDay } from '../../utils/time/LocalDay'
import { daysAround, fullHoursOf } from '../../utils/time/TimelineDays'
import SpotStrip from '../spot/SpotStrip'

function labelDay(day, timeZone, format) {
  const fullHours = fullHoursOf(day, timeZone).map(({ instant, hour }) => ({
    instant,
    label: instant === day.dayStart ? format.date(instant, timeZone) : format.hour(hour),
  }))
  return { ...day, fullHours }
}

/** The timeline, tied to the viewed time and to the plan's limit on days. */
export default function ViewedTimeline() {
  const { t } = useTranslation('time')
  const format = useFormat()
  const gate = useGate()
  const { instant, now } = useViewedTime()
  const { dayStart, point, timeZone, onlyDay } = useViewedDay()
  const { scrubber, setInstant } = useTimeActions()

  const days = useMemo(
    () => daysAround(dayStart, timeZone).map((day) => labelDay(day, timeZone, format)),
    [dayStart, timeZone, format]
  )

  const askForOtherDay = useCallback(
    (wanted) => gate('otherDays', () => setInstant(wanted)),
    [gate, setInstant]
  )

  function step(stepMs) {
    const wanted = instant + stepMs
    if (onlyDay && !isWithinDay(wanted, onlyDay)) askForOtherDay(wanted)
    else setInstant(wanted)
  }

  return (
    <AdjustableTime label={t('timeline')} valueText={format.time(instant, timeZone)} onStep={step}>
      <Timeline
        days={days}
        point={point}
        now={now}
        scrubber={scrubber}
        onlyDay={onlyDay}
        Strip={SpotStrip}
        onPassLimit={askForOtherDay}
      />
    </AdjustableTime>
  )
}
