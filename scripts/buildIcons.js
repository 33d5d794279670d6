// Draws the app's mark, a block that casts the long shadow of a low sun, as each icon file.

import { Resvg } from '@resvg/resvg-js'
import { writeFileSync } from 'node:fs'
import { colors } from '../components/theme'

const SIZE_PX = 1024
// Opaque, unlike the map's shadows, which would turn brown over amber.
const SHADOW_COLOR = '#172554'

// On a canvas from −50 to 50. The disc is both the sunlit ground and a dial, the shadow its hand.
const BLOCK = 'x="-20" y="-20" width="26" height="26"'
const SHADOW = 'd="M6 -20 L66 22 L66 48 L40 48 L-20 6 Z"'

const COLOUR_MARK = `
  <linearGradient id="light" x2="1" y2="1">
    <stop offset="0.2" stop-color="${colors.sun}"/>
    <stop offset="1" stop-color="${colors.sunrise}"/>
  </linearGradient>
  <clipPath id="disc"><circle r="50.2"/></clipPath>
  <circle r="50" fill="url(#light)"/>
  <path ${SHADOW} fill="${SHADOW_COLOR}" clip-path="url(#disc)"/>
  <rect ${BLOCK} fill="${colors.white}"/>`

// Android tints themed icons itself, and reads only their opacity.
const ONE_COLOUR_MARK = `
  <mask id="lit">
    <circle r="50" fill="white"/>
    <path ${SHADOW} fill="black" stroke="black" stroke-width="3" stroke-linejoin="round"/>
    <rect ${BLOCK} fill="white" stroke="black" stroke-width="3" stroke-linejoin="round"/>
  </mask>
  <circle r="50" fill="white" mask="url(#lit)"/>`

// An adaptive icon's launcher may crop all but the middle 61%.
const ICONS = {
  'icon.png': { mark: COLOUR_MARK, scale: 0.74, background: colors.dock },
  'adaptive-icon.png': { mark: COLOUR_MARK, scale: 0.5 },
  'monochrome-icon.png': { mark: ONE_COLOUR_MARK, scale: 0.5 },
  'splash-icon.png': { mark: COLOUR_MARK, scale: 0.98 },
}

for (const [name, { mark, scale, background }] of Object.entries(ICONS)) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
      <g transform="scale(${scale})">${mark}</g>
    </svg>`
  const image = new Resvg(svg, { background, fitTo: { mode: 'width', value: SIZE_PX } }).render()
  writeFileSync(`assets/${name}`, image.asPng())
}
