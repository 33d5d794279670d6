import { useTranslation } from 'react-i18next'
import { useHeatMap } from '../../state/useHeatMap'
import HeatFooter from './HeatFooter'
import OverlayChoice from './OverlayChoice'
import Sheet from './Sheet'
import ViewModeChoice from './ViewModeChoice'

/** Chooses how the map is seen and what is drawn over it. */
export default function LayersSheet() {
  const { t } = useTranslation('home')
  const isHeatChosen = useHeatMap().status !== 'off'
  return (
    <Sheet
      icon='layers-outline'
      title={t('toolbar.layers')}
      footer={isHeatChosen && <HeatFooter />}
      followsGrowth
    >
      <ViewModeChoice />
      <OverlayChoice />
    </Sheet>
  )
}
