// The saved places, which are kept oldest first.

export function withoutPlace(places, id) {
  return places.filter((place) => place.id !== id)
}

/** Adds a place, or puts a deleted one back, where its age belongs. Adding twice adds it once. */
export function withPlace(places, place) {
  const others = withoutPlace(places, place.id)
  const isNewer = ({ createdAt }) => Date.parse(createdAt) > Date.parse(place.createdAt)
  return [...others.filter((other) => !isNewer(other)), place, ...others.filter(isNewer)]
}

/** Applies changes, each with the `id` of its place. One for a deleted place does nothing. */
export function withChanges(places, changes) {
  return places.map((place) => {
    const change = changes.find(({ id }) => id === place.id)
    return change ? { ...place, ...change } : place
  })
}
