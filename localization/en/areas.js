export default {
  title: 'Areas',
  intro:
    'Shadows need building and tree data. Go to an area that has it, or add your own neighbourhood for free.',
  added: 'Added by you',
  bundled: 'Included',
  facts:
    'Buildings: {{buildings}} · Trees: {{trees}}\nEstimated heights: {{percent}}% · {{sizeMb}}\u00a0MB',
  goTo: 'Go to {{name}}',
  hillsNote: 'Hills are not modelled',
  add: 'Add an area',
  chooseFile: 'Choose a file',
  reading: 'Reading the file',
  showOnMap: 'Show on the map',
  unreadable: {
    cause: 'An area that you added can’t be opened',
    remedy: 'It is damaged, or from a newer Shadehour. Update the app, or add its file again.',
    delete: 'Delete what can’t be opened',
  },
  edit: {
    title: 'Edit area',
    deleteQuestion: 'Delete this area? To get it back you will need its file.',
    keep: 'Keep',
    renameFailed: 'The name couldn’t be saved',
    deleteFailed: 'The area couldn’t be deleted',
  },
  guide: {
    title: 'Get a file',
    steps: [
      'Open openstreetmap.org and choose Export.',
      'Select your neighbourhood, or type in the bounds below, and tap Export.',
      'Come back and choose the file that it saved, map.osm.',
    ],
    bounds: 'Bounds to export',
    north: 'North',
    west: 'West',
    east: 'East',
    south: 'South',
    boundsNote: 'A square of {{sideLength}} around the centre of your map',
    openSite: 'Open openstreetmap.org',
    noBrowser: 'No browser could be opened',
    formats:
      'Shadehour reads OSM XML, Overpass JSON and GeoJSON (overpass-turbo, Overture, city open data), up to {{maxMb}} MB. The file stays on your phone.',
  },
  summary: {
    title: 'Area added',
    found: 'Found',
    buildings: 'Buildings',
    trees: 'Trees',
    addresses: 'Addresses',
    estimated: 'Estimated heights',
    estimateNote:
      'Where the file gives no height, it comes from the number of floors, from similar buildings nearby or from a typical value.',
  },
  heightDoubt: {
    unit: {
      cause: 'Heights were read as metres',
      remedy:
        'The column “{{column}}” names no unit. If it holds feet, rename it “height_ft” and add the file again.',
    },
    unused: {
      cause: 'The column “{{column}}” was not used',
      remedy:
        'If it holds heights above the ground, rename it “height_m” or “height_ft” and add the file again.',
    },
  },
  skipped: {
    title: 'Skipped',
    incomplete: 'Incomplete outlines',
    incompleteWhy: 'Cut by the file’s edge, or only a point',
    underground: 'Underground',
    undergroundWhy: 'These cast no shadow',
    woods: 'Woods and rows of trees',
    woodsWhy: 'The file doesn’t say where each tree stands',
    unknown: 'Other outlines',
    unknownWhy: 'Nothing says that they are buildings',
  },
  refusal: {
    empty: { cause: 'The file is empty', remedy: 'Export it again, and let the download finish.' },
    damaged: {
      cause: 'The file is cut short or damaged',
      remedy: 'Export it again, and let the download finish. If that fails, select a smaller area.',
    },
    nothingCasts: {
      cause: 'The file has no buildings or trees',
      remedy:
        'Export an area that shows buildings. In GeoJSON, each outline needs a “building”, “height” or “levels” property.',
    },
    noOutlines: {
      cause: 'The buildings have no outlines',
      remedy:
        'The file holds only points or pieces of them. In Overpass, end the query with “out geom;”.',
    },
    projected: {
      cause: 'The coordinates are not longitude and latitude',
      remedy:
        'They look projected, in metres or feet. Export the file again in WGS 84 (EPSG:4326).',
    },
    pbf: {
      cause: 'Shadehour can’t read .pbf files',
      remedy: 'Export your neighbourhood as an .osm file, with the steps below.',
    },
    archive: {
      cause: 'The file is a compressed archive',
      remedy: 'Unpack it in your Files app, then choose the .osm or .geojson file inside.',
    },
    tooLarge: {
      cause: 'The file is larger than {{maxMb}} MB',
      remedy: 'Export a smaller area. You can add several, side by side.',
    },
    unknownFormat: {
      cause: 'This is not a map file that Shadehour reads',
      remedy: 'Choose an OSM XML, Overpass JSON or GeoJSON file, saved as UTF-8 text.',
    },
    unreadable: {
      cause: 'The file couldn’t be opened',
      remedy:
        'Check that it is on this phone, and is an .osm, .json or .geojson file. Then choose it again.',
    },
    notSaved: {
      cause: 'The area couldn’t be saved',
      remedy:
        'Your phone may be full. Free some space and try again. Your other areas are unchanged.',
    },
  },
}
