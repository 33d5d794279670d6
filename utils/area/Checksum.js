const FNV_OFFSET = 0x811c9dc5
const FNV_PRIME = 0x01000193

/** A short name for a text's content (FNV-1a). It tells texts apart; it is no security measure. */
export function checksumOf(text) {
  let hash = FNV_OFFSET
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), FNV_PRIME)
  return (hash >>> 0).toString(36)
}
