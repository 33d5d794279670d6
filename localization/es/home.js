export default {
  toolbar: {
    settings: 'Ajustes',
    draw: 'Dibujar',
    date: 'Fecha',
    layers: 'Capas',
    places: 'Lugares',
    search: 'Buscar',
  },
  sunArc: 'Arco solar',
  locate: 'Ir a mi ubicación',
  showDaylight: 'Ver en pleno día',
  showDrawingByDay: 'Ver en pleno día',
  locateHelp: {
    denied: 'Permite la ubicación para Shadehour en los ajustes del teléfono.',
    unavailable: 'Comprueba que la ubicación está activada o prueba al aire libre.',
  },
  uvHelp: {
    title: 'UV con cielo despejado',
    detail: 'A la hora mostrada, sin contar las nubes ni la sombra del lugar.',
  },
  banner: {
    denied: 'Ubicación desactivada: busca un lugar o mueve el mapa',
    unavailable: 'No se encuentra tu ubicación: busca un lugar o mueve el mapa',
    loadFailed: 'No se pudieron cargar los edificios',
    noData: 'Aquí no hay datos de edificios',
    zoomedOut: 'Acerca el mapa para ver las sombras',
    treesOnly: 'Solo árboles: aquí faltan los edificios',
    drawingsOnly: 'Solo se usan tus dibujos',
    seeAreas: 'Ver las zonas o añadir la tuya',
  },
  tip: {
    timeline: 'Arrastra la línea de tiempo y mira girar las sombras',
    longPress: 'Mantén pulsado el mapa para guardar un lugar',
    report: 'Toca el indicador para ver las horas de sol de este punto',
  },
  crash: {
    title: 'Algo ha fallado',
    detail: 'Tus lugares, estructuras y zonas guardados están a salvo.',
    restart: 'Volver al mapa',
    resetView: 'Restablecer la vista y volver',
  },
}
