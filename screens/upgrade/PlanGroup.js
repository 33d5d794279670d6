import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import CardGroup from '../../components/controls/CardGroup'
import LinkRow from '../../components/controls/LinkRow'
import ListRow from '../../components/controls/ListRow'
import { colors } from '../../components/theme'
import PurchaseResult from '../../components/upgrade/PurchaseResult'
import { usePurchase } from '../../state/useBilling'
import { useEntitlement } from '../../state/useEntitlement'
import { useSheet } from '../../state/useSheet'
import PlanStatus from './PlanStatus'

/** The purchase status, with Upgrade and Restore. */
export default function PlanGroup() {
  const { t } = useTranslation('upgrade')
  const { isPro } = useEntitlement()
  const { openSheet } = useSheet()
  const { restore, isWaiting, result, clearResult } = usePurchase()

  function offerPro() {
    clearResult()
    openSheet('upgrade')
  }

  return (
    <CardGroup title={t('plan.heading')}>
      <PlanStatus />
      {!isPro && (
        <LinkRow icon='sparkles' iconTone='accent' title={t('plan.upgrade')} onPress={offerPro} />
      )}
      <ListRow icon='refresh' title={t('restore')} aria-busy={isWaiting} onPress={restore}>
        {isWaiting && <ActivityIndicator color={colors.accent} />}
      </ListRow>
      {result && <PurchaseResult result={result} isRow />}
    </CardGroup>
  )
}
