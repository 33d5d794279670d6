export default {
  title: 'Zonas',
  intro:
    'Las sombras necesitan datos de edificios y árboles. Ve a una zona que los tenga o añade tu barrio gratis.',
  added: 'Añadidas por ti',
  bundled: 'Incluidas',
  facts:
    'Edificios: {{buildings}} · Árboles: {{trees}}\nAlturas estimadas: {{percent}} % · {{sizeMb}} MB',
  goTo: 'Ir a {{name}}',
  hillsNote: 'No se considera el relieve',
  add: 'Añadir una zona',
  chooseFile: 'Elegir un archivo',
  reading: 'Leyendo el archivo',
  showOnMap: 'Ver en el mapa',
  unreadable: {
    cause: 'No se puede abrir una de tus zonas',
    remedy:
      'Está dañada o es de una versión más reciente. Actualiza la aplicación o vuelve a añadir su archivo.',
    delete: 'Eliminar lo que no se abre',
  },
  edit: {
    title: 'Editar zona',
    deleteQuestion: '¿Eliminar esta zona? Para recuperarla necesitarás su archivo.',
    keep: 'Conservar',
    renameFailed: 'No se pudo guardar el nombre',
    deleteFailed: 'No se pudo eliminar la zona',
  },
  guide: {
    title: 'Consigue un archivo',
    steps: [
      'Abre openstreetmap.org y elige Exportar.',
      'Selecciona tu barrio, o escribe los límites de abajo, y toca Exportar.',
      'Vuelve aquí y elige el archivo descargado, map.osm.',
    ],
    bounds: 'Límites para exportar',
    north: 'Norte',
    west: 'Oeste',
    east: 'Este',
    south: 'Sur',
    boundsNote: 'Un cuadrado de {{sideLength}} en torno al centro de tu mapa',
    openSite: 'Abrir openstreetmap.org',
    noBrowser: 'No se pudo abrir ningún navegador',
    formats:
      'Shadehour lee OSM XML, Overpass JSON y GeoJSON (overpass-turbo, Overture, datos abiertos municipales), hasta {{maxMb}} MB. El archivo se queda en tu teléfono.',
  },
  summary: {
    title: 'Zona añadida',
    found: 'Encontrado',
    buildings: 'Edificios',
    trees: 'Árboles',
    addresses: 'Direcciones',
    estimated: 'Alturas estimadas',
    estimateNote:
      'Si el archivo no da una altura, se obtiene del número de plantas, de edificios cercanos parecidos o de un valor típico.',
  },
  heightDoubt: {
    unit: {
      cause: 'Las alturas se leyeron en metros',
      remedy:
        'La columna «{{column}}» no indica la unidad. Si está en pies, cámbiale el nombre a «height_ft» y añade el archivo de nuevo.',
    },
    unused: {
      cause: 'No se usó la columna «{{column}}»',
      remedy:
        'Si contiene alturas sobre el suelo, cámbiale el nombre a «height_m» o «height_ft» y añade el archivo de nuevo.',
    },
  },
  skipped: {
    title: 'Omitido',
    incomplete: 'Contornos incompletos',
    incompleteWhy: 'Cortados por el borde del archivo, o solo un punto',
    underground: 'Subterráneos',
    undergroundWhy: 'No dan sombra',
    woods: 'Bosques e hileras de árboles',
    woodsWhy: 'El archivo no sitúa cada árbol',
    unknown: 'Otros contornos',
    unknownWhy: 'Nada indica que sean edificios',
  },
  refusal: {
    empty: {
      cause: 'El archivo está vacío',
      remedy: 'Expórtalo de nuevo y espera a que termine la descarga.',
    },
    damaged: {
      cause: 'El archivo está incompleto o dañado',
      remedy:
        'Expórtalo de nuevo y espera a que termine la descarga. Si falla, selecciona una zona más pequeña.',
    },
    nothingCasts: {
      cause: 'El archivo no tiene edificios ni árboles',
      remedy:
        'Exporta una zona donde se vean edificios. En GeoJSON, cada contorno necesita una propiedad «building», «height» o «levels».',
    },
    noOutlines: {
      cause: 'Los edificios no tienen contorno',
      remedy:
        'El archivo solo contiene puntos o fragmentos de ellos. En Overpass, termina la consulta con «out geom;».',
    },
    projected: {
      cause: 'Las coordenadas no son longitud y latitud',
      remedy:
        'Parecen proyectadas, en metros o pies. Exporta el archivo de nuevo en WGS 84 (EPSG:4326).',
    },
    pbf: {
      cause: 'Shadehour no lee archivos .pbf',
      remedy: 'Exporta tu barrio como archivo .osm con los pasos de abajo.',
    },
    archive: {
      cause: 'El archivo está comprimido',
      remedy:
        'Descomprímelo en la aplicación Archivos y elige el archivo .osm o .geojson que contiene.',
    },
    tooLarge: {
      cause: 'El archivo supera los {{maxMb}} MB',
      remedy: 'Exporta una zona más pequeña. Puedes añadir varias, una junto a otra.',
    },
    unknownFormat: {
      cause: 'Shadehour no lee este tipo de archivo',
      remedy: 'Elige un archivo OSM XML, Overpass JSON o GeoJSON, guardado en UTF-8.',
    },
    unreadable: {
      cause: 'No se pudo abrir el archivo',
      remedy:
        'Comprueba que está en este teléfono y que es un archivo .osm, .json o .geojson. Luego elígelo de nuevo.',
    },
    notSaved: {
      cause: 'No se pudo guardar la zona',
      remedy:
        'Puede que tu teléfono esté lleno. Libera espacio y vuelve a intentarlo. Tus otras zonas siguen intactas.',
    },
  },
}
