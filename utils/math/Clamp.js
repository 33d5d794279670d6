/** The nearest number to `value` from `lowest` to `highest`. */
export function clamp(value, lowest, highest) {
  return Math.min(highest, Math.max(lowest, value))
}
