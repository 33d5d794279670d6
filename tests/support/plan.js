// Getting Pro and losing it, as a user does.

import { screen } from '@testing-library/react-native'
import { setAppState } from './phone'
import { pressInTurn, settle } from './renderApp'

export const queryUpgradeSheet = () => screen.queryByRole('heading', { name: 'Shadehour Pro' })

/** Subscribes in the open Upgrade sheet, and goes on with what was gated. */
export const buyPro = () => pressInTurn(/^Subscribe/, 'Continue')

/** Comes back to the foreground, which is when the app asks the store again. */
export async function returnToApp() {
  await setAppState('active')
  await settle()
}

export async function endSubscription({ billing }) {
  await billing.expireSubscription()
  await returnToApp()
}
