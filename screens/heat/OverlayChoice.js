import { useTranslation } from 'react-i18next'
import ChoicePills from '../../components/controls/ChoicePills'
import Titled from '../../components/controls/Titled'
import Typography from '../../components/controls/Typography'
import { useEntitlement } from '../../state/useEntitlement'
import { OVERLAY_FEATURES, useHeatMap } from '../../state/useHeatMap'
import HoursRangeChoice from './HoursRangeChoice'

/** The overlay half of the Layers sheet: shadows, hours of sun with its range, or the year. */
export default function OverlayChoice() {
  const { t } = useTranslation('heat')
  const { allows } = useEntitlement()
  const { choice, choose, showShadows } = useHeatMap()
  const heatOptions = Object.entries(OVERLAY_FEATURES).map(([value, feature]) => ({
    value,
    label: t(`overlays.${value}`),
    isLocked: !allows(feature),
  }))

  return (
    <>
      <Titled title={t('overlay')}>
        <ChoicePills
          label={t('overlay')}
          options={[{ value: 'shadow', label: t('overlays.shadow') }, ...heatOptions]}
          value={choice.overlay}
          onChange={(overlay) => (overlay === 'shadow' ? showShadows() : choose({ overlay }))}
        />
        <Typography variant='body' tone='muted' className='px-1'>
          {t(`about.${choice.overlay}`)}
        </Typography>
      </Titled>
      {choice.overlay === 'hours' && <HoursRangeChoice />}
    </>
  )
}
