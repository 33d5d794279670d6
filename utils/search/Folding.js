// Brings names and typed text to one spelling, so that case, accents and punctuation never matter.

// Accents, Hebrew points and Arabic vowel signs, once Unicode has split them from their letters.
const MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]/g
const APOSTROPHES = /[`´‘’ʻʼʾʿ]/g
// Every ASCII sign, and the Latin-1, general and East Asian punctuation.
const SEPARATORS = /[\s!-/:-@[-`{-¿\u2000-\u206f\u3000-\u3002\u30fb]+/g
// Thai, Japanese, Chinese and emoji, in which a word can start anywhere.
const UNSPACED = /^[\u0e00-\u0e7f\u2600-\u9fff\ud800-\udbff]/

// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ς: 'σ',
}
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g')

/** Plain lower-case words with one space between: "L’Haÿ-les-Roses" gives "l hay les roses". */
export function fold(text) {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter])
    .replace(/\b([dl])'/g, '$1 ')
    .replace(/'/g, '')
    .replace(SEPARATORS, ' ')
    .trim()
}

export function wordsOf(text) {
  return fold(text).split(' ').filter(Boolean)
}

/** Whether a word of the folded text starts with `start`. */
export function hasWordStarting(folded, start) {
  if (!folded.includes(start)) return false
  return folded.startsWith(start) || folded.includes(` ${start}`) || UNSPACED.test(start)
}

/** `(text) → items`: those whose `name` has a word starting with each typed word. */
export function createNameFilter(items) {
  let foldedNames
  return (text) => {
    const words = wordsOf(text)
    // A name of signs alone folds to nothing, and can only be found as it is written.
    if (words.length === 0) return items.filter(({ name }) => name.includes(text))
    foldedNames ??= items.map(({ name }) => fold(name))
    return items.filter((_, index) =>
      words.every((word) => hasWordStarting(foldedNames[index], word))
    )
  }
}
