import { useDrawing } from '../../state/useDrawing'
import { useHeatMap } from '../../state/useHeatMap'
import { useSheet } from '../../state/useSheet'
import { useIsReportOpen } from '../../state/useSpot'
import AreaPins from '../areas/AreaPins'
import DrawOverlay from '../draw/DrawOverlay'
import HeatOverlay from '../heat/HeatOverlay'
import HeatPin from '../heat/HeatPin'
import PlacePins from '../places/PlacePins'
import SpotOverlay from '../spot/SpotOverlay'
import CenterArrows from './CenterArrows'
import MapStage from './MapStage'
import ShadowOverlay from './ShadowOverlay'

/** The map and all that is drawn on it, lowest first, and what a touch on it means. */
export default function MapLayers() {
  const drawing = useDrawing()
  const heatMap = useHeatMap()
  const { openSheet } = useSheet()
  const isReportOpen = useIsReportOpen()
  // A heat map would hide a drawing's shadow, and drown the report's highlight.
  const showsHeat = heatMap.isShowing && !drawing.isDrawing && !isReportOpen

  function handleTap(point) {
    if (drawing.isDrawing) drawing.addCorner(point)
    if (showsHeat) heatMap.probeAt(point)
  }

  function handleLongPress(point) {
    if (!drawing.isDrawing) openSheet('savePlace', { point })
  }

  return (
    <MapStage onTap={handleTap} onLongPress={handleLongPress}>
      {showsHeat ? <HeatOverlay /> : <ShadowOverlay />}
      <SpotOverlay />
      {/* The arrows would hide what the report highlights. */}
      {!isReportOpen && <CenterArrows />}
      <AreaPins />
      <PlacePins />
      {showsHeat && <HeatPin />}
      {drawing.isDrawing && <DrawOverlay />}
    </MapStage>
  )
}
