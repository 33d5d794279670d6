import { useTranslation } from 'react-i18next'
import Typography from '../../components/controls/Typography'
import { useFormat } from '../../state/useFormat'
import { useViewedDay } from '../../state/useViewedTime'

/** The list hides the map's clock, so another day's hours could pass for today's. */
export default function HoursDate() {
  const { t } = useTranslation('spot')
  const format = useFormat()
  const { dayStart, timeZone, isToday } = useViewedDay()
  if (isToday) return null

  return (
    <Typography variant='body' tone='sun' className='px-4 pt-3'>
      {t('placeHours.date', { date: format.date(dayStart, timeZone, { withYear: true }) })}
    </Typography>
  )
}
