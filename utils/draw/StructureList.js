// Changes to the stored list of structures, which runs from the newest to the oldest.

/** What a structure does: a 'block' casts, an 'eraser' removes, a 'correction' sets a height. */
export function kindOfStructure({ correctsCasterId, heightM }) {
  if (correctsCasterId) return 'correction'
  return heightM === 0 ? 'eraser' : 'block'
}

export function withoutStructure(structures, id) {
  return structures.filter((structure) => structure.id !== id)
}

/** The list with this structure in its place by age, and no other of its id. */
export function withStructure(structures, added) {
  const isListed = structures.some(({ id }) => id === added.id)
  if (isListed) return structures.map((listed) => (listed.id === added.id ? added : listed))
  return [added, ...structures].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
}

/**
 * The list after saving `fields` at the instant `now`. A building has at most one correction, and
 * a structure that was off comes on, so that the change can be seen.
 */
export function withSavedStructure(structures, fields, now) {
  const isSame = ({ id, correctsCasterId }) =>
    correctsCasterId ? correctsCasterId === fields.correctsCasterId : id === fields.id
  const updatedAt = new Date(now).toISOString()
  const fresh = { id: fields.id, label: null, createdAt: updatedAt }
  const earlier = structures.find(isSame) ?? fresh
  const { isOff, ...saved } = { ...earlier, ...fields, id: earlier.id, updatedAt }
  return withStructure(structures, saved)
}
