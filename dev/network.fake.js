/** A network whose airplane mode can be switched. */
export function createFakeNetwork(startsOnline = true) {
  const listeners = new Set()
  let isOnline = startsOnline

  return {
    watch(onChange) {
      listeners.add(onChange)
      onChange(isOnline)
      return () => listeners.delete(onChange)
    },
    setOnline(isNowOnline) {
      isOnline = isNowOnline
      listeners.forEach((onChange) => onChange(isOnline))
    },
  }
}
