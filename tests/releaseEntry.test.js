// Starts index.js with its real services. Only the native modules under them are replaced.

import AsyncStorage from '@react-native-async-storage/async-storage'
import { render, screen } from '@testing-library/react-native'
import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import * as Location from 'expo-location'
import { getNetworkStateAsync } from 'expo-network'
import { Platform } from 'react-native'
import { BERLIN } from '../dev/location.fake'
import '../index'
import { readBadge } from './support/badge'
import { press, settle, startFakeTimers, typeInto } from './support/renderApp'

jest.mock('../global.css', () => ({}))
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }))
jest.mock('expo-constants', () => ({ expoConfig: null }))
jest.mock('expo-location')
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: () => ({ remove() {} }),
}))
jest.mock('react-native-maps', () => ({ __esModule: true, default: () => null }))

const [[Shadehour]] = registerRootComponent.mock.calls

async function launchRelease() {
  render(<Shadehour />)
  await settle(2000)
}

beforeEach(async () => {
  startFakeTimers()
  jest.setSystemTime(Date.parse('2027-06-21T13:00:00+02:00'))
  await AsyncStorage.clear()
  Constants.expoConfig = { extra: { hasGoogleMapsKey: { ios: true, android: true } } }
  getNetworkStateAsync.mockResolvedValue({ isConnected: true })
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true })
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: BERLIN.lat, longitude: BERLIN.lon },
  })
})

test('the release finds the user and judges the spot by the bundled buildings', async () => {
  await launchRelease()
  expect(readBadge().light).toBe('In sun')
})

test('the release gives up on a fix that never comes', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}))
  await launchRelease()
  await settle(12_000)
  expect(screen.getByText(/^Can’t find you/)).toBeOnTheScreen()
})

test('the release knows that it started offline', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false })
  await launchRelease()
  await press('Search')
  await typeInto('Search for a place', 'Lyon')
  expect(screen.getByText('Offline – try again later')).toBeOnTheScreen()
})

test('the release sells nothing until a store is connected', async () => {
  await launchRelease()
  await press('Draw')
  expect(screen.getByText('Store unavailable')).toBeOnTheScreen()
})

test('a release built without a map key names the key', async () => {
  Constants.expoConfig = { extra: { hasGoogleMapsKey: { ios: false, android: false } } }
  await launchRelease()
  expect(
    screen.getByText(new RegExp(`GOOGLE_MAPS_${Platform.OS.toUpperCase()}_KEY`))
  ).toBeOnTheScreen()
})
