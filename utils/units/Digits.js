// A phone set to Arabic or Persian has a number pad with only these.
const EASTERN_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹'
const EASTERN_DIGIT = new RegExp(`[${EASTERN_DIGITS}]`, 'g')
const EASTERN_DECIMAL_MARK = /\u066b/g

export function withWesternDigits(text) {
  return text
    .replace(EASTERN_DIGIT, (digit) => EASTERN_DIGITS.indexOf(digit) % 10)
    .replace(EASTERN_DECIMAL_MARK, '.')
}
