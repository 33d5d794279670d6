// Other ways to read typed words, tried only when they find nothing as they stand.

const FULL_WORDS = new Map(
  Object.entries({
    avda: 'avenida',
    bd: 'boulevard',
    blvd: 'boulevard',
    ct: 'court',
    ft: 'fort',
    hwy: 'highway',
    ln: 'lane',
    mt: 'mount',
    pkwy: 'parkway',
    pza: 'plaza',
    rd: 'road',
    rte: 'route',
    tpke: 'turnpike',
    first: '1st',
    second: '2nd',
    third: '3rd',
    fourth: '4th',
    fifth: '5th',
    sixth: '6th',
    seventh: '7th',
    eighth: '8th',
    ninth: '9th',
    tenth: '10th',
  })
)

const RESPELLINGS = [
  [/\w+/g, (word) => FULL_WORDS.get(word) ?? word],
  [/\bst(e?) (?=[a-z])/g, 'saint$1 '],
  // The data has no flats.
  [/\b(apt|apartment|flat|suite|unit) \w{1,4}\b/g, ''],
  [/\b(no|nr) (?=\d)/g, ''],
  // Rathausstraße5
  [/([a-z]{3})(\d)/g, '$1 $2'],
  // Friedrich Straße is one word, and Spandauerstraße is two.
  [/ (str|strasse|platz)\b/g, '$1'],
  [/\B(str|strasse|platz)\b/g, ' $1'],
  // Muenzstraße, from a keyboard without ü.
  [/([aou])e\B/g, '$1'],
]
// Each respelling that applies doubles their number.
const MAX_SPELLINGS = 8

/** Lists of folded words: first the given one, then each mix of the respellings. */
export function spellingsOf(words) {
  const texts = new Set([words.join(' ')])
  for (const [pattern, replacement] of RESPELLINGS) {
    for (const text of [...texts]) texts.add(text.replace(pattern, replacement))
  }
  const spellings = [...texts].map((text) => text.split(' ').filter(Boolean))
  return spellings.filter((spelling) => spelling.length > 0).slice(0, MAX_SPELLINGS)
}
