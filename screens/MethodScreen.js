import { useTranslation } from 'react-i18next'
import ReadingPage from '../components/controls/ReadingPage'
import { useFormat } from '../state/useFormat'
import { STOREY_HEIGHT_M } from '../utils/area/Heights'
import { DEFAULT_TREE_HEIGHT_M } from '../utils/area/Trees'
import { COVERAGE_RADIUS_M } from '../utils/shadow/Coverage'
import { MAX_SHADOW_M } from '../utils/shadow/ShadowRule'
import { DAY_STEP_MINUTES, YEAR_STEP_MINUTES } from '../utils/sunHours/SunSteps'

/** How the figures are made, and what they leave out. */
export default function MethodScreen({ navigation }) {
  const { t } = useTranslation('settings')
  const format = useFormat()
  const figures = {
    storey: format.length(STOREY_HEIGHT_M, 1),
    longestShadow: format.length(MAX_SHADOW_M),
    tree: format.length(DEFAULT_TREE_HEIGHT_M),
    coverage: format.length(COVERAGE_RADIUS_M),
    dayStep: DAY_STEP_MINUTES,
    yearStep: YEAR_STEP_MINUTES,
  }
  return (
    <ReadingPage
      title={t('method.title')}
      passages={t('method.passages', { returnObjects: true, ...figures })}
      onBack={navigation.goBack}
    />
  )
}
