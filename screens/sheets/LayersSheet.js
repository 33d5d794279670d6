import { useTranslation } from 'react-i18next'
import { useHeatMap } from '../../state/useHeatMap'
import HeatFooter from '../heat/HeatFooter'
import OverlayChoice from '../heat/OverlayChoice'
import ViewModeChoice from '../map/ViewModeChoice'
import Sheet from './Sheet'

/** Chooses how the map is seen and what is drawn over it. */
export default function LayersSheet() {
  const { t } = useTranslation('home')
  const isHeatChosen = useHeatMap().status !== 'off'
  return (
    <Sheet
      icon='layers-outline'
      title={t('toolbar.layers')}
      footer={isHeatChosen && <HeatFooter />}
      showsMap
      followsGrowth
    >
      <ViewModeChoice />
      <OverlayChoice />
    </Sheet>
  )
}
