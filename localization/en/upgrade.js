export default {
  title: 'Shadehour Pro',
  alsoIncluded: 'Also included',
  included: 'Included',
  features: {
    otherDays: {
      name: 'Any date',
      detail: 'The free plan shows today. Pro shows midwinter, midsummer and every day between.',
    },
    hoursOfSun: {
      name: 'Hours of sun',
      detail: 'You have used your free preview. Pro maps the hours of sun as often as you like.',
    },
    annualSunlight: {
      name: 'Annual sunlight',
      detail: 'Map a whole year of sun on every street, garden and roof.',
    },
    structures: {
      name: 'Shadow calculator',
      detail: 'Draw a building or erase one, and see the shadows change at once.',
    },
    spotHeight: {
      name: 'Sun on any floor',
      detail: 'Check a window or a balcony at its own height, not from the street.',
    },
    spotYear: {
      name: 'A spot’s whole year',
      detail: 'See when one spot gets sun, month by month and hour by hour.',
    },
    sunArc: {
      name: 'Sun arc',
      detail: 'Drag the sun along its path across the sky to set the time.',
    },
    morePlaces: {
      name: 'Unlimited places',
      detail: 'The free plan keeps three places. Pro saves and edits as many as you need.',
    },
  },
  coverage:
    'Building or tree data is included for these areas only: {{areas}}. Elsewhere, add your area from a file for free, or draw it with Pro.',
  products: {
    month: { name: 'Monthly', terms: 'per month', buy: 'Subscribe for {{price}} a month' },
    year: { name: 'Yearly', terms: 'per year', buy: 'Subscribe for {{price}} a year' },
    lifetime: { name: 'Lifetime', terms: 'paid once', buy: 'Buy for {{price}}' },
  },
  smallPrint:
    'A subscription renews automatically at the same price unless you cancel at least 24 hours before it ends, in your store account’s subscriptions. Today’s map works without paying.',
  restore: 'Restore purchases',
  continue: 'Continue',
  backToOffer: 'Back to the offer',
  waiting: 'Waiting for the store…',
  results: {
    success: { title: 'Pro is unlocked', detail: 'Thank you. Every feature is now yours.' },
    restored: { title: 'Purchase restored', detail: 'Pro is unlocked on this device.' },
    cancel: { title: 'Purchase cancelled', detail: 'You were not charged.' },
    pending: {
      title: 'Waiting for approval',
      detail: 'Pro unlocks by itself once the payment is approved. There is no need to buy again.',
    },
    error: {
      title: 'The purchase failed',
      detail: 'You are still on the free plan. Check your payment method, then try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      detail: 'This store account has no active purchase. Check that it is the one you paid with.',
    },
    unavailable: {
      title: 'Store unavailable',
      detail: 'The store can’t be reached. Check your connection, or try again later.',
    },
  },
  plan: {
    heading: 'Plan',
    upgrade: 'Upgrade to Pro',
    free: { title: 'Free', detail: 'Today’s map, search and three saved places' },
    lifetime: { title: 'Pro, lifetime', detail: 'Every feature, with nothing more to pay' },
    subscription: {
      title: 'Pro, subscription',
      detail: 'Paid until {{date}}. Manage or cancel it in your store account.',
    },
    expired: {
      title: 'Free',
      detail: 'Your subscription ended on {{date}}. Your places and structures are kept.',
    },
    unverified: {
      title: 'Pro is paused',
      detail:
        'The store has not confirmed your purchase for {{days}} days. Pro returns as soon as it can be reached.',
    },
  },
}
