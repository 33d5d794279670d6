/** A share from 0 to 1, as a style's percentage. */
export const toPercent = (share) => `${share * 100}%`
