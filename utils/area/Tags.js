const NO_VALUES = new Set(['', 'no', 'false', '0', 'none', 'null'])

const plainKeyOf = (key) =>
  key
    .trim()
    .toLowerCase()
    .replace(/[:\s-]/g, '_')

/**
 * Properties in one spelling: `Building:Levels` becomes `building_levels`, and each value is
 * trimmed text, empty for a null.
 */
export function tagsOf(properties) {
  const tags = {}
  for (const key in properties) {
    const value = properties[key]
    tags[plainKeyOf(key)] = typeof value === 'object' ? '' : String(value).trim()
  }
  return tags
}

/** Whether a tag is there and says something other than "no". */
export function isSet(value) {
  return value !== undefined && !NO_VALUES.has(value.toLowerCase())
}
