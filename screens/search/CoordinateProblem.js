import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { hideMessage } from 'react-native-flash-message'
import EmptyState from '../../components/controls/EmptyState'
import { showError } from '../../state/Notices'

/** Flashes what is wrong with typed coordinates, and shows how to mend them until they are. */
export default function CoordinateProblem({ status, reason }) {
  const { t } = useTranslation('search')
  const problem = t(status)

  useEffect(() => {
    showError(problem)
    return () => hideMessage()
  }, [problem])

  return <EmptyState icon='locate-outline' message={t(`advice.${reason ?? status}`)} />
}
