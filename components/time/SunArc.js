import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Gesture } from 'react-native-gesture-handler'
import { interpolate, useSharedValue } from 'react-native-reanimated'
import { plotSunArc } from '../../utils/sun/ArcPlot'
import Typography from '../controls/Typography'
import { TOUCH_TARGET_PT } from '../theme'
import AdjustableTime from './AdjustableTime'
import SunArcCurve from './SunArcCurve'

// Room for the sun's halo, and underneath for the caption.
const MARGINS_PT = { side: 22, top: 15, bottom: 20 }

/** A touch on the sun picks it up where it is. A touch anywhere else brings the sun there. */
function useSunDrag({ instants, xsPt }, { position, hold, release }) {
  const gripPt = useSharedValue(0)

  return useMemo(() => {
    function followFinger({ x }) {
      'worklet'
      position.set(interpolate(x - gripPt.get(), xsPt, instants, 'clamp'))
    }
    function pickUp(event) {
      'worklet'
      hold()
      const fromSunPt = event.x - interpolate(position.get(), instants, xsPt, 'clamp')
      gripPt.set(Math.abs(fromSunPt) <= TOUCH_TARGET_PT / 2 ? fromSunPt : 0)
      followFinger(event)
    }
    return Gesture.Pan()
      .withTestId('sun-arc')
      .minDistance(0)
      .maxPointers(1)
      .onBegin(pickUp)
      .onUpdate(followFinger)
      .onFinalize(release)
  }, [instants, xsPt, position, hold, release, gripPt])
}

/** The sun's path over `day` at `point`, with a sun that sets the time when dragged. */
export default function SunArc({
  day,
  point,
  scrubber,
  widthPt,
  heightPt,
  caption,
  valueText,
  onStep,
}) {
  const { t } = useTranslation('time')
  const plot = useMemo(
    () =>
      plotSunArc(day, point, {
        leftPt: MARGINS_PT.side,
        rightPt: widthPt - MARGINS_PT.side,
        topPt: MARGINS_PT.top,
        bottomPt: heightPt - MARGINS_PT.bottom,
      }),
    [day, point, widthPt, heightPt]
  )
  const drag = useSunDrag(plot, scrubber)

  return (
    <>
      <Typography isCompact variant='caption' tone='soft' className='absolute bottom-1 self-center'>
        {caption}
      </Typography>
      <AdjustableTime gesture={drag} label={t('arc.label')} valueText={valueText} onStep={onStep}>
        <SunArcCurve
          plot={plot}
          position={scrubber.position}
          widthPt={widthPt}
          heightPt={heightPt}
        />
      </AdjustableTime>
    </>
  )
}
