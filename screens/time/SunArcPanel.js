import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import FloatingPanel from '../../components/controls/FloatingPanel'
import Typography from '../../components/controls/Typography'
import AdjustableTime from '../../components/time/AdjustableTime'
import SunArc from '../../components/time/SunArc'
import { useFormat } from '../../state/useFormat'
import { useTimeActions, useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { sunSampleAt } from '../../utils/sun/SunSample'

// The screen's margin and the panel's border.
const SIDE_INSET_PT = 13
const SHORT_SCREEN_PT = 700
const HEIGHTS_PT = { shortScreen: 72, tallScreen: 96 }

/** The viewed day's sun arc, over the height and time of its peak. */
export default function SunArcPanel() {
  const { t } = useTranslation('time')
  const format = useFormat()
  const { width, height } = useWindowDimensions()
  const { instant } = useViewedTime()
  const day = useViewedDay()
  const { scrubber, setInstant } = useTimeActions()

  const caption = useMemo(() => {
    const { solarNoon } = day.daylight
    return t('arc.highest', {
      elevation: format.elevation(sunSampleAt(solarNoon, day.point).elevationDeg),
      time: format.time(solarNoon, day.timeZone),
    })
  }, [day, format, t])

  return (
    <FloatingPanel className='items-center'>
      <Typography isCompact variant='caption' tone='soft' className='absolute bottom-1'>
        {caption}
      </Typography>
      <AdjustableTime
        label={t('arc.label')}
        valueText={format.time(instant, day.timeZone)}
        onStep={(stepMs) => setInstant(instant + stepMs)}
      >
        <SunArc
          day={day}
          point={day.point}
          scrubber={scrubber}
          widthPt={width - 2 * SIDE_INSET_PT}
          heightPt={height < SHORT_SCREEN_PT ? HEIGHTS_PT.shortScreen : HEIGHTS_PT.tallScreen}
        />
      </AdjustableTime>
    </FloatingPanel>
  )
}
