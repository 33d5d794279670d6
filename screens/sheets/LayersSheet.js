import { useTranslation } from 'react-i18next'
import OverlayChoice from './OverlayChoice'
import Sheet from './Sheet'
import ViewModeChoice from './ViewModeChoice'

/** Chooses how the map is seen and what is drawn over it. */
export default function LayersSheet() {
  const { t } = useTranslation('home')
  return (
    <Sheet icon='layers-outline' title={t('toolbar.layers')}>
      <ViewModeChoice />
      <OverlayChoice />
    </Sheet>
  )
}
