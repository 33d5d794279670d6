// The rule for names that people give to places and areas.

export const MAX_NAME_LENGTH = 60

// Spaces, and the marks of no width that come along with pasted text.
const NOTHING_VISIBLE = /^[\s\u200b-\u200f\u2060]*$/

/** A name as it is stored: on one line, with no space at either end. */
export function tidyName(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim()
}

/** 'blank', 'tooLong' or null. Length is in Unicode characters, so 😎 and 𠮷 each count once. */
export function findNameProblem(text) {
  if (NOTHING_VISIBLE.test(text)) return 'blank'
  return Array.from(tidyName(text)).length > MAX_NAME_LENGTH ? 'tooLong' : null
}
