import { useTranslation } from 'react-i18next'
import Tappable from '../../components/controls/Tappable'
import Typography from '../../components/controls/Typography'
import { useFormat } from '../../state/useFormat'
import { usePlaceHours } from '../../state/usePlaceHours'
import { useSheet } from '../../state/useSheet'

/** A covered place's hours of sun on the viewed day. A tap opens its report. */
export default function PlaceHours({ place }) {
  const { t } = useTranslation('spot')
  const format = useFormat()
  const { openSheet } = useSheet()
  const sun = usePlaceHours(place)
  if (!sun) return null

  const { id, name, lat, lon } = place
  const hours = format.hours(sun.hours)
  const where = t(`placeHours.${sun.level}`, { height: format.length(sun.aboveGroundM ?? 0) })
  return (
    <Tappable
      aria-label={t('placeHours.label', { hours, where, name })}
      className='min-h-11 min-w-16 items-center justify-center rounded-xl bg-sunTint px-2'
      onPress={() => openSheet('report', { point: { lat, lon }, placeId: id })}
    >
      <Typography variant='strong' tone='sun' isCompact>
        {hours}
      </Typography>
      <Typography variant='caption' tone='soft' isCompact>
        {where}
      </Typography>
    </Tappable>
  )
}
