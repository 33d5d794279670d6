import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import CardGroup from '../components/controls/CardGroup'
import ChoicePills from '../components/controls/ChoicePills'
import LinkRow from '../components/controls/LinkRow'
import Page, { PageBody } from '../components/controls/Page'
import Typography from '../components/controls/Typography'
import Wordmark from '../components/home/Wordmark'
import { LANGUAGE_NAMES } from '../localization/i18n'
import { useServices } from '../state/useServices'
import { useSettings } from '../state/useSettings'
import PlanGroup from './upgrade/PlanGroup'

function ChoiceGroup({ title, ...choice }) {
  return (
    <CardGroup title={title}>
      <View className='p-3'>
        <ChoicePills label={title} {...choice} />
      </View>
    </CardGroup>
  )
}

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings')
  const { device } = useServices()
  const settings = useSettings()
  const open = (screen, params) => () => navigation.navigate(screen, params)

  const unitOptions = ['metric', 'imperial'].map((value) => ({ value, label: t(value) }))
  const languageOptions = [
    { value: null, label: t('deviceLanguage') },
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label })),
  ]

  return (
    <Page title={t('title')} onBack={navigation.goBack}>
      <PageBody>
        <PlanGroup />
        <ChoiceGroup
          title={t('units')}
          options={unitOptions}
          value={settings.units}
          onChange={(units) => settings.changeSettings({ units })}
        />
        <ChoiceGroup
          title={t('language')}
          options={languageOptions}
          value={settings.language}
          onChange={(language) => settings.changeSettings({ language })}
        />
        <CardGroup title={t('mapData')}>
          <LinkRow
            icon='map-outline'
            title={t('areas')}
            detail={t('areasDetail')}
            onPress={open('Areas')}
          />
          <LinkRow
            icon='shapes-outline'
            title={t('structures')}
            detail={t('structuresDetail')}
            onPress={open('Structures')}
          />
        </CardGroup>
        <CardGroup title={t('about')}>
          <LinkRow icon='calculator-outline' title={t('method.title')} onPress={open('Method')} />
          <LinkRow icon='library-outline' title={t('credits.title')} onPress={open('Credits')} />
          <LinkRow
            icon='document-text-outline'
            title={t('terms')}
            onPress={open('Legal', { page: 'terms' })}
          />
          <LinkRow
            icon='shield-checkmark-outline'
            title={t('privacy')}
            onPress={open('Legal', { page: 'privacy' })}
          />
        </CardGroup>
        <View className='items-center gap-1 pb-2'>
          <Wordmark />
          <Typography variant='body' tone='muted' className='text-center'>
            {t('tagline')}
          </Typography>
          <Typography variant='body' tone='muted' selectable>
            {t('version', { version: device.version })}
          </Typography>
        </View>
      </PageBody>
    </Page>
  )
}
