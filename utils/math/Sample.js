/** At most `maxCount` of the items, evenly spread over the list. */
export function sampleOf(items, maxCount) {
  const stride = Math.ceil(items.length / maxCount)
  return items.filter((_, index) => index % stride === 0)
}
