import { useTranslation } from 'react-i18next'
import ReadingPage from '../components/controls/ReadingPage'
import { useFormat } from '../state/useFormat'

/** How the figures are made, and what they leave out. */
export default function MethodScreen({ navigation }) {
  const { t } = useTranslation('settings')
  const format = useFormat()
  const lengths = {
    storey: format.length(3.3, 1),
    longestShadow: format.length(2000),
    tree: format.length(9),
    coverage: format.length(200),
  }
  return (
    <ReadingPage
      title={t('method.title')}
      passages={t('method.passages', { returnObjects: true, ...lengths })}
      onBack={navigation.goBack}
    />
  )
}
