// What a plan allows. Every gate in the app asks here.

// The Terms and the Upgrade sheet spell this out in words.
export const FREE_PLACE_LIMIT = 3

const never = () => false

/** Each feature that Pro unlocks, with when the free plan has it too. */
const FREE_ALLOWANCES = {
  otherDays: never,
  hoursOfSun: ({ hoursPreviewUsed }) => !hoursPreviewUsed,
  annualSunlight: never,
  structures: never,
  spotHeight: never,
  spotYear: never,
  sunArc: never,
  morePlaces: (plan, { placeCount }) => placeCount < FREE_PLACE_LIMIT,
}

export const PRO_FEATURES = Object.keys(FREE_ALLOWANCES)

/**
 * Whether a plan `{isPro, hoursPreviewUsed}` allows one of `PRO_FEATURES`.
 * 'morePlaces' needs `usage.placeCount`: how many places are older than the one to save or edit.
 */
export function planAllows(plan, feature, usage) {
  return FREE_ALLOWANCES[feature](plan, usage) || plan.isPro
}
