import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PRO_FEATURES } from '../../utils/plan/Plan'
import Icon from '../controls/Icon'
import Titled from '../controls/Titled'
import Typography from '../controls/Typography'

const FEATURE_ICONS = {
  otherDays: 'calendar-outline',
  hoursOfSun: 'time-outline',
  annualSunlight: 'sunny-outline',
  structures: 'shapes-outline',
  spotHeight: 'business-outline',
  spotYear: 'bar-chart-outline',
  sunArc: 'partly-sunny-outline',
  morePlaces: 'bookmarks-outline',
}

function AskedFeature({ feature }) {
  const { t } = useTranslation('upgrade')
  return (
    <View accessible className='flex-row items-center gap-3 rounded-2xl bg-sunTint p-3'>
      <View className='h-12 w-12 items-center justify-center rounded-full bg-sun'>
        <Icon name={FEATURE_ICONS[feature]} sizePt={24} tone='ink' />
      </View>
      <View className='flex-1 gap-0.5'>
        <Typography variant='readout'>{t(`features.${feature}.name`)}</Typography>
        <Typography variant='body' tone='soft'>
          {t(`features.${feature}.detail`)}
        </Typography>
      </View>
    </View>
  )
}

/** What Pro unlocks, led by the feature that the user asked for, if any. */
export default function FeatureList({ askedFeature }) {
  const { t } = useTranslation('upgrade')
  const others = PRO_FEATURES.filter((feature) => feature !== askedFeature)
  return (
    <>
      {askedFeature && <AskedFeature feature={askedFeature} />}
      <Titled title={t(askedFeature ? 'alsoIncluded' : 'included')}>
        <View className='flex-row flex-wrap gap-y-2'>
          {others.map((feature) => (
            <View key={feature} className='w-1/2 flex-row items-center gap-2 pl-1'>
              <Icon name={FEATURE_ICONS[feature]} sizePt={17} tone='accent' />
              <Typography variant='body' className='flex-1'>
                {t(`features.${feature}.name`)}
              </Typography>
            </View>
          ))}
        </View>
      </Titled>
    </>
  )
}
