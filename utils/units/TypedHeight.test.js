import { parseHeight, toTypedHeight } from './TypedHeight'

test.each([
  ['12', 12],
  [' 12 ', 12],
  ['2.5', 2.5],
  ['2,5', 2.5],
  [',5', 0.5],
  ['12.', 12],
  ['١٢٫٥', 12.5],
  ['۴۰', 40],
  ['0', 0],
  ['500', 500],
])('reads "%s" as %d m', (text, heightM) => {
  expect(parseHeight(text, 'metric')).toEqual({ status: 'ok', heightM })
})

test.each([
  ['', 'blank'],
  ['  ', 'blank'],
  ['tall', 'notANumber'],
  ['.', 'notANumber'],
  ['1e2', 'notANumber'],
  ['0x10', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['1,200', 'tooManyDecimals'],
  ['-1', 'outOfRange'],
  ['-0', 'outOfRange'],
  ['500.01', 'outOfRange'],
])('refuses "%s" as %s', (text, status) => {
  expect(parseHeight(text, 'metric')).toEqual({ status })
})

test('takes feet and gives metres', () => {
  expect(parseHeight('100', 'imperial').heightM).toBeCloseTo(30.48)
})

test('puts the limit of 500 m between 1,640 and 1,641 feet', () => {
  expect(parseHeight('1640', 'imperial').status).toBe('ok')
  expect(parseHeight('1641', 'imperial').status).toBe('outOfRange')
})

test('takes back the feet that it shows for the greatest height', () => {
  expect(parseHeight(toTypedHeight(500, 'imperial', 'en-US'), 'imperial').heightM).toBe(500)
})

test('shows a height with the decimal mark of the user’s region', () => {
  expect(toTypedHeight(23.1, 'metric', 'fr-FR')).toBe('23,1')
})
