export default {
  toolbar: {
    settings: 'Settings',
    draw: 'Draw',
    date: 'Date',
    layers: 'Layers',
    places: 'Places',
    search: 'Search',
  },
  sunArc: 'Sun arc',
  locate: 'Go to my location',
  showDaylight: 'See today’s daylight',
  showDrawingByDay: 'See it in daylight',
  locateHelp: {
    denied: 'Allow location for Shadehour in your phone’s settings.',
    unavailable: 'Check that location is on, or try again outdoors.',
  },
  uvHelp: {
    title: 'UV under a clear sky',
    detail: 'For the viewed time. Clouds and local shade are not counted.',
  },
  banner: {
    denied: 'Location off – search or pan to a place',
    unavailable: 'Can’t find you – search or pan to a place',
    loadFailed: 'Building data didn’t load',
    noData: 'No building data here',
    zoomedOut: 'Zoom in to see shadows',
    treesOnly: 'Trees only: buildings are missing here',
    drawingsOnly: 'Using your drawings only',
    seeAreas: 'See areas with shadows, or add yours',
  },
  tip: {
    timeline: 'Drag the timeline to watch the shadows turn',
    longPress: 'Long-press the map to save a place',
    report: 'Tap the badge above for this spot’s hours of sun',
  },
  crash: {
    title: 'Something went wrong',
    detail: 'Your saved places, structures and areas are safe.',
    restart: 'Back to the map',
    resetView: 'Reset the view and go back',
  },
}
