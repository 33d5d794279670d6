import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import DiscButton from '../../components/controls/DiscButton'
import FloatingPanel from '../../components/controls/FloatingPanel'
import Typography from '../../components/controls/Typography'
import HeatScale from '../../components/heat/HeatScale'
import { useFormat } from '../../state/useFormat'
import { useHeatMap } from '../../state/useHeatMap'
import { instantAt, localPartsOf } from '../../utils/time/LocalDay'
import HeatFigure from './HeatFigure'
import HeatStatus from './HeatStatus'

/** Names a period: "Hours of sun" over "Mon 21 Jun · 13:00–17:00". */
function PeriodTitle({ period: { range, instant, timeZone, customRange } }) {
  const { t } = useTranslation('heat')
  const format = useFormat()
  const parts = localPartsOf(instant, timeZone)
  const timeAt = (minuteOfDay) =>
    format.time(instantAt({ ...parts, minuteOfDay }, timeZone), timeZone)

  return (
    <View accessible className='pr-6'>
      <Typography variant='strong' isCompact>
        {t(range === 'year' ? 'titles.annual' : 'titles.hours')}
      </Typography>
      <Typography variant='caption' tone='soft' isCompact>
        {t(`period.${range}`, {
          year: parts.year,
          date: format.date(instant, timeZone),
          from: timeAt(customRange?.fromMinute ?? parts.minuteOfDay),
          to: customRange && timeAt(customRange.toMinute),
        })}
      </Typography>
    </View>
  )
}

function Legend({ heatMap: { grid, mostHours }, figure }) {
  const { t } = useTranslation('heat')
  const format = useFormat()
  const hasFigure = typeof figure?.hours === 'number'
  return (
    <>
      <HeatScale
        leastText={format.hours(0, 0)}
        mostText={format.hours(mostHours)}
        markedShare={hasFigure ? figure.hours / mostHours : undefined}
      />
      {grid.isCovered.includes(0) && (
        <Typography variant='caption' tone='soft' isCompact>
          {t('hatched')}
        </Typography>
      )}
    </>
  )
}

/** The heat map's legend, over its tapped figure or how its run stands. */
export default function HeatPanel() {
  const { t } = useTranslation('heat')
  const { status, period, heatMap, figure, showShadows } = useHeatMap()
  if (status === 'off') return null

  const isCurrent = status === 'current'
  const showsFigure = isCurrent || (figure && status !== 'computing')
  return (
    <FloatingPanel className='gap-1 px-3 py-2'>
      {/* The title describes the picture on screen, even while the next is computed. */}
      <PeriodTitle period={heatMap?.request.period ?? period} />
      {heatMap && <Legend heatMap={heatMap} figure={figure} />}
      {showsFigure && <HeatFigure />}
      {!isCurrent && <HeatStatus />}
      <DiscButton
        icon='close'
        tone='soft'
        label={t('hide')}
        className='absolute right-0 top-0'
        onPress={showShadows}
      />
    </FloatingPanel>
  )
}
