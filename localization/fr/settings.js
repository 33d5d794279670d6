export default {
  title: 'Réglages',
  units: 'Unités',
  metric: 'Métriques',
  imperial: 'Impériales',
  language: 'Langue',
  deviceLanguage: 'Système',
  mapData: 'Bâtiments et arbres',
  areas: 'Zones',
  areasDetail: 'Où il y a des ombres, et comment ajouter votre rue',
  structures: 'Structures',
  structuresDetail: 'Ce que vous avez dessiné, effacé ou corrigé',
  about: 'À propos',
  terms: 'Conditions',
  privacy: 'Confidentialité',
  tagline: 'Carte du soleil et des ombres',
  version: 'Version {{version}}',
  method: {
    title: 'Méthode de calcul',
    passages: [
      {
        title: 'Le soleil',
        text: 'Sa position, son lever et son coucher sont calculés sur votre téléphone d’après l’instant et le lieu. Les heures sont celles du lieu affiché ; « ≈ » signale un fuseau déduit de la longitude.',
      },
      {
        title: 'Les ombres',
        text: 'Bâtiments et arbres sont des blocs pleins à toit plat, sur un sol plat. Ceux hors de l’écran comptent aussi, et une ombre porte au plus à {{longestShadow}}. Un point dans un bâtiment est évalué sur son toit. La carte dessine les ombres au sol et sur le toit situé sous le viseur ; les cartes d’ensoleillement montrent tous les toits.',
      },
      {
        title: 'Les hauteurs',
        text: 'Les hauteurs des bâtiments sont surtout des estimations tirées de données ouvertes : la hauteur cartographiée si elle existe, sinon {{storey}} par étage, sinon celle des bâtiments semblables voisins. Les arbres viennent de hauteurs de canopée ou d’arbres cartographiés, hauts de {{tree}} sauf indication contraire.',
      },
      {
        title: 'Les heures de soleil',
        text: 'La carte d’une journée vérifie le soleil toutes les {{dayStep}} minutes. La carte annuelle le fait toutes les {{yearStep}} minutes, le 1er et le 15 de chaque mois. Le bilan d’un point vérifie chaque minute : son total peut donc différer un peu.',
      },
      {
        title: 'Les UV',
        text: 'L’indice UV est une estimation par ciel clair, d’après la seule élévation du soleil. Il ignore l’ombre locale, l’ozone, l’altitude et la neige, et n’est pas un avis médical.',
      },
      {
        title: 'Ce qui n’est pas pris en compte',
        text: 'Les nuages et la météo ne sont pas modélisés, pas plus que le relief, les toits en pente, les balcons, les stores ou les branches nues en hiver. Vérifiez sur place avant une décision coûteuse.',
      },
      {
        title: 'Les données manquantes',
        text: 'Sans bâtiment ni arbre connu à moins de {{coverage}}, Shadehour indique seulement que le soleil est levé, et hachure la carte. Vous pouvez ajouter votre quartier dans Zones.',
      },
    ],
  },
  credits: {
    title: 'Sources des données',
    passages: [
      {
        title: 'Bâtiments, arbres et adresses',
        text: '© les contributeurs d’OpenStreetMap, sous licence Open Database License 1.0 : openstreetmap.org/copyright',
      },
      {
        title: 'Canopée à Eugene',
        text: 'Dérivée du relevé lidar Autzen de Watershed Sciences, Inc., 2010.',
      },
      {
        title: 'Villes et régions',
        text: 'GeoNames (geonames.org), sous licence CC BY 4.0, données modifiées.',
      },
      {
        title: 'Fuseaux horaires',
        text: 'Limites de timezone-boundary-builder, © les contributeurs d’OpenStreetMap, ODbL 1.0, simplifiées. Règles horaires de la base de données de l’IANA.',
      },
      {
        title: 'Carte et images',
        text: 'Google Maps affiche la carte sous les ombres. Il ne sert ni à la recherche ni aux calculs.',
      },
    ],
  },
}
