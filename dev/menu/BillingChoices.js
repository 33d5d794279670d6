import { useState } from 'react'
import Button from '../../components/controls/Button'
import ChoicePills from '../../components/controls/ChoicePills'
import Titled from '../../components/controls/Titled'

const BEHAVIOURS = [
  { value: 'success', label: 'Success' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'pending', label: 'Pending' },
  { value: 'error', label: 'Error' },
  { value: 'unavailable', label: 'Store unavailable' },
]

const ACCOUNT_CHANGES = {
  'Grant a subscription': (billing) => billing.setOwned('subscription'),
  'Grant the lifetime purchase': (billing) => billing.setOwned('lifetime'),
  'Expire the subscription': (billing) => billing.expireSubscription(),
  'Refund everything': (billing) => billing.setOwned('none'),
}

/** How the stand-in store answers, and what its account owns. */
export default function BillingChoices({ services: { billing, clock } }) {
  const [behaviour, setBehaviour] = useState(billing.getBehaviour)

  function chooseBehaviour(chosen) {
    billing.setBehaviour(chosen)
    setBehaviour(chosen)
  }

  async function changeAccount(change) {
    await change(billing)
    // A jump of the clock makes the app ask the store again, as a return to the foreground does.
    clock.set(clock.now())
  }

  return (
    <>
      <Titled title='Next purchase'>
        <ChoicePills
          label='Next purchase'
          options={BEHAVIOURS}
          value={behaviour}
          onChange={chooseBehaviour}
        />
      </Titled>
      <Titled title='Store account'>
        {Object.entries(ACCOUNT_CHANGES).map(([label, change]) => (
          <Button
            key={label}
            kind='secondary'
            label={label}
            onPress={() => changeAccount(change)}
          />
        ))}
      </Titled>
    </>
  )
}
