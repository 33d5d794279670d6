import { useTranslation } from 'react-i18next'
import Banner from '../../components/home/Banner'
import { useTip } from '../../state/useTip'

const ICONS = { timeline: 'swap-horizontal', report: 'stats-chart', longPress: 'finger-print' }

export default function TipBanner() {
  const { t } = useTranslation('home')
  const { tip, dismiss } = useTip()
  return (
    tip && <Banner icon={ICONS[tip]} tone='white' message={t(`tip.${tip}`)} onDismiss={dismiss} />
  )
}
