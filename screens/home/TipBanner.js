import { useTranslation } from 'react-i18next'
import Banner from '../../components/home/Banner'
import { useHeatMap } from '../../state/useHeatMap'
import { useTip } from '../../state/useTip'

const ICONS = { timeline: 'swap-horizontal', report: 'stats-chart', longPress: 'finger-print' }

export default function TipBanner({ isHidden }) {
  const { t } = useTranslation('home')
  const { tip, dismiss } = useTip()
  const heatMap = useHeatMap()
  // The tips are about the shadow map, and the legend already takes its share of a small screen.
  if (isHidden || !tip || heatMap.isShowing) return null
  return <Banner icon={ICONS[tip]} tone='white' message={t(`tip.${tip}`)} onDismiss={dismiss} />
}
