export default {
  toolbar: {
    settings: 'Réglages',
    draw: 'Dessin',
    date: 'Date',
    layers: 'Calques',
    places: 'Lieux',
    search: 'Chercher',
  },
  sunArc: 'Course du soleil',
  locate: 'Aller à ma position',
  showDaylight: 'Voir en plein jour',
  showDrawingByDay: 'Voir en plein jour',
  locateHelp: {
    denied: 'Autorisez la localisation pour Shadehour dans les réglages du téléphone.',
    unavailable: 'Vérifiez que la localisation est activée, ou réessayez dehors.',
  },
  uvHelp: {
    title: 'UV par ciel clair',
    detail: 'À l’heure affichée, sans compter les nuages ni l’ombre sur place.',
  },
  banner: {
    denied: 'Localisation désactivée – cherchez un lieu ou déplacez la carte',
    unavailable: 'Position introuvable – cherchez un lieu ou déplacez la carte',
    loadFailed: 'Les bâtiments n’ont pas pu être chargés',
    noData: 'Pas de données de bâtiments ici',
    zoomedOut: 'Zoomez pour voir les ombres',
    treesOnly: 'Arbres seulement : il manque les bâtiments',
    drawingsOnly: 'Seuls vos dessins sont pris en compte',
    seeAreas: 'Voir les zones, ou ajouter la vôtre',
  },
  tip: {
    timeline: 'Faites glisser la frise pour voir tourner les ombres',
    longPress: 'Appuyez longuement sur la carte pour enregistrer un lieu',
    report: 'Touchez le badge pour voir les heures de soleil de ce point',
  },
  crash: {
    title: 'Un problème est survenu',
    detail: 'Vos lieux, structures et zones enregistrés sont intacts.',
    restart: 'Revenir à la carte',
    resetView: 'Réinitialiser la vue et revenir',
  },
}
