export default {
  field: 'Rechercher un lieu',
  placeholder: 'Ville, rue ou coordonnées',
  clear: 'Effacer',
  searching: 'Recherche en cours',
  savedPlaces: 'Lieux enregistrés',
  coveredAreas: 'Zones avec ombres',
  suggestions: 'Résultats',
  areaContents: 'Bâtiments : {{buildings}} · Arbres : {{trees}}',
  hasShadows: 'Ombres',
  hint: 'Vous pouvez aussi coller un lien de carte ou des coordonnées, comme 48.8584,\u00a02.2945.',
  noMatch: 'Aucun résultat pour « {{text}} »',
  noMatchHelp:
    'Essayez la ville la plus proche ou collez des coordonnées. Les rues ne sont connues que dans les zones avec ombres.',
  offline: 'Hors ligne – réessayez plus tard',
  offlineHelp:
    'Les coordonnées, les lieux enregistrés et les zones avec ombres restent disponibles.',
  coordinates: 'Coordonnées',
  goTo: 'Aller à {{lat}}, {{lon}}',
  outOfRange: 'Coordonnées hors limites',
  ambiguous: 'Ces coordonnées peuvent désigner deux lieux',
  unreadableLink: 'Aucune coordonnée trouvée dans ce lien',
  advice: {
    outOfRange: 'La latitude vient d’abord, de −90 à 90. La longitude va de −180 à 180.',
    commas:
      'Ici, une virgule peut être décimale ou séparer deux nombres. Écrivez 48.85,\u00a02.29.',
    letterO: 'O désigne l’ouest dans certaines langues et l’est dans d’autres. Écrivez W ou E.',
    signAndLetter: 'Utilisez soit un signe, soit N, S, E et W, mais pas les deux.',
    sameAxis: 'Indiquez une latitude (N ou S) et une longitude (E ou W).',
    link: 'Ouvrez le lien dans son application de cartes et copiez-y les coordonnées.',
  },
}
