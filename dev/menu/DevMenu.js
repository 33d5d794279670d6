import { I18nextProvider } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import Button from '../../components/controls/Button'
import ChoicePills from '../../components/controls/ChoicePills'
import Page, { PageBody } from '../../components/controls/Page'
import Titled from '../../components/controls/Titled'
import { createI18n } from '../../localization/i18n'
import BillingChoices from './BillingChoices'
import { SWITCHES } from './Switches'

const english = createI18n('en')

function SwitchChoice({ name, choice, onChoose }) {
  const { title, options } = SWITCHES[name]
  const pills = Object.entries(options).map(([value, label]) => ({ value, label }))
  return (
    <Titled title={title}>
      <ChoicePills
        label={title}
        options={pills}
        value={choice ?? pills[0].value}
        onChange={(value) => onChoose(name, value)}
      />
    </Titled>
  )
}

/** A page over the app that steers its stand-ins. */
export default function DevMenu({ services, choices, onChoose, onRelaunch, onReinstall, onClose }) {
  return (
    <I18nextProvider i18n={english}>
      <SafeAreaProvider style={StyleSheet.absoluteFill}>
        <Page title='Dev menu' onBack={onClose}>
          <PageBody>
            <Titled title='App'>
              <Button kind='secondary' label='Relaunch' onPress={onRelaunch} />
              <Button
                kind='danger'
                label='Erase stored records and relaunch'
                onPress={onReinstall}
              />
            </Titled>
            {Object.keys(SWITCHES).map((name) => (
              <SwitchChoice key={name} name={name} choice={choices[name]} onChoose={onChoose} />
            ))}
            <BillingChoices services={services} />
          </PageBody>
        </Page>
      </SafeAreaProvider>
    </I18nextProvider>
  )
}
