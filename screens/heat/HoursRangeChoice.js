import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import ChoicePills from '../../components/controls/ChoicePills'
import Titled from '../../components/controls/Titled'
import TimeRangeSlider from '../../components/heat/TimeRangeSlider'
import { useFormat } from '../../state/useFormat'
import { useHeatMap } from '../../state/useHeatMap'
import { useViewedDay } from '../../state/useViewedTime'
import { bandSpansBetween } from '../../utils/sun/BandSpans'
import { instantAt, localPartsOf } from '../../utils/time/LocalDay'

const RANGES = ['sunriseToSunset', 'nowToSunset', 'fullDay', 'betweenTimes']

function TwoTimesChoice() {
  const format = useFormat()
  const { dayStart, dayEnd, point, timeZone } = useViewedDay()
  const { choice, choose } = useHeatMap()
  const date = localPartsOf(dayStart, timeZone)
  const bands = useMemo(
    () =>
      bandSpansBetween(dayStart, dayEnd, point).map(({ band, start }) => ({
        band,
        fromMinute: localPartsOf(start, timeZone).minuteOfDay,
      })),
    [dayStart, dayEnd, point, timeZone]
  )

  return (
    <TimeRangeSlider
      range={choice.customRange}
      bands={bands}
      formatMinute={(minuteOfDay) =>
        format.time(instantAt({ ...date, minuteOfDay }, timeZone), timeZone)
      }
      onChange={(customRange) => choose({ customRange })}
    />
  )
}

/** Chooses the part of the day that hours of sun are counted over. */
export default function HoursRangeChoice() {
  const { t } = useTranslation('heat')
  const { choice, choose } = useHeatMap()
  return (
    <>
      <Titled title={t('range')}>
        <ChoicePills
          label={t('range')}
          options={RANGES.map((value) => ({ value, label: t(`ranges.${value}`) }))}
          value={choice.hoursRange}
          inPairs
          onChange={(hoursRange) => choose({ hoursRange })}
        />
      </Titled>
      {choice.hoursRange === 'betweenTimes' && <TwoTimesChoice />}
    </>
  )
}
