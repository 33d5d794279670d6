const { hairlineWidth } = require('nativewind/theme')
const { colors, fontSizesPt } = require('./components/theme')

const fontSize = Object.fromEntries(
  Object.entries(fontSizesPt).map(([name, sizePt]) => [name, `${sizePt}px`])
)

module.exports = {
  content: ['./App.js', './{components,screens,services}/**/*.js'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: { extend: { colors, fontSize, borderWidth: { thin: hairlineWidth() } } },
}
