export default {
  map: 'Map',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  faceNorth: 'Face north',
  view: 'View',
  mode: { '2d': '2D', '3d': '3D', satellite: 'Satellite' },
  arrow: { sun: 'Sun', sunrise: 'Sunrise', sunset: 'Sunset' },
  arrowTowards: '{{name}} direction: {{direction}}',
}
