import { colors, uvColors } from './theme'

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722]
const TEXT_TONES = ['white', 'soft', 'muted', 'accent', 'sun', 'shade', 'error']

// Both as WCAG 2 defines them.
function luminanceOf(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, channel) => sum + value * LUMINANCE_WEIGHTS[channel], 0)
}

function contrastOf(...hexColors) {
  const luminances = hexColors.map(luminanceOf)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

test.each(TEXT_TONES)('%s text is readable on the page, the lightest surface', (tone) => {
  expect(contrastOf(colors[tone], colors.page)).toBeGreaterThanOrEqual(4.5)
})

test.each(['filled', 'control', 'danger'])('a %s button’s label is readable', (surface) => {
  expect(contrastOf(colors.white, colors[surface])).toBeGreaterThanOrEqual(4.5)
})

test.each(Object.entries(uvColors))('the %s UV chip is readable', (band, { text, fill }) => {
  expect(contrastOf(text, fill)).toBeGreaterThanOrEqual(4.5)
})
