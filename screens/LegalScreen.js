import { useTranslation } from 'react-i18next'
import ReadingPage from '../components/controls/ReadingPage'

/** The route's `page`: 'terms' or 'privacy'. */
export default function LegalScreen({ navigation, route }) {
  const { t } = useTranslation('legal')
  const { title, passages } = t(route.params.page, { returnObjects: true })
  return <ReadingPage title={title} passages={passages} onBack={navigation.goBack} />
}
