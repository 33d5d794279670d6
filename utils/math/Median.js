export function medianOf(values) {
  const sorted = [...values].sort((first, second) => first - second)
  const middle = (sorted.length - 1) / 2
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2
}
