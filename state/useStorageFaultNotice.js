import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { showError } from './Notices'
import { useStore } from './useStored'

/** Tells the user, once a launch, when something stored didn't open whole. */
export function useStorageFaultNotice() {
  const { t } = useTranslation('storage')
  const [fault] = useStore().faults
  const tell = useEffectEvent(() =>
    showError(t(`notRead.${fault.name}`), t(`reason.${fault.status}`))
  )
  useEffect(() => {
    if (fault) tell()
  }, [fault])
}
