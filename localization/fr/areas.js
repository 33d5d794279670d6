export default {
  title: 'Zones',
  intro:
    'Les ombres demandent des données sur les bâtiments et les arbres. Allez dans une zone qui en a, ou ajoutez gratuitement votre quartier.',
  added: 'Ajoutées par vous',
  bundled: 'Incluses',
  facts:
    'Bâtiments : {{buildings}} · Arbres : {{trees}}\nHauteurs estimées : {{percent}} % · {{sizeMb}} Mo',
  goTo: 'Aller à {{name}}',
  hillsNote: 'Relief non pris en compte',
  add: 'Ajouter une zone',
  chooseFile: 'Choisir un fichier',
  reading: 'Lecture du fichier',
  showOnMap: 'Voir sur la carte',
  unreadable: {
    cause: 'Une zone ajoutée ne peut pas être ouverte',
    remedy:
      'Elle est endommagée, ou vient d’une version plus récente. Mettez l’application à jour, ou ajoutez de nouveau son fichier.',
    delete: 'Supprimer ce qui ne s’ouvre pas',
  },
  edit: {
    title: 'Modifier la zone',
    deleteQuestion: 'Supprimer cette zone ? Il vous faudra son fichier pour la récupérer.',
    keep: 'Garder',
    renameFailed: 'Le nom n’a pas pu être enregistré',
    deleteFailed: 'La zone n’a pas pu être supprimée',
  },
  guide: {
    title: 'Obtenir un fichier',
    steps: [
      'Ouvrez openstreetmap.org et choisissez Exporter.',
      'Sélectionnez votre quartier, ou saisissez les limites ci-dessous, puis touchez Exporter.',
      'Revenez ici et choisissez le fichier obtenu, map.osm.',
    ],
    bounds: 'Limites à exporter',
    north: 'Nord',
    west: 'Ouest',
    east: 'Est',
    south: 'Sud',
    boundsNote: 'Un carré de {{sideLength}} autour du centre de votre carte',
    openSite: 'Ouvrir openstreetmap.org',
    noBrowser: 'Aucun navigateur n’a pu être ouvert',
    formats:
      'Shadehour lit les formats OSM XML, Overpass JSON et GeoJSON (overpass-turbo, Overture, données ouvertes des villes), jusqu’à {{maxMb}} Mo. Le fichier reste sur votre téléphone.',
  },
  summary: {
    title: 'Zone ajoutée',
    found: 'Trouvés',
    buildings: 'Bâtiments',
    trees: 'Arbres',
    addresses: 'Adresses',
    estimated: 'Hauteurs estimées',
    estimateNote:
      'Quand le fichier ne donne pas de hauteur, elle vient du nombre d’étages, de bâtiments voisins semblables ou d’une valeur courante.',
  },
  heightDoubt: {
    unit: {
      cause: 'Les hauteurs ont été lues en mètres',
      remedy:
        'La colonne «\u00a0{{column}}\u00a0» n’indique pas d’unité. Si elle est en pieds, renommez-la «\u00a0height_ft\u00a0» et ajoutez de nouveau le fichier.',
    },
    unused: {
      cause: 'La colonne «\u00a0{{column}}\u00a0» n’a pas été utilisée',
      remedy:
        'Si elle donne des hauteurs depuis le sol, renommez-la «\u00a0height_m\u00a0» ou «\u00a0height_ft\u00a0» et ajoutez de nouveau le fichier.',
    },
  },
  skipped: {
    title: 'Ignorés',
    incomplete: 'Contours incomplets',
    incompleteWhy: 'Coupés par le bord du fichier, ou réduits à un point',
    underground: 'Souterrains',
    undergroundWhy: 'Ils ne font pas d’ombre',
    woods: 'Bois et rangées d’arbres',
    woodsWhy: 'Le fichier ne situe pas chaque arbre',
    unknown: 'Autres contours',
    unknownWhy: 'Rien n’indique que ce sont des bâtiments',
  },
  refusal: {
    empty: {
      cause: 'Le fichier est vide',
      remedy: 'Exportez-le de nouveau et attendez la fin du téléchargement.',
    },
    damaged: {
      cause: 'Le fichier est tronqué ou endommagé',
      remedy:
        'Exportez-le de nouveau et attendez la fin du téléchargement. En cas d’échec, sélectionnez une zone plus petite.',
    },
    nothingCasts: {
      cause: 'Le fichier ne contient ni bâtiment ni arbre',
      remedy:
        'Exportez une zone où figurent des bâtiments. En GeoJSON, chaque contour doit avoir une propriété « building », « height » ou « levels ».',
    },
    noOutlines: {
      cause: 'Les bâtiments n’ont pas de contour',
      remedy:
        'Le fichier n’en contient que des points ou des morceaux. Dans Overpass, terminez la requête par «\u00a0out geom;\u00a0».',
    },
    projected: {
      cause: 'Les coordonnées ne sont pas en longitude et latitude',
      remedy:
        'Elles semblent projetées, en mètres ou en pieds. Exportez de nouveau le fichier en WGS 84 (EPSG:4326).',
    },
    pbf: {
      cause: 'Shadehour ne lit pas les fichiers .pbf',
      remedy: 'Exportez votre quartier au format .osm en suivant les étapes ci-dessous.',
    },
    archive: {
      cause: 'Le fichier est une archive compressée',
      remedy:
        'Décompressez-la dans l’application Fichiers, puis choisissez le fichier .osm ou .geojson qu’elle contient.',
    },
    tooLarge: {
      cause: 'Le fichier dépasse {{maxMb}} Mo',
      remedy: 'Exportez une zone plus petite. Vous pouvez en ajouter plusieurs, côte à côte.',
    },
    unknownFormat: {
      cause: 'Shadehour ne lit pas ce type de fichier',
      remedy: 'Choisissez un fichier OSM XML, Overpass JSON ou GeoJSON, enregistré en UTF-8.',
    },
    unreadable: {
      cause: 'Le fichier n’a pas pu être ouvert',
      remedy:
        'Vérifiez qu’il est sur ce téléphone et qu’il s’agit d’un fichier .osm, .json ou .geojson, puis réessayez.',
    },
    notSaved: {
      cause: 'La zone n’a pas pu être enregistrée',
      remedy:
        'Votre téléphone est peut-être plein. Libérez de l’espace et réessayez. Vos autres zones sont intactes.',
    },
  },
}
