export default {
  map: 'Mapa',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  faceNorth: 'Orientar al norte',
  view: 'Vista',
  mode: { '2d': '2D', '3d': '3D', satellite: 'Satélite' },
  arrow: { sun: 'Sol', sunrise: 'Salida', sunset: 'Puesta' },
  arrowTowards: '{{name}}, dirección: {{direction}}',
}
