import { useTranslation } from 'react-i18next'
import Icon from '../../components/controls/Icon'
import Tappable from '../../components/controls/Tappable'
import Typography from '../../components/controls/Typography'
import ActionRow from '../../components/heat/ActionRow'
import { useCamera } from '../../state/useCamera'
import { useFormat } from '../../state/useFormat'
import { useHeatMap } from '../../state/useHeatMap'
import { useSheet } from '../../state/useSheet'

/** Pressing the hint reads the map's centre, which a screen reader has no other way to tap. */
function TapHint({ text }) {
  const { camera } = useCamera()
  const { probeAt } = useHeatMap()
  return (
    <Tappable
      className='min-h-11 flex-row items-center gap-2'
      onPress={() => probeAt({ lat: camera.lat, lon: camera.lon })}
    >
      <Icon name='hand-left-outline' sizePt={18} tone='soft' />
      <Typography variant='body' tone='soft' isCompact className='flex-1'>
        {text}
      </Typography>
    </Tappable>
  )
}

/** The exact figure of the tapped point, which leads to its spot report. */
export default function HeatFigure() {
  const { t } = useTranslation('heat')
  const format = useFormat()
  const { figure } = useHeatMap()
  const { openSheet } = useSheet()

  if (!figure) return <TapHint text={t('tapHint')} />
  if (figure.hours === null) return <TapHint text={t('figure.uncovered')} />

  const { point, surface, hours, yearHours } = figure
  const isAnnual = yearHours !== null
  const yearText = isAnnual && t('figure.year', { hours: format.hours(yearHours, 0) })
  return (
    <ActionRow action={t('figure.report')} onPress={() => openSheet('report', { point })}>
      <Typography variant='strong' tone='sun' isCompact>
        {t(isAnnual ? 'figure.average' : 'figure.day', { hours: format.hours(hours) })}
      </Typography>
      <Typography variant='caption' tone='soft' isCompact>
        {[yearText, t(`surfaces.${surface}`)].filter(Boolean).join(' · ')}
      </Typography>
    </ActionRow>
  )
}
