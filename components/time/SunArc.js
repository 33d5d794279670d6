import { memo, useMemo } from 'react'
import { plotSunArc } from '../../utils/sun/ArcPlot'
import ScrubArea from './ScrubArea'
import SunArcCurve from './SunArcCurve'
import { useSunDrag } from './useSunDrag'

// Room for the sun's halo, and underneath for a caption.
const MARGINS_PT = { side: 22, top: 15, bottom: 20 }

/** The sun's path over `day` at `point`, with a sun that sets the time when dragged. */
function SunArc({ day, point, scrubber, widthPt, heightPt }) {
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
    <ScrubArea gesture={drag} scrubber={scrubber}>
      <SunArcCurve plot={plot} position={scrubber.position} widthPt={widthPt} heightPt={heightPt} />
    </ScrubArea>
  )
}

export default memo(SunArc)
