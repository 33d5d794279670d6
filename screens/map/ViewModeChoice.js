import { useTranslation } from 'react-i18next'
import ChoicePills from '../../components/controls/ChoicePills'
import Titled from '../../components/controls/Titled'
import { useCamera, useCameraActions } from '../../state/useCamera'
import { VIEW_MODES } from '../../utils/camera/Views'

const ICONS = { '2d': 'map-outline', '3d': 'cube-outline', satellite: 'earth-outline' }

/** The Layers sheet's choice of 2D, 3D or satellite. */
export default function ViewModeChoice() {
  const { t } = useTranslation('map')
  const { mode } = useCamera()
  const { setMode } = useCameraActions()
  const options = VIEW_MODES.map((value) => ({
    value,
    label: t(`mode.${value}`),
    icon: ICONS[value],
  }))

  return (
    <Titled title={t('view')}>
      <ChoicePills label={t('view')} options={options} value={mode} onChange={setMode} />
    </Titled>
  )
}
