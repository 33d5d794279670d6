import { useTranslation } from 'react-i18next'
import ReadingPage from '../components/controls/ReadingPage'

export default function CreditsScreen({ navigation }) {
  const { t } = useTranslation('settings')
  return (
    <ReadingPage
      title={t('credits.title')}
      passages={t('credits.passages', { returnObjects: true })}
      onBack={navigation.goBack}
    />
  )
}
