// The stand-in map's look: pale and quiet, so that shadows are the darkest thing on it.

export const basemapColors = {
  land: '#eceae6',
  water: '#b5d7ec',
  park: '#d0e6c3',
  square: '#f6f4f0',
  road: '#ffffff',
  kerb: '#dad7d0',
  rail: '#c9c6c4',
  border: '#c5c1b8',
  name: '#5f6470',
}

const { water, park, square, road, kerb, rail } = basemapColors

/** Bottom to top. A layer with a width is stroked, and any other is filled. */
export const STREET_STYLES = [
  { layer: 'sea', color: water },
  { layer: 'squares', color: square },
  { layer: 'parks', color: park },
  { layer: 'water', color: water },
  { layer: 'canals', color: water, widthM: 20 },
  { layer: 'decks', color: square },
  { layer: 'walks', color: square, widthM: 8 },
  { layer: 'footpaths', color: square, widthM: 2, fromZoom: 16 },
  { layer: 'streets', color: kerb, widthM: 10, fromZoom: 15 },
  { layer: 'avenues', color: kerb, widthM: 14, fromZoom: 15 },
  { layer: 'lanes', color: road, widthM: 3.5, fromZoom: 15 },
  { layer: 'streets', color: road, widthM: 9 },
  { layer: 'avenues', color: road, widthM: 13 },
  { layer: 'rails', color: rail, widthM: 0.7, fromZoom: 15 },
]
