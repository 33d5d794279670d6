import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Tappable from '../../components/controls/Tappable'
import Typography from '../../components/controls/Typography'
import FeatureList from '../../components/upgrade/FeatureList'
import { useAreas } from '../../state/useAreas'
import { useEntitlement } from '../../state/useEntitlement'
import { useSheet } from '../../state/useSheet'
import PlanStatus from './PlanStatus'

function SmallLink({ label, onPress }) {
  return (
    <Tappable className='min-h-11 min-w-11 items-center justify-center px-1' onPress={onPress}>
      <Typography variant='body' tone='accent'>
        {label}
      </Typography>
    </Tappable>
  )
}

/** What Pro is, where it works and what the stores require, around its children: the products. */
export default function Offer({ feature, onRestore, children }) {
  const { t } = useTranslation('upgrade')
  const { standing } = useEntitlement()
  const { openSheet } = useSheet()
  const bundledAreas = useAreas().areas.filter((area) => area.isBundled)

  return (
    <>
      {standing !== 'free' && (
        <View className='rounded-2xl bg-page'>
          <PlanStatus />
        </View>
      )}
      <FeatureList askedFeature={feature} />
      {children}
      <View className='-mb-3 gap-2'>
        <Typography variant='body' tone='soft'>
          {t('coverage', { areas: bundledAreas.map((area) => area.name).join(', ') })}
        </Typography>
        <Typography variant='caption' tone='muted'>
          {t('smallPrint')}
        </Typography>
        <View className='flex-row flex-wrap justify-around'>
          <SmallLink label={t('restore')} onPress={onRestore} />
          {['terms', 'privacy'].map((page) => (
            <SmallLink
              key={page}
              label={t(`legal:${page}.link`)}
              onPress={() => openSheet('legal', { page })}
            />
          ))}
        </View>
      </View>
    </>
  )
}
