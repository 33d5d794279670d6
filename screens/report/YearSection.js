import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import Figure from '../../components/controls/Figure'
import Titled from '../../components/controls/Titled'
import Typography from '../../components/controls/Typography'
import YearChart from '../../components/spot/YearChart'
import { useEntitlement } from '../../state/useEntitlement'
import { useFormat } from '../../state/useFormat'
import { useJobResult } from '../../state/useJob'
import { useSheet } from '../../state/useSheet'
import { useSpot } from '../../state/useSpot'
import { useViewedDay } from '../../state/useViewedTime'
import { clockSpellsOf } from '../../utils/spot/ClockChart'
import { sunnySpellsOf } from '../../utils/spot/SpotDay'
import { lowestSunnyFloorInSteps, monthDaysInSteps } from '../../utils/spot/SpotYear'
import { localPartsOf } from '../../utils/time/LocalDay'
import { useSpotWords } from './useSpotWords'

const CARD_CLASSES = 'gap-1 rounded-2xl bg-page p-3'

/** The result of one of SpotYear's jobs for the viewed year. */
function useYearJob(jobInSteps, spot) {
  const { dayStart, timeZone } = useViewedDay()
  const { year } = localPartsOf(dayStart, timeZone)
  return useJobResult(
    useCallback(() => jobInSteps(spot, { year, timeZone }), [jobInSteps, spot, year, timeZone])
  )
}

function Months() {
  const { t } = useTranslation('spot')
  const format = useFormat()
  const words = useSpotWords()
  const { timeZone } = useViewedDay()
  const days = useYearJob(monthDaysInSteps, useSpot().spot)

  const longNames = format.monthNames('long')
  const months = format.monthNames('short').map((name, index) => {
    const day = days?.[index]
    if (!day) return { name, label: longNames[index], spells: [], hours: t('pending') }
    const hours = words.sunHours(day)
    const label = [longNames[index], hours, ...sunnySpellsOf(day).map(words.spell)].join(', ')
    return { name, label, spells: clockSpellsOf(day, timeZone), hours }
  })

  return (
    <View aria-busy={!days} className={CARD_CLASSES}>
      <Typography variant='caption' tone='muted' className='pb-1'>
        {t('year.caption')}
      </Typography>
      <YearChart months={months} formatHour={format.hour} />
    </View>
  )
}

function LowestSunnyFloor() {
  const { t } = useTranslation('spot')
  const format = useFormat()
  const words = useSpotWords()
  const { timeZone } = useViewedDay()
  const lowest = useYearJob(lowestSunnyFloorInSteps, useSpot().surfaceSpot)

  function describe({ instant, hasDaylight, floor, day }) {
    const date = format.date(instant, timeZone)
    if (floor === null) {
      const detail = t(hasDaylight ? 'year.allShade' : 'year.allNight', { date })
      return { value: t('year.noFloor'), detail }
    }
    const detail = t('year.sunThen', { date, duration: format.duration(day.sunMinutes) })
    return { value: floor === 0 ? t('level.ground') : words.floor(floor), detail }
  }
  const { value, detail } = lowest ? describe(lowest) : { value: t('pending'), detail: ' ' }

  return (
    <View aria-busy={!lowest} className={CARD_CLASSES}>
      <Figure label={t('year.lowestFloor')} value={value} />
      <Typography variant='body' tone='soft'>
        {detail}
      </Typography>
    </View>
  )
}

/** The spot's whole year, or for a free user the way to it. */
export default function YearSection() {
  const { t } = useTranslation('spot')
  const { allows } = useEntitlement()
  const { openSheet } = useSheet()

  return (
    <Titled title={t('year.title')}>
      {allows('spotYear') ? (
        <>
          <Months />
          <LowestSunnyFloor />
        </>
      ) : (
        <Button
          kind='secondary'
          icon='calendar-outline'
          label={t('year.unlock')}
          isLocked
          onPress={() => openSheet('upgrade', { feature: 'spotYear' })}
        />
      )}
    </Titled>
  )
}
