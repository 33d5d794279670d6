import { screen } from '@testing-library/react-native'
import { press, relaunch, renderApp } from './support/renderApp'

async function openSettings(options) {
  const services = await renderApp({ casters: [], ...options })
  await press('Settings')
  return services
}

test('units start from the device’s region', async () => {
  await openSettings({ preferences: { units: 'imperial' } })
  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked()
})

test('chosen units outlast a relaunch', async () => {
  const services = await openSettings()
  await press('Imperial', 'radio')
  await relaunch(services)
  await press('Settings')
  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked()
})

test('the method page gives its lengths in the chosen units', async () => {
  await openSettings({ preferences: { units: 'imperial' } })
  await press('How figures are made')
  expect(screen.getByText(/10\.8\sft a floor/)).toBeOnTheScreen()
})

test('the app speaks the first of the device’s languages that it knows', async () => {
  await renderApp({ casters: [], preferences: { languageTags: ['de-DE', 'es-MX', 'en-US'] } })
  expect(screen.getByRole('button', { name: 'Ajustes' })).toBeOnTheScreen()
})

test('dates follow the device’s region', async () => {
  await renderApp({ casters: [], preferences: { languageTags: ['en-US'] } })
  expect(screen.getByText(/^Mon, Jun 21 · /)).toBeOnTheScreen()
})

test('choosing a language changes the open page at once', async () => {
  await openSettings()
  await press('Français', 'radio')
  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen()
})

test('the data credits name OpenStreetMap', async () => {
  await openSettings()
  await press('Data credits')
  expect(screen.getByText(/^© OpenStreetMap contributors/)).toBeOnTheScreen()
})

test('the version is the device’s installed one', async () => {
  await openSettings()
  expect(screen.getByText('Version 1.2.3 (4)')).toBeOnTheScreen()
})
