import { useTranslation } from 'react-i18next'
import ListRow from '../../components/controls/ListRow'
import { useEntitlement } from '../../state/useEntitlement'
import { useFormat } from '../../state/useFormat'
import { useViewedDay } from '../../state/useViewedTime'
import { OFFLINE_TRUST_DAYS } from '../../utils/plan/Entitlement'

/** A row that names the user's plan and, if Pro has ended or is paused, says why. */
export default function PlanStatus() {
  const { t } = useTranslation('upgrade')
  const format = useFormat()
  const { timeZone } = useViewedDay()
  const { isPro, standing, expiresAt } = useEntitlement()
  const date = expiresAt && format.date(Date.parse(expiresAt), timeZone, { withYear: true })
  return (
    <ListRow
      icon={isPro ? 'sparkles' : 'sunny-outline'}
      iconTone={isPro ? 'accent' : 'sun'}
      title={t(`plan.${standing}.title`)}
      detail={t(`plan.${standing}.detail`, { date, days: OFFLINE_TRUST_DAYS })}
    />
  )
}
