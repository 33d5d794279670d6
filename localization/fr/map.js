export default {
  map: 'Carte',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  faceNorth: 'Orienter vers le nord',
  view: 'Vue',
  mode: { '2d': '2D', '3d': '3D', satellite: 'Satellite' },
  arrow: { sun: 'Soleil', sunrise: 'Lever', sunset: 'Coucher' },
  arrowTowards: '{{name}}, direction : {{direction}}',
}
