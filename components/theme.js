// Every colour and type size of the app. Tailwind, Skia and SVG all read them from here.

/** Interface colours. Each is also a Tailwind colour: `bg-card`, `text-muted`. */
export const colors = {
  accent: '#10b981',
  accentTint: 'rgba(16,185,129,0.16)',
  // Darker than the accent, so that white text on it keeps a contrast of 4.5.
  filled: '#047857',
  sun: '#fbbf24',
  sunTint: 'rgba(251,191,36,0.14)',
  sunrise: '#fb923c',
  sunset: '#f43f5e',
  shade: '#a5b4fc',
  danger: '#dc2626',
  error: '#f87171',

  dock: '#09090b',
  dockClear: 'rgba(9,9,11,0)',
  card: '#18181b',
  page: '#27272a',
  control: '#3f3f46',
  outline: '#52525b',

  white: '#ffffff',
  soft: '#d4d4d8',
  muted: '#a1a1aa',
  ink: '#09090b',

  // Any clearer, and pins show through its text and a heat map stains it.
  floating: 'rgba(9,9,11,0.95)',
  backdrop: 'rgba(0,0,0,0.7)',
  // On Android, a touch on a view with no background goes to the map's gestures underneath.
  nearlyClear: 'rgba(0,0,0,0.005)',
  hairline: 'rgba(255,255,255,0.12)',
  separator: 'rgba(255,255,255,0.08)',
}

/** The timeline's colour for each band of solar elevation. */
export const bandColors = {
  night: '#1e293b',
  civilTwilight: '#6366f1',
  golden: '#fb923c',
  day: '#fde68a',
}

/** The gloss laid over the timeline's bands, top to bottom. */
export const timelineGloss = ['rgba(255,255,255,0.14)', 'rgba(0,0,0,0.1)']

/** Sun and shade at one spot, in the timeline's strip and the report's charts. */
export const spotColors = { sun: '#f59e0b', shade: '#475569', night: '#0f172a' }

/** The World Health Organization's UV bands, each with a text colour that reads on it. */
export const uvColors = {
  low: { fill: '#4ade80', text: colors.ink },
  moderate: { fill: '#facc15', text: colors.ink },
  high: { fill: '#fb923c', text: colors.ink },
  veryHigh: { fill: '#dc2626', text: colors.white },
  extreme: { fill: '#7c3aed', text: colors.white },
}

/** What is drawn on the map. */
export const mapColors = {
  blank: '#e8eaed',
  night: 'rgba(8,18,74,0.6)',
  roof: '#fdf5e6',
  roofEdge: '#d9ccb6',
  tree: '#7cbf72',
  treeEdge: '#5ba05a',
  drawing: colors.accent,
  drawingEdge: colors.filled,
  erased: colors.danger,
  highlight: '#f97316',
  hatch: '#71717a',
  rim: 'rgba(9,9,11,0.6)',
}

const SATELLITE_SHADOW = 'rgba(23,37,84,0.6)'

/** Shadows, and their casters from above. Over a photo, casters are outlines so that it shows. */
export const casterLooks = {
  map: {
    shadow: 'rgba(26,48,124,0.44)',
    building: { fill: mapColors.roof, edge: mapColors.roofEdge },
    canopy: { fill: mapColors.tree, edge: mapColors.treeEdge },
    structure: { fill: mapColors.drawing, edge: mapColors.drawingEdge },
  },
  satellite: {
    shadow: SATELLITE_SHADOW,
    building: { fill: 'transparent', edge: 'rgba(255,255,255,0.85)' },
    canopy: { fill: SATELLITE_SHADOW, edge: '#a3e635' },
    structure: { fill: 'rgba(16,185,129,0.45)', edge: mapColors.drawing },
  },
}

/** The faces of standing blocks, as RGB to mix: in shade, under a high sun and under a low one. */
export const blockMaterials = {
  building: {
    wall: { shaded: [128, 142, 184], lit: [255, 232, 184], golden: [255, 196, 112] },
    roof: { shaded: [214, 220, 235], lit: [255, 250, 238], golden: [255, 242, 220] },
  },
  canopy: {
    wall: { shaded: [52, 104, 84], lit: [126, 186, 100], golden: [168, 186, 84] },
    roof: { shaded: [98, 150, 110], lit: [150, 206, 124], golden: [158, 198, 108] },
  },
  structure: {
    wall: { shaded: [6, 95, 70], lit: [16, 185, 129], golden: [40, 190, 120] },
    roof: { shaded: [16, 185, 129], lit: [82, 224, 170], golden: [96, 222, 160] },
  },
}

/** No sun to most sun. Lightness rises all the way, so it reads without colour vision. */
export const heatRamp = ['#2e1065', '#7e22a8', '#cc4778', '#f89540', '#fde725']

/** Type sizes in points. Each is also a Tailwind size: `text-row`. */
export const fontSizesPt = {
  caption: 11,
  body: 12,
  row: 14,
  heading: 15,
  readout: 18,
  clock: 22,
  title: 24,
}

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET_PT = 44
