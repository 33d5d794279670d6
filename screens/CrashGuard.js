import * as SplashScreen from 'expo-splash-screen'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import Button from '../components/controls/Button'
import EmptyState from '../components/controls/EmptyState'
import { useStore } from '../state/useStored'

function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation('home')
  const store = useStore()

  // If the viewed place caused the crash, restoring the stored view would only crash again.
  function restartElsewhere() {
    store.update('viewState', () => ({}))
    resetErrorBoundary()
  }

  return (
    <ScrollView className='bg-dock' contentContainerClassName='grow'>
      <EmptyState icon='cloudy-outline' message={t('crash.title')} detail={t('crash.detail')}>
        <Button label={t('crash.restart')} onPress={() => resetErrorBoundary()} />
        <Button kind='link' label={t('crash.resetView')} onPress={restartElsewhere} />
      </EmptyState>
    </ScrollView>
  )
}

/** After an error in rendering, offers to start its children afresh from what is stored. */
export default function CrashGuard({ children }) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={() => SplashScreen.hide()}>
      {children}
    </ErrorBoundary>
  )
}
