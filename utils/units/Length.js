// Lengths are stored in metres. `units` is 'metric' or 'imperial', and only changes what is shown.

export const METRES_PER_FOOT = 0.3048

const UNITS = {
  metric: { unit: 'm', sizeM: 1 },
  imperial: { unit: 'ft', sizeM: METRES_PER_FOOT },
}

/** A length as `{value, unit}` in the user's units, unrounded. `unit` is 'm' or 'ft'. */
export function toDisplayLength(lengthM, units) {
  const { unit, sizeM } = UNITS[units]
  return { value: lengthM / sizeM, unit }
}

/** The metres in a number of the user's units. */
export function toMetres(value, units) {
  return value * UNITS[units].sizeM
}
