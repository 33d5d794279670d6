import { useMemo } from 'react'
import DirectionArrows from '../../components/map/DirectionArrows'
import { useCamera } from '../../state/useCamera'
import { useCenterSun } from '../../state/useCenterSun'
import { useDrawing } from '../../state/useDrawing'
import { useFormat } from '../../state/useFormat'
import { useLiveAngleDeg } from '../../state/useLiveView'
import { useViewedDay } from '../../state/useViewedTime'
import { layOutArrows } from '../../utils/camera/ArrowLayout'
import { isSunUp } from '../../utils/shadow/ShadowRule'
import { sunSampleAt } from '../../utils/sun/SunSample'

// Further out, a continent's area pins crowd round the centre, and their names need the room.
const MIN_LABEL_ZOOM = 5

/** An arrow for the day's sunrise and its sunset, as far as it has them. */
function horizonArrowsOf(daylight, point) {
  return ['sunrise', 'sunset']
    .filter((kind) => daylight[kind] !== null)
    .map((kind) => ({ kind, bearingDeg: sunSampleAt(daylight[kind], point).azimuthDeg }))
}

/** The crosshair, with arrows towards the sun while it is up, and to where it rises and sets. */
export default function CenterArrows() {
  const format = useFormat()
  const { camera, viewport } = useCamera()
  const { daylight } = useViewedDay()
  const { isDrawing } = useDrawing()
  const sun = useCenterSun()
  const headingDeg = useLiveAngleDeg('headingDeg')
  const tiltDeg = useLiveAngleDeg('tiltDeg')

  const horizonArrows = useMemo(() => horizonArrowsOf(daylight, camera), [daylight, camera])
  // Arrows would cover a drawing's corners and lengths.
  if (isDrawing) return <DirectionArrows arrows={[]} />

  const sunArrows = isSunUp(sun) ? [{ kind: 'sun', bearingDeg: sun.azimuthDeg }] : []
  const arrows = [...sunArrows, ...horizonArrows].map((arrow) => ({
    ...arrow,
    direction: format.compass(arrow.bearingDeg),
  }))

  return (
    <DirectionArrows
      arrows={layOutArrows(arrows, { headingDeg, tiltDeg }, viewport)}
      hasLabels={camera.zoom >= MIN_LABEL_ZOOM}
    />
  )
}
