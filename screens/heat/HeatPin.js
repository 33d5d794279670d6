import FigurePin from '../../components/heat/FigurePin'
import { useFormat } from '../../state/useFormat'
import { useHeatMap } from '../../state/useHeatMap'
import GroundMarker from '../map/GroundMarker'

/** Marks the heat map's tapped point with its figure. */
export default function HeatPin() {
  const format = useFormat()
  const { figure } = useHeatMap()
  if (!figure) return null

  return (
    <GroundMarker point={figure.point} anchor='bottom'>
      <FigurePin text={figure.hours === null ? '?' : format.hours(figure.hours)} />
    </GroundMarker>
  )
}
